import { Badge } from '../../components/Badge';

export function AccountStatus({ person }) {
  if (person.suspendedAt) return <Badge tone="danger">Suspended</Badge>;
  if (person.deletionRequestedAt) return <Badge tone="warning">Deletion requested</Badge>;
  if (person.isInvited) return <Badge tone="warning">Invited</Badge>;
  return <Badge tone="success">Active</Badge>;
}
