import { hasSignInAddress } from '@frontbench/rules/office';
import { useInstitute } from '../../api/institute';
import { Badge } from '../../components/Badge';

export function AccountStatus({ person }) {
  const institute = useInstitute();
  if (person.suspendedAt) return <Badge tone="danger">Suspended</Badge>;
  if (person.deletionRequestedAt) return <Badge tone="warning">Deletion requested</Badge>;
  if (!hasSignInAddress(person, institute)) return <Badge tone="warning">Cannot sign in</Badge>;
  if (person.isInvited) return <Badge tone="warning">Invited</Badge>;
  return <Badge tone="success">Active</Badge>;
}
