import { Link } from 'react-router';

export function PersonLink({ id, name }) {
  return (
    <Link className="person-link" to={`/people/${id}`}>
      {name}
    </Link>
  );
}
