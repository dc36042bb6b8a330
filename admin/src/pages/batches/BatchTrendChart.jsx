import { formatShortDate } from '@frontbench/rules/dates';
import { IoTrendingUpOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/hooks';
import { Chart } from '../../components/charts/Chart';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';

const series = [
  { key: 'attendance', name: 'Attendance' },
  { key: 'score', name: 'Average score' },
];

export function BatchTrendChart({ batch }) {
  return (
    <QueryState query={useApiQuery(`/batches/${batch.id}/trends`)}>
      {({ weeks }) =>
        weeks.some((week) => week.attendance !== null || week.score !== null) ? (
          <Chart
            label={`Weekly attendance and average score of ${batch.name}`}
            rows={weeks.map((week) => ({ ...week, label: formatShortDate(week.weekStart, 'UTC') }))}
            series={series}
            formatValue={(value) => `${value}%`}
            maxValue={100}
          />
        ) : (
          <EmptyState icon={IoTrendingUpOutline} title="No recent classes or tests" />
        )
      }
    </QueryState>
  );
}
