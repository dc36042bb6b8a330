import { DAY_MS, formatLongDate, HOUR_MS, MINUTE_MS, SECOND_MS } from '@frontbench/rules/dates';
import { formatCount } from '@frontbench/rules/text';
import { useApiQuery } from '../../api/hooks';
import { useInstitute } from '../../api/institute';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { StatTiles } from '../../components/StatTiles';
import '../../css/overview.css';
import { ConcernsCard } from './ConcernsCard';
import { LiveClassesCard } from './LiveClassesCard';
import { PendingWorkNotices } from './PendingWorkNotices';
import { SetupChecklist } from './SetupChecklist';
import { TrendsCard } from './TrendsCard';

function formatWait(durationMs) {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.round(durationMs / MINUTE_MS))} min`;
  if (durationMs < 2 * DAY_MS) return formatCount(Math.round(durationMs / HOUR_MS), 'hour');
  return formatCount(Math.round(durationMs / DAY_MS), 'day');
}

function buildTiles({ activeStudentCount, liveClasses, doubts }) {
  const { openCount, oldestOpenAt, medianWaitSeconds } = doubts;
  return [
    {
      label: 'Active students',
      value: activeStudentCount.toLocaleString('en'),
      detail: 'In a running batch',
    },
    {
      label: 'Classes live now',
      value: liveClasses.count,
      detail: liveClasses.count === 0 ? 'None right now' : 'Listed below',
    },
    {
      label: 'Doubts waiting',
      value: openCount.toLocaleString('en'),
      detail: oldestOpenAt
        ? `Oldest: ${formatWait(Date.now() - new Date(oldestOpenAt))}`
        : 'None unanswered',
    },
    {
      label: 'Typical doubt wait',
      value: medianWaitSeconds === null ? '—' : formatWait(medianWaitSeconds * SECOND_MS),
      detail: 'To the first reply',
    },
  ];
}

export function OverviewPage() {
  const { timeZone } = useInstitute();
  const query = useApiQuery('/office/overview', { refetchInterval: MINUTE_MS });
  return (
    <Page title="Overview" subtitle={formatLongDate(new Date(), timeZone)}>
      <PendingWorkNotices />
      <QueryState query={query}>
        {(overview) => (
          <>
            <SetupChecklist setup={overview.setup} />
            {overview.setup.hasStudents && (
              <>
                <StatTiles tiles={buildTiles(overview)} />
                {overview.liveClasses.count > 0 && <LiveClassesCard {...overview.liveClasses} />}
                <ConcernsCard refreshedAt={overview.concernsRefreshedAt} />
                <TrendsCard />
              </>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
