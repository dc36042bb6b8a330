import { useNavigation } from '@react-navigation/native';
import Button from '../Button';
import AnnouncementRow from '../notifications/AnnouncementRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function AnnouncementsSection({ announcements }) {
  const navigation = useNavigation();
  if (announcements.length === 0) return null;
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
      </RowGroup>
    </Section>
  );
}
