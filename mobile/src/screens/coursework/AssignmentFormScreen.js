import { MAX_ASSIGNMENT_FILES, newAssignmentSchema } from '@frontbench/rules/assignments';
import { addDays, fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { MAX_STAFF_FILE_BYTES } from '@frontbench/rules/files';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAssignment, useSaveAssignment } from '../../api/assignments';
import { useInstitute } from '../../api/institute';
import AttachmentEditor from '../../components/coursework/AttachmentEditor';
import { useUploads } from '../../components/files/useUploads';
import DateTimeField from '../../components/forms/DateTimeField';
import FieldFrame from '../../components/forms/FieldFrame';
import NumberField from '../../components/forms/NumberField';
import RecordLoader from '../../components/forms/RecordLoader';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Screen from '../../components/Screen';

function getDefaultValues(assignment, timeZone) {
  if (assignment) {
    const { title, instructions, dueAt, maxMarks, fileUrls } = assignment;
    return { title, instructions, dueAt, maxMarks, fileUrls };
  }
  const dueDate = addDays(toLocalDate(new Date(), timeZone), 7);
  const dueAt = fromLocalDateTime(`${dueDate}T21:00`, timeZone).toISOString();
  return { title: '', instructions: '', dueAt, maxMarks: 20, fileUrls: [], clientId: randomUUID() };
}

function AssignmentForm({ title, batchId, assignment, onSaved }) {
  const { timeZone } = useInstitute();
  const [defaultValues] = useState(() => getDefaultValues(assignment, timeZone));
  const form = useSchemaForm({
    schema: newAssignmentSchema,
    defaultValues,
    mutation: useSaveAssignment({ batchId, assignmentId: assignment?.id }),
    onSaved,
  });
  const uploads = useUploads({
    initialFiles: assignment?.files,
    maxCount: MAX_ASSIGNMENT_FILES,
    limits: { maxBytes: MAX_STAFF_FILE_BYTES },
  });
  const hasFileChanges =
    !uploads.isComplete || uploads.fileUrls.join() !== defaultValues.fileUrls.join();
  useDiscardGuard(form.formState.isDirty || hasFileChanges, form.isSavedRef);

  function handleSubmit() {
    form.setValue('fileUrls', uploads.fileUrls);
    return form.submit();
  }

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={assignment ? 'Save' : 'Create assignment'}
          isDisabled={!uploads.isComplete}
          onPress={handleSubmit}
        />
      }
    >
      <TextField form={form} name="title" label="Title" placeholder="Problem set 12" />
      <TextField form={form} name="instructions" label="Instructions" multiline />
      <DateTimeField
        form={form}
        name="dueAt"
        label="Due"
        hint="Work that comes in later is accepted and marked late."
      />
      <NumberField form={form} name="maxMarks" label="Maximum marks" />
      <FieldFrame label="Attachments">
        <AttachmentEditor uploads={uploads} isSubmitting={form.formState.isSubmitting} />
      </FieldFrame>
    </Screen>
  );
}

export default function AssignmentFormScreen({ navigation, route }) {
  const { batchId, assignmentId } = route.params ?? {};
  const title = assignmentId ? 'Edit assignment' : 'New assignment';
  return (
    <RecordLoader title={title} query={useAssignment(assignmentId)}>
      {(assignment) => (
        <AssignmentForm
          title={title}
          batchId={batchId}
          assignment={assignment}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordLoader>
  );
}
