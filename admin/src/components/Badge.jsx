import '../css/feedback.css';

/** `tone` is neutral, success, warning or danger. */
export function Badge({ tone = 'neutral', children }) {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}
