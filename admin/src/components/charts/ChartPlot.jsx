import { colors } from '@frontbench/rules/palette';
import { Bar, CartesianGrid, ComposedChart, Legend, Line, Tooltip, XAxis, YAxis } from 'recharts';

// Dashes distinguish the lines for readers who cannot tell the colours apart.
const SERIES_STYLES = [
  { color: colors.boardLight },
  { color: colors.goldDeep, dashPattern: '6 4' },
  { color: colors.danger, dashPattern: '2 4' },
];
const ZERO_DECIMALS_PATTERN = /\.0+$/;
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: colors.inkMuted, fontSize: '0.75rem' },
};

function renderLine({ key, name }, index) {
  const { color, dashPattern } = SERIES_STYLES[index];
  return (
    <Line
      key={key}
      dataKey={key}
      name={name}
      stroke={color}
      strokeWidth={2.5}
      strokeDasharray={dashPattern}
      dot={{ r: 3.5, fill: color, strokeWidth: 0 }}
      legendType="plainline"
      connectNulls
      isAnimationActive={false}
    />
  );
}

function renderBar({ key, name }, index) {
  const { color } = SERIES_STYLES[index];
  return (
    <Bar
      key={key}
      dataKey={key}
      name={name}
      fill={color}
      radius={[6, 6, 0, 0]}
      maxBarSize={36}
      isAnimationActive={false}
    />
  );
}

export default function ChartPlot({
  label,
  type = 'line',
  rows,
  series,
  formatValue,
  maxValue = 'auto',
}) {
  return (
    <ComposedChart
      responsive
      width="100%"
      height="100%"
      data={rows}
      aria-label={label}
      margin={{ top: 8, right: 8 }}
    >
      <CartesianGrid vertical={false} stroke={colors.border} />
      <XAxis dataKey="label" scale="band" height="auto" tickMargin={8} {...AXIS_PROPS} />
      <YAxis
        width="auto"
        domain={[0, maxValue]}
        tickFormatter={(value) => formatValue(value).replace(ZERO_DECIMALS_PATTERN, '')}
        {...AXIS_PROPS}
      />
      <Tooltip
        formatter={(value) => formatValue(value)}
        itemStyle={{ color: colors.ink }}
        wrapperClassName="chart-tooltip"
      />
      {series.length > 1 && (
        <Legend itemSorter={null} formatter={(name) => <span className="detail">{name}</span>} />
      )}
      {series.map(type === 'bar' ? renderBar : renderLine)}
    </ComposedChart>
  );
}
