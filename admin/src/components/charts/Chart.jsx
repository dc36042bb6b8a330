import { lazy, Suspense } from 'react';
import '../../css/cards.css';
import { LoadingState } from '../QueryState';

// recharts is as large as the rest of the site, so it loads with the first chart.
const ChartPlot = lazy(() => import('./ChartPlot'));

/**
 * `type` is line or bar. Each of `rows` has a `label` for the x axis, and a value for the `key` of
 * each of `series` (`{ key, name }`). `formatValue` and `maxValue` describe the y axis.
 */
export function Chart(props) {
  return (
    <div className="chart">
      <Suspense fallback={<LoadingState />}>
        <ChartPlot {...props} />
      </Suspense>
    </div>
  );
}
