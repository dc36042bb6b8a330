import Screen from '../Screen';
import SubmitButton from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';

/** A Screen with a pinned submit button, which asks before discarding unsaved changes. */
export default function FormScreen({ form, submitLabel = 'Save', ...screenProps }) {
  useDiscardGuard(form.formState.isDirty, form.isSavedRef);
  return <Screen footer={<SubmitButton form={form} label={submitLabel} />} {...screenProps} />;
}
