import { joinDetails } from '@frontbench/rules/text';
import { useDoubts } from '../../api/doubts';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DoubtRow from '../../components/coursework/DoubtRow';
import DoubtStatusBadge from '../../components/coursework/DoubtStatusBadge';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDoubtDraftStore } from '../../stores/doubtDraftStore';

export default function MyDoubtsScreen({ navigation }) {
  const { formatTimeAgo } = useDateFormat();
  const hasDraft = useDoubtDraftStore((draft) => Boolean(draft.originalPhoto || draft.note));
  return (
    <Screen title="My doubts" isScrollable={false}>
      <PagedList
        query={useDoubts()}
        header={
          <Card tone="cream">
            <AppText>
              {hasDraft
                ? 'You have a doubt that has not been sent yet.'
                : 'Stuck on a question? Send a photo of it to your teacher.'}
            </AppText>
            <Button
              icon="camera-outline"
              label={hasDraft ? 'Finish my doubt' : 'Ask a doubt'}
              onPress={() => navigation.navigate('DoubtComposer')}
            />
          </Card>
        }
        renderItem={(doubt) => (
          <DoubtRow
            doubt={doubt}
            subtitle={joinDetails(doubt.courseTitle, formatTimeAgo(doubt.statusChangedAt))}
            trailing={<DoubtStatusBadge status={doubt.status} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="help-circle-outline"
            title="No doubts yet"
            message="Your questions and their answers appear here."
          />
        }
      />
    </Screen>
  );
}
