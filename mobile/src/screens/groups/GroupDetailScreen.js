import { formatMarks } from '@frontbench/rules/scoring';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useGroup, useGroupTests } from '../../api/groups';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';

function describeFigures({ average, top }) {
  if (average === null) return 'Not enough peers yet';
  return `Average ${formatMarks(average)} · Top ${formatMarks(top)}`;
}

export default function GroupDetailScreen({ navigation, route }) {
  const { groupId } = route.params;
  const { data: group } = useGroup(groupId);
  return (
    <Screen
      title={group?.name ?? 'Group'}
      subtitle={
        group && joinDetails(group.courseTitle, formatCount(group.studentIds.length, 'student'))
      }
      isScrollable={false}
    >
      <PagedList
        query={useGroupTests(groupId)}
        header={<Section title="Leaderboards" />}
        renderItem={(test) => (
          <ListRow
            icon="podium-outline"
            title={test.title}
            subtitle={describeFigures(test)}
            onPress={() => navigation.navigate('Leaderboard', { groupId, testId: test.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="podium-outline"
            title="No tests yet"
            message="Each test of this batch gets a leaderboard here."
          />
        }
      />
    </Screen>
  );
}
