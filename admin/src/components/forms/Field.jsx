import { useId } from 'react';
import { get, useFormState } from 'react-hook-form';

export function useFieldError(name) {
  const error = get(useFormState({ name }).errors, name);
  return error?.message ?? error?.root?.message;
}

export function FieldMessage({ id, error, hint }) {
  if (error) {
    return (
      <p id={id} className="field-error" role="alert">
        {error}
      </p>
    );
  }
  return hint ? (
    <p id={id} className="detail">
      {hint}
    </p>
  ) : null;
}

/** The label, hint and error around the control that `children(inputProps)` returns. */
export function Field({ name, label, hint, children }) {
  const inputId = useId();
  const messageId = useId();
  const error = useFieldError(name);
  return (
    <div className="field">
      <label htmlFor={inputId}>{label}</label>
      {children({
        id: inputId,
        className: 'input',
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      <FieldMessage id={messageId} error={error} hint={hint} />
    </div>
  );
}

/** Puts its fields side by side where there is room. */
export function FieldRow({ children }) {
  return <div className="field-row">{children}</div>;
}
