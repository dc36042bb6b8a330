import { useRecordingLinks, useSavedPosition } from '../../api/classroom';
import { useIsOnline } from '../../api/hooks';
import { useSession } from '../../api/sessions';
import EmptyState from '../../components/EmptyState';
import QueryState, { hasUsableData } from '../../components/QueryState';
import RecordingPlayer from '../../components/recordings/RecordingPlayer';
import Screen from '../../components/Screen';

export default function RecordingScreen({ route, navigation }) {
  const { sessionId, mode } = route.params;
  const isOnline = useIsOnline();
  const sessionQuery = useSession(sessionId);
  const linksQuery = useRecordingLinks(sessionId);
  const positionQuery = useSavedPosition(sessionId);
  const pendingQuery = [sessionQuery, linksQuery, positionQuery].find(
    (query) => !hasUsableData(query),
  );

  if (pendingQuery) {
    return (
      <Screen title={sessionQuery.data?.title ?? 'Recording'}>
        {isOnline ? (
          <QueryState query={pendingQuery} />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            title="No connection"
            message="Recordings play only while you are online."
          />
        )}
      </Screen>
    );
  }
  return (
    <RecordingPlayer
      session={sessionQuery.data}
      linksQuery={linksQuery}
      savedSeconds={positionQuery.data.seconds}
      mode={mode}
      onModeChange={(newMode) => navigation.setParams({ mode: newMode })}
    />
  );
}
