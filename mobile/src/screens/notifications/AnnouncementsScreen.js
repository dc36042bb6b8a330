import AnnouncementList from '../../components/notifications/AnnouncementList';
import Screen from '../../components/Screen';

export default function AnnouncementsScreen() {
  return (
    <Screen title="Announcements" isScrollable={false}>
      <AnnouncementList />
    </Screen>
  );
}
