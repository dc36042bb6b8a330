import { Link } from 'react-router';

export function PersonLink({ id, name }) {
  return <Link to={`/people/${id}`}>{name}</Link>;
}
