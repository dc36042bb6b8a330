import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import TextBox from './TextBox';

export default function TextField({ form, name, label, hint, style, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <TextBox
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
}
