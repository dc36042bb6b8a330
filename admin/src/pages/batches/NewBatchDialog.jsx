import { newBatchSchema } from '@frontbench/rules/batches';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { IoAdd } from 'react-icons/io5';
import { v4 as generateId } from 'uuid';
import { createBatch } from '../../api/batches';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { PickerField } from '../../components/forms/PickerField';
import { TextField } from '../../components/forms/TextField';
import { CourseDialog } from '../courses/CourseDialog';

function CoursePicker() {
  const { setValue } = useFormContext();
  const selectCourse = ({ id }) =>
    setValue('courseId', id, { shouldDirty: true, shouldValidate: true });
  return (
    <div>
      <PickerField
        name="courseId"
        label="Course"
        searchLabel="Search courses"
        path="/courses"
        describeItem={({ title }) => ({ title })}
        emptyMessage="There are no courses yet. Add the first one below."
      />
      <DialogButton
        variant="text"
        icon={IoAdd}
        renderDialog={(onClose) => <CourseDialog onClose={onClose} onSaved={selectCourse} />}
      >
        New course
      </DialogButton>
    </div>
  );
}

export function NewBatchDialog({ name = '', onClose, onSaved }) {
  const [id] = useState(generateId);
  return (
    <FormDialog
      title="New batch"
      schema={newBatchSchema}
      defaultValues={{ name, courseId: '' }}
      save={(values) => createBatch({ ...values, id })}
      submitLabel="Create batch"
      successMessage="Batch created"
      onSaved={onSaved}
      onClose={onClose}
    >
      <TextField name="name" label="Batch name" />
      <CoursePicker />
    </FormDialog>
  );
}
