import { PersonLink } from '../PersonLink';
import { PhoneNumber } from '../PhoneNumber';

export const nameColumn = {
  header: 'Name',
  render: ({ id, name }) => <PersonLink id={id} name={name} />,
};
export const phoneColumn = {
  header: 'Phone',
  render: ({ phone }) => <PhoneNumber phone={phone} />,
};
export const emailColumn = {
  header: 'E-mail',
  render: ({ email }) => email && <span className="wrap-anywhere">{email}</span>,
};
