import { newBatchSchema } from '@frontbench/rules/batches';
import { MAX_PAGE_SIZE } from '@frontbench/rules/fields';
import { useEffect } from 'react';
import { useBatch, useSaveBatch } from '../../api/batches';
import { useCourses } from '../../api/courses';
import Button from '../../components/Button';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/forms/RecordLoader';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import QueryState from '../../components/QueryState';

function CourseField({ form, onCreateCourse }) {
  const courses = useCourses({ limit: MAX_PAGE_SIZE });
  return (
    <QueryState query={courses}>
      {({ items }) => (
        <>
          <ChoiceField
            form={form}
            name="courseId"
            label="Course"
            hint={items.length === 0 && 'A batch belongs to a course. Create the first one.'}
            options={items.map(({ id, title }) => ({ value: id, label: title }))}
          />
          <Button variant="secondary" icon="add" label="New course" onPress={onCreateCourse} />
        </>
      )}
    </QueryState>
  );
}

function BatchForm({ navigation, title, batch, courseId }) {
  const form = useSchemaForm({
    schema: newBatchSchema,
    defaultValues: { name: batch?.name ?? '', courseId: batch?.courseId ?? courseId ?? '' },
    mutation: useSaveBatch(batch?.id),
    onSaved({ id }) {
      if (batch) navigation.goBack();
      else navigation.replace('BatchDetail', { batchId: id, section: 'students' });
    },
  });

  // CourseForm returns here with the id of the course that it created.
  const { setValue } = form;
  useEffect(() => {
    if (courseId) setValue('courseId', courseId, { shouldValidate: true });
  }, [courseId, setValue]);

  return (
    <FormScreen title={title} form={form} submitLabel={batch ? 'Save' : 'Create batch'}>
      <TextField
        form={form}
        name="name"
        label="Batch name"
        placeholder="For example, Evening batch"
      />
      {!batch && (
        <CourseField
          form={form}
          onCreateCourse={() => navigation.navigate('CourseForm', { purpose: 'batch' })}
        />
      )}
    </FormScreen>
  );
}

export default function BatchFormScreen({ navigation, route }) {
  const { batchId, courseId } = route.params ?? {};
  const title = batchId ? 'Edit batch' : 'New batch';
  return (
    <RecordLoader title={title} query={useBatch(batchId)}>
      {(batch) => (
        <BatchForm navigation={navigation} title={title} batch={batch} courseId={courseId} />
      )}
    </RecordLoader>
  );
}
