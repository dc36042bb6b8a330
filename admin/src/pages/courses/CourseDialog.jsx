import { courseSchema } from '@frontbench/rules/batches';
import { useState } from 'react';
import { v4 as generateId } from 'uuid';
import { createCourse, updateCourse } from '../../api/batches';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/forms/TextField';

/** Edits `course`, or creates one when it is undefined. */
export function CourseDialog({ course, onClose, onSaved }) {
  const [newId] = useState(generateId);
  const saveCourse = (values) =>
    course ? updateCourse(course.id, values) : createCourse({ ...values, id: newId });
  return (
    <FormDialog
      title={course ? 'Edit course' : 'New course'}
      description={!course && 'Students are told about a new course in the app.'}
      schema={courseSchema}
      defaultValues={course ?? { title: '', description: '' }}
      save={saveCourse}
      submitLabel={course ? 'Save' : 'Create course'}
      successMessage="Course saved"
      onSaved={onSaved}
      onClose={onClose}
    >
      <TextField name="title" label="Course title" />
      <TextField name="description" label="Description (optional)" rows={4} />
    </FormDialog>
  );
}
