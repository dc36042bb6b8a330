import { ANNOUNCEMENT_KIND_LABELS } from '@frontbench/rules/announcements';
import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useAnnouncement, useDeleteAnnouncement } from '../../api/announcements';
import ActionMenu from '../../components/ActionMenu';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { confirmAction } from '../../components/confirmAction';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';

function AnnouncementMenu({ announcementId }) {
  const navigation = useNavigation();
  const deleteAnnouncement = useDeleteAnnouncement(announcementId);

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: 'Delete this announcement?',
      message: 'It is removed for everyone. E-mails that were already sent cannot be taken back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteAnnouncement.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  const handleEdit = () => navigation.navigate('AnnouncementForm', { announcementId });
  return (
    <ActionMenu
      isOnDark
      title="Announcement"
      actions={[
        { label: 'Edit', icon: 'create-outline', requiresNetwork: true, onPress: handleEdit },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          requiresNetwork: true,
          onPress: handleDelete,
        },
      ]}
    />
  );
}

export default function AnnouncementDetailScreen({ route }) {
  const { announcementId } = route.params;
  const query = useAnnouncement(announcementId);
  const { formatDayAndTime } = useDateFormat();
  return (
    <Screen
      title="Announcement"
      query={query}
      headerActions={query.data?.canEdit && <AnnouncementMenu announcementId={announcementId} />}
    >
      {({
        kind,
        title,
        body,
        authorName,
        batchId,
        batchName,
        courseTitle,
        createdAt,
        editedAt,
      }) => (
        <Card>
          <Badge tone="warning" label={ANNOUNCEMENT_KIND_LABELS[kind]} />
          <AppText variant="title">{title}</AppText>
          <AppText selectable>{body}</AppText>
          <AppText variant="caption">
            {joinDetails(
              authorName,
              batchId ? `To ${courseTitle}, ${batchName}` : 'To everyone',
              formatDayAndTime(createdAt),
              editedAt && 'Edited',
            )}
          </AppText>
        </Card>
      )}
    </Screen>
  );
}
