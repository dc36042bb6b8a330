import { getGivenName, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { usePerformance } from '../../api/exams';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import GroupComparisonCard from '../../components/performance/GroupComparisonCard';
import NoGroupCard from '../../components/performance/NoGroupCard';
import ResultRow from '../../components/performance/ResultRow';
import ResultTiles from '../../components/performance/ResultTiles';
import ScoreTrendCard from '../../components/performance/ScoreTrendCard';
import TopicAccuracies from '../../components/performance/TopicAccuracies';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useUser } from '../../stores/authStore';

function PerformanceOverview({ performance: { items, topics, student }, isOwn }) {
  const navigation = useNavigation();
  const results = items.filter(({ isMissed }) => !isMissed);
  const [latestResult] = results;
  if (!latestResult) return <Section title="Tests" />;

  const studentLabel = isOwn ? 'You' : getGivenName(student.name);
  return (
    <>
      <ResultTiles result={latestResult} scoreLabel="Last score" tone="cream" />
      <ScoreTrendCard results={results} studentLabel={studentLabel} />
      {latestResult.groups.length === 0 && <NoGroupCard />}
      {latestResult.groups.map((group) => (
        <GroupComparisonCard
          key={group.id}
          title={joinDetails(group.name, latestResult.title)}
          result={latestResult}
          group={group}
          studentLabel={studentLabel}
        />
      ))}
      <TopicAccuracies
        topics={topics}
        onOpenTopic={isOwn ? (topic) => navigation.navigate('Mistakes', { topic }) : undefined}
      />
      <Section title="Tests" />
    </>
  );
}

/** A student's own tab, and with `studentId` the view of a parent or a teacher. */
export default function PerformanceScreen({ navigation, route }) {
  const user = useUser();
  const isOwn = user.role === 'student';
  const performanceQuery = usePerformance(isOwn ? user.id : route.params.studentId);
  const performance = hasUsableData(performanceQuery) ? performanceQuery.data : null;
  return (
    <Screen
      title="Performance"
      subtitle={!isOwn && performance?.student.name}
      isScrollable={false}
      headerActions={
        isOwn && (
          <Button
            isCompact
            variant="header"
            icon="people-outline"
            label="Groups"
            onPress={() => navigation.navigate('Groups')}
          />
        )
      }
    >
      <PagedList
        query={performanceQuery}
        header={
          performance?.items.length > 0 && (
            <PerformanceOverview performance={performance} isOwn={isOwn} />
          )
        }
        getItemKey={({ testId }) => testId}
        renderItem={(result) => <ResultRow result={result} />}
        emptyState={
          <EmptyState
            icon="stats-chart-outline"
            title="No results yet"
            message="Scores, ranks and topics appear here after the first test."
          />
        }
      />
    </Screen>
  );
}
