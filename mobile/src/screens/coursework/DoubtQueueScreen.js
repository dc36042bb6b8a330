import { DAY_MS } from '@frontbench/rules/dates';
import { DOUBT_STATUS_LABELS, formatWaitTime } from '@frontbench/rules/doubts';
import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { useDoubts } from '../../api/doubts';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/ChipGroup';
import BatchFilter from '../../components/coursework/BatchFilter';
import DoubtRow from '../../components/coursework/DoubtRow';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/theme';

const STATUS_OPTIONS = Object.entries(DOUBT_STATUS_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const EMPTY_STATES = {
  open: { title: 'No one is waiting', message: 'New doubts appear here, oldest first.' },
  answered: { title: 'No answered doubts', message: 'A doubt moves here when you reply to it.' },
  closed: { title: 'No closed doubts', message: 'You or the student can close a doubt.' },
};

function ElapsedTime({ doubt, now }) {
  const duration = formatWaitTime(doubt.statusChangedAt, now);
  if (doubt.status !== 'open') {
    return (
      <AppText variant="caption">{`${DOUBT_STATUS_LABELS[doubt.status]} ${duration} ago`}</AppText>
    );
  }
  const isOverdue = now - new Date(doubt.statusChangedAt) >= DAY_MS;
  return (
    <AppText
      variant="label"
      color={isOverdue ? colors.danger : colors.warning}
    >{`Waiting ${duration}`}</AppText>
  );
}

export default function DoubtQueueScreen() {
  const now = useNow();
  const [status, setStatus] = useState('open');
  const [batch, setBatch] = useState(null);
  return (
    <Screen
      title="Doubts"
      isScrollable={false}
      headerContent={
        <ChipGroup
          isOnDark
          label="Doubts to show"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={useDoubts({ status, batchId: batch?.id })}
        header={<BatchFilter batch={batch} onChange={setBatch} />}
        renderItem={(doubt) => (
          <DoubtRow doubt={doubt} subtitle={joinDetails(doubt.studentName, doubt.courseTitle)}>
            <ElapsedTime doubt={doubt} now={now} />
          </DoubtRow>
        )}
        emptyState={<EmptyState icon="checkmark-done-outline" {...EMPTY_STATES[status]} />}
      />
    </Screen>
  );
}
