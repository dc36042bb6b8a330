import { ANNOUNCEMENT_KIND_LABELS } from '@frontbench/rules/announcements';
import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import ListRow from '../ListRow';

export default function AnnouncementRow({ announcement }) {
  const navigation = useNavigation();
  const { formatTimeAgo } = useDateFormat();
  const { id, title, kind, courseTitle, createdAt } = announcement;
  return (
    <ListRow
      icon="megaphone-outline"
      title={title}
      subtitle={joinDetails(ANNOUNCEMENT_KIND_LABELS[kind], courseTitle, formatTimeAgo(createdAt))}
      onPress={() => navigation.navigate('AnnouncementDetail', { announcementId: id })}
    />
  );
}
