import { useApiQuery } from '../../api/hooks';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { StatTiles } from '../../components/StatTiles';
import { CollectionsCard } from './components/CollectionsCard';
import { DuesCard } from './components/DuesCard';
import { useFormatMoney } from './components/useFormatMoney';

export function FeeReportsPage() {
  const formatMoney = useFormatMoney();
  const overviewQuery = useApiQuery('/fees/overview');
  return (
    <Page title="Fee reports" subtitle="What has come in, and what is still owed">
      <QueryState query={overviewQuery}>
        {(overview) => (
          <StatTiles
            tiles={[
              {
                label: 'Today',
                detail: 'Collected, less refunds',
                value: formatMoney(overview.collectedTodayMinor),
              },
              {
                label: 'This month',
                detail: 'Collected, less refunds',
                value: formatMoney(overview.collectedThisMonthMinor),
              },
              { label: 'Unpaid', value: formatMoney(overview.outstandingMinor) },
              { label: 'Overdue', value: formatMoney(overview.overdueMinor) },
            ]}
          />
        )}
      </QueryState>
      <CollectionsCard />
      <DuesCard />
    </Page>
  );
}
