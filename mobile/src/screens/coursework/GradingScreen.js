import { GRADING_FILTER_LABELS } from '@frontbench/rules/assignments';
import { formatCount } from '@frontbench/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { useAssignment, useGradingList, useRemindMissing } from '../../api/assignments';
import { useFileExport } from '../../api/files';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import { confirmAction } from '../../components/confirmAction';
import GradingRow from '../../components/coursework/GradingRow';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { layout } from '../../styles/layout';

function GradingActions({ assignment }) {
  const remindMissing = useRemindMissing(assignment.id);
  const fileExport = useFileExport();
  const outstandingCount = assignment.counts.missing + assignment.counts.returned;

  async function handleRemind() {
    const isConfirmed = await confirmAction({
      title: `Remind ${formatCount(outstandingCount, 'student')}?`,
      message:
        'Everyone whose work is missing or was returned gets a notification, at most once a day.',
      confirmLabel: 'Remind',
    });
    if (isConfirmed) remindMissing.mutate();
  }

  function handleExport() {
    fileExport.mutate({
      path: `/assignments/${assignment.id}/marks.csv`,
      fileName: `${assignment.title} marks.csv`,
    });
  }

  return (
    <View style={layout.wrappingRow}>
      <Button
        variant="secondary"
        isCompact
        label="Remind missing"
        requiresNetwork
        isDisabled={outstandingCount === 0}
        isLoading={remindMissing.isPending}
        onPress={handleRemind}
      />
      <Button
        variant="secondary"
        isCompact
        label="Export marks"
        requiresNetwork
        isLoading={fileExport.isPending}
        onPress={handleExport}
      />
    </View>
  );
}

export default function GradingScreen({ route }) {
  const { assignmentId } = route.params;
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const gradingList = useGradingList(assignmentId, { filter, search });
  const assignmentQuery = useAssignment(assignmentId);
  const assignment = hasUsableData(assignmentQuery) ? assignmentQuery.data : null;
  const filterOptions = Object.entries(GRADING_FILTER_LABELS).map(([value, label]) => ({
    value,
    label: `${label} ${assignment?.counts[value]}`,
  }));

  return (
    <Screen
      title="Grading"
      subtitle={assignment?.title}
      query={assignmentQuery}
      isScrollable={false}
      headerContent={
        assignment && (
          <ChipGroup
            isOnDark
            label="Students to show"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        )
      }
    >
      {() => (
        <PagedList
          query={gradingList}
          getItemKey={(entry) => entry.studentId}
          header={
            <>
              <SearchField label="Search students" onSearch={setSearch} />
              <GradingActions assignment={assignment} />
            </>
          }
          renderItem={(entry) => <GradingRow entry={entry} maxMarks={assignment.maxMarks} />}
          emptyState={
            <EmptyState
              icon="people-outline"
              title="No students here"
              message={
                search
                  ? 'Check the spelling, or choose another filter.'
                  : 'Choose another filter to see the rest.'
              }
            />
          }
        />
      )}
    </Screen>
  );
}
