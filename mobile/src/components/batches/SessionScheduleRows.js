import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../api/hooks';
import { useCancelSession } from '../../api/sessions';
import { confirmAction } from '../confirmAction';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const SINGLE_CANCEL_LABELS = { one: 'Cancel this class' };
const SERIES_CANCEL_LABELS = { one: 'Cancel this one', following: 'Cancel this and following' };

/** A teacher's actions on a session that has not started. */
export default function SessionScheduleRows({ session }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cancelSession = useCancelSession(session.id);
  const labelsByScope = session.seriesId ? SERIES_CANCEL_LABELS : SINGLE_CANCEL_LABELS;

  async function handleCancel(scope) {
    const isConfirmed = await confirmAction({
      title: `${labelsByScope[scope]}?`,
      message: 'Students will be told. A cancelled class cannot be started.',
      confirmLabel: 'Cancel class',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelSession.mutate(scope);
  }

  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title="Edit or move"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('SessionForm', { sessionId: session.id })}
      />
      {Object.entries(labelsByScope).map(([scope, label]) => (
        <ListRow
          key={scope}
          icon="close-circle-outline"
          iconTone="danger"
          title={label}
          hasChevron={false}
          isDisabled={!isOnline}
          onPress={() => handleCancel(scope)}
        />
      ))}
    </RowGroup>
  );
}
