import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../stores/authStore';
import Button from '../Button';
import ListRow from '../ListRow';
import AnnouncementRow from '../notifications/AnnouncementRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function AnnouncementsSection({ announcements }) {
  const navigation = useNavigation();
  // An admin posts to everyone from the full list, so their link to it always shows.
  const isAdmin = useUser().role === 'admin';
  if (announcements.length === 0 && !isAdmin) return null;
  return (
    <Section
      title="Announcements"
      action={
        <Button
          variant="text"
          isCompact
          label="See all"
          onPress={() => navigation.navigate('Announcements')}
        />
      }
    >
      <RowGroup>
        {announcements.map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
        {announcements.length === 0 && (
          <ListRow icon="megaphone-outline" title="No announcements yet" />
        )}
      </RowGroup>
    </Section>
  );
}
