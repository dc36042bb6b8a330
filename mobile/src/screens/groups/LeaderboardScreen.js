import { MIN_PEER_ATTEMPTS } from '@frontbench/rules/groups';
import { formatMarks } from '@frontbench/rules/scoring';
import { joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useLeaderboard } from '../../api/groups';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import RankTile from '../../components/exams/RankTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';
import styles from '../../styles/exams/chartStyles';

function GroupFigures({ test }) {
  return (
    <>
      <StatTiles
        tone="cream"
        stats={[
          { label: 'Top', value: formatMarks(test.top) },
          { label: 'Average', value: formatMarks(test.average) },
          { label: 'Out of', value: test.maxScore },
        ]}
      />
      {test.isProvisional && <Notice message="Provisional until the test closes." />}
    </>
  );
}

function renderEntry({ name, score, rank, isOwn }) {
  return (
    <View style={isOwn && styles.ownRow}>
      <ListRow
        leading={<RankTile rank={rank} />}
        title={isOwn ? `${name} (you)` : name}
        trailing={<AppText variant="heading">{formatMarks(score)}</AppText>}
      />
    </View>
  );
}

export default function LeaderboardScreen({ route }) {
  const leaderboardQuery = useLeaderboard(route.params.groupId, route.params.testId);
  const { groupName, test } = hasUsableData(leaderboardQuery) ? leaderboardQuery.data : {};
  return (
    <Screen title="Leaderboard" subtitle={joinDetails(groupName, test?.title)} isScrollable={false}>
      <PagedList
        query={leaderboardQuery}
        header={test && test.average !== null && <GroupFigures test={test} />}
        renderItem={renderEntry}
        emptyState={
          <EmptyState
            icon="podium-outline"
            title="Not enough peers yet"
            message={`The leaderboard appears once ${MIN_PEER_ATTEMPTS} in the group have submitted.`}
          />
        }
      />
    </Screen>
  );
}
