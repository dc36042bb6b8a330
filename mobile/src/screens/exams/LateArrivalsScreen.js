import { describeLateness } from '@frontbench/rules/attempts';
import { formatMarks } from '@frontbench/rules/scoring';
import { View } from 'react-native';
import { useDecideLateSubmission, useRankList, useTest } from '../../api/exams';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import { confirmAction } from '../../components/confirmAction';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { layout } from '../../styles/layout';

const STATUS_BADGES = {
  pending: { tone: 'warning', label: 'To decide' },
  accepted: { tone: 'success', label: 'Counted' },
  declined: { tone: 'neutral', label: 'Declined' },
};

function DecisionControls({ testId, attempt }) {
  const decide = useDecideLateSubmission(testId, attempt.id);
  const buttonProps = {
    requiresNetwork: true,
    isDisabled: decide.isPending,
  };

  async function handleDecision(status, verb, score) {
    const isConfirmed = await confirmAction({
      title: `${verb} the late answers?`,
      message: `${attempt.name} will score ${formatMarks(score)}. This cannot be undone.`,
      confirmLabel: `${verb} answers`,
    });
    if (isConfirmed) decide.mutate(status);
  }

  return (
    <>
      <AppText>
        These answers would score {formatMarks(attempt.lateScore)}. They came after the student
        could see their result or the key.
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Decline"
          onPress={() => handleDecision('declined', 'Decline', attempt.score)}
          {...buttonProps}
        />
        <Button
          label="Accept"
          onPress={() => handleDecision('accepted', 'Accept', attempt.lateScore)}
          {...buttonProps}
        />
      </ButtonRow>
    </>
  );
}

function LateArrivalCard({ testId, attempt }) {
  const isPending = attempt.lateStatus === 'pending';
  return (
    <Card tone={isPending ? 'cream' : 'white'}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">{attempt.name}</AppText>
          <AppText variant="caption">
            {describeLateness(attempt)} · Score {formatMarks(attempt.score)}
          </AppText>
        </View>
        <Badge {...STATUS_BADGES[attempt.lateStatus]} />
      </View>
      {isPending && <DecisionControls testId={testId} attempt={attempt} />}
    </Card>
  );
}

export default function LateArrivalsScreen({ route }) {
  const { testId } = route.params;
  return (
    <Screen title="Late arrivals" subtitle={useTest(testId).data?.title} isScrollable={false}>
      <PagedList
        query={useRankList(testId, { isLate: true })}
        isGrouped={false}
        renderItem={(attempt) => <LateArrivalCard testId={testId} attempt={attempt} />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="No late arrivals"
            message="Answers from a device that was offline at the deadline appear here."
          />
        }
      />
    </Screen>
  );
}
