import { MAX_FOOTER_FONT_SCALE } from '../../styles/theme';
import Button from '../Button';
import Notice from '../Notice';

/** Submits `form`. A failure that belongs to no field shows above it, and offers a retry. */
export default function SubmitButton({ form, label, ...buttonProps }) {
  const { submitError } = form;
  return (
    <>
      {submitError && (
        <Notice
          tone="danger"
          maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
          message={submitError.message}
        />
      )}
      <Button
        label={submitError?.isRetryable ? 'Try again' : label}
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
