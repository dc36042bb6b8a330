import { formatCount, formatFileSize, joinDetails } from '@frontbench/rules/text';
import { useMaterialRevisions } from '../../api/materials';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { confirmDownloadRemoval } from '../../components/materials/confirmDownloadRemoval';
import DownloadRow from '../../components/materials/DownloadRow';
import { sumSizes } from '../../components/materials/sumSizes';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useIsHydrated } from '../../stores/createUserStore';
import { useDownloadStore } from '../../stores/downloadStore';

function compareWithServer(entry, revisions) {
  if (!revisions) return entry;
  const current = revisions.find(({ id }) => id === entry.id);
  if (!current) return { ...entry, status: 'withdrawn' };
  const status = current.revision > entry.revision ? 'stale' : undefined;
  return { ...entry, title: current.title, status };
}

export default function DownloadsScreen() {
  const entriesById = useDownloadStore((state) => state.entries);
  const isHydrated = useIsHydrated(useDownloadStore);
  const revisions = useMaterialRevisions(Object.keys(entriesById)).data?.items;
  const entries = Object.values(entriesById)
    .map((entry) => compareWithServer(entry, revisions))
    .sort((first, second) => second.savedAt - first.savedAt);
  const summary = joinDetails(
    formatCount(entries.length, 'item'),
    formatFileSize(sumSizes(entries)),
  );

  return (
    <Screen
      title="Downloads"
      subtitle={entries.length > 0 && summary}
      isScrollable={false}
      headerActions={
        entries.length > 1 && (
          <Button
            variant="header"
            label="Remove all"
            onPress={() => confirmDownloadRemoval(entries)}
          />
        )
      }
    >
      {isHydrated && (
        <PagedList
          query={{ data: { items: entries } }}
          renderItem={(entry) => <DownloadRow entry={entry} />}
          emptyState={
            <EmptyState
              icon="download-outline"
              title="Nothing saved yet"
              message="Open any material in a batch and tap Save offline to read it without a connection."
            />
          }
        />
      )}
    </Screen>
  );
}
