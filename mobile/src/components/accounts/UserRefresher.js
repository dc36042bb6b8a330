import { useUserRefresh } from '../../api/profile';

export default function UserRefresher() {
  useUserRefresh();
  return null;
}
