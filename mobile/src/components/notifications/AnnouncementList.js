import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useAnnouncements } from '../../api/announcements';
import { useUser } from '../../stores/authStore';
import Button from '../Button';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import AnnouncementRow from './AnnouncementRow';

/** The announcements of `batch`, or all that the user receives when `batch` is omitted. */
export default function AnnouncementList({ batch }) {
  const navigation = useNavigation();
  const user = useUser();
  const announcements = useAnnouncements(batch?.id);
  const canPost = batch ? isStaff(user) : user.role === 'admin';
  return (
    <PagedList
      query={announcements}
      header={
        canPost && (
          <Button
            icon="add"
            label={batch ? 'New announcement' : 'Announce to everyone'}
            requiresNetwork
            onPress={() => navigation.navigate('AnnouncementForm', batch && { batchId: batch.id })}
          />
        )
      }
      renderItem={(announcement) => <AnnouncementRow announcement={announcement} />}
      emptyState={
        <EmptyState
          icon="megaphone-outline"
          title="No announcements yet"
          message="Exam dates, special classes and events appear here."
        />
      }
    />
  );
}
