import { useId } from 'react';
import '../css/cards.css';

/** `tone` is plain or cream. */
export function Card({ title, subtitle, actions, tone = 'plain', children }) {
  const titleId = useId();
  return (
    <section className={`card card-${tone}`} aria-labelledby={title && titleId}>
      {title && (
        <div className="card-header">
          <div>
            <h2 id={titleId}>{title}</h2>
            {subtitle && <p className="muted">{subtitle}</p>}
          </div>
          {actions && <div className="actions">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}
