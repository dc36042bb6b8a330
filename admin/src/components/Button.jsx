import { Link } from 'react-router';
import '../css/buttons.css';

/**
 * `variant` is primary, secondary, danger, text or text-danger. A busy button ignores clicks but
 * stays enabled, because disabling it would drop the keyboard focus.
 */
export function Button({ variant = 'secondary', icon: Icon, isBusy, onClick, children, ...props }) {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? <span className="spinner" /> : Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}

export function LinkButton({ variant = 'secondary', icon: Icon, children, ...props }) {
  return (
    <Link className={`button button-${variant}`} {...props}>
      {Icon && <Icon aria-hidden />}
      {children}
    </Link>
  );
}

export function IconButton({ label, icon: Icon, ...props }) {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} {...props}>
      <Icon aria-hidden />
    </button>
  );
}
