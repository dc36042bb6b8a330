import { Link } from 'react-router';

export function BatchLink({ id, name, courseTitle }) {
  return (
    <>
      <Link to={`/batches/${id}`}>{name}</Link>
      <div className="detail">{courseTitle}</div>
    </>
  );
}
