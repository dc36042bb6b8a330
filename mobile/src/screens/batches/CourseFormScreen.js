import { courseSchema } from '@frontbench/rules/batches';
import { useCourse, useSaveCourse } from '../../api/courses';
import FormScreen from '../../components/forms/FormScreen';
import RecordLoader from '../../components/forms/RecordLoader';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';

function CourseForm({ title, course, onSaved }) {
  const form = useSchemaForm({
    schema: courseSchema,
    defaultValues: { title: course?.title ?? '', description: course?.description ?? '' },
    mutation: useSaveCourse(course?.id),
    onSaved,
  });
  return (
    <FormScreen title={title} form={form} submitLabel={course ? 'Save' : 'Create course'}>
      <TextField form={form} name="title" label="Course title" placeholder="For example, Physics" />
      <TextField
        form={form}
        name="description"
        label="Description"
        hint="Every student of the institute can read this."
        multiline
      />
    </FormScreen>
  );
}

export default function CourseFormScreen({ navigation, route }) {
  const { courseId, purpose } = route.params ?? {};
  const title = courseId ? 'Edit course' : 'New course';

  function handleSaved({ id }) {
    if (courseId) navigation.goBack();
    else navigation.popTo(purpose === 'batch' ? 'BatchForm' : 'CourseDetail', { courseId: id });
  }

  return (
    <RecordLoader title={title} query={useCourse(courseId)}>
      {(course) => <CourseForm title={title} course={course} onSaved={handleSaved} />}
    </RecordLoader>
  );
}
