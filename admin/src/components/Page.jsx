import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';
import { useInstitute } from '../api/institute';

/** `parent` is the `{ to, label }` of the list that a detail page belongs to. */
export function Page({ title, subtitle, parent, actions, children }) {
  const institute = useInstitute();
  return (
    <div className="page">
      <title>{`${title} · ${institute.name}`}</title>
      <div className="page-header">
        <div>
          {parent && (
            <Link className="page-parent" to={parent.to}>
              <IoChevronBack aria-hidden />
              {parent.label}
            </Link>
          )}
          <h1>{title}</h1>
          {subtitle && <p className="muted">{subtitle}</p>}
        </div>
        {actions && <div className="actions">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
