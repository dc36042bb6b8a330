import '../css/feedback.css';

/** `tone` is neutral, success, warning or danger. */
export function Notice({ tone = 'warning', action, children }) {
  return (
    <div className={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <p>{children}</p>
      {action}
    </div>
  );
}
