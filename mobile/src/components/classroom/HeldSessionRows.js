import { useNavigation } from '@react-navigation/native';
import { useDeleteRecording } from '../../api/classroom';
import { useIsOnline } from '../../api/hooks';
import { confirmAction } from '../confirmAction';
import ListRow from '../ListRow';
import VideoUploadRow from '../recordings/VideoUploadRow';
import RowGroup from '../RowGroup';

/** A teacher's register and recording actions for a class that has been taught. */
export default function HeldSessionRows({ session }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deleteRecording = useDeleteRecording(session.id);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete the recording?',
      message: 'Nobody will be able to watch it. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteRecording.mutate();
  }

  return (
    <RowGroup>
      <ListRow
        icon="checkbox-outline"
        title="Register"
        subtitle={
          session.status === 'scheduled'
            ? 'Mark a class held in a room'
            : 'See and correct who attended'
        }
        onPress={() => navigation.navigate('Register', { sessionId: session.id })}
      />
      <VideoUploadRow session={session} />
      {session.status === 'recorded' && (
        <ListRow
          icon="trash-outline"
          iconTone="danger"
          title="Delete recording"
          hasChevron={false}
          isDisabled={!isOnline || deleteRecording.isPending}
          onPress={confirmDeletion}
        />
      )}
    </RowGroup>
  );
}
