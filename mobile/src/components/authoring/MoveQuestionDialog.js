import { createQuestionNumberSchema } from '@frontbench/rules/authoring';
import NumberField from '../forms/NumberField';
import FormDialog from './FormDialog';

export default function MoveQuestionDialog({ number, questionCount, onMove, onDismiss }) {
  return (
    <FormDialog
      title={`Move question ${number}`}
      schema={createQuestionNumberSchema(questionCount)}
      defaultValues={{ number }}
      submitLabel="Move"
      onSubmit={(values) => onMove(values.number)}
      onDismiss={onDismiss}
    >
      {(form) => (
        <NumberField
          form={form}
          name="number"
          label="New number"
          hint={`From 1 to ${questionCount}`}
          selectTextOnFocus
        />
      )}
    </FormDialog>
  );
}
