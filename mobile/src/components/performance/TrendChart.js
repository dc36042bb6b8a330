import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { colors, fontFamily } from '../../styles/theme';

const HEIGHT = 168;
const PLOT = { left: 32, top: 10, bottom: HEIGHT - 28, inset: 18 };
const TICK_STEP = 20;
const MIN_LABEL_SPACING = 48;
const labelStyle = { fontFamily, fontSize: 11, fill: colors.inkMuted };

/**
 * A line chart of percentages. Each of `series` is `{ color, isDashed?, values }`, with one value
 * or null for each of `labels`.
 */
export default function TrendChart({ description, labels, series }) {
  const [width, setWidth] = useState(0);
  const percentages = series.flatMap(({ values }) => values.filter((value) => value !== null));
  const lowestTick = Math.floor(Math.min(...percentages, 50) / TICK_STEP) * TICK_STEP;
  const tickCount = (100 - lowestTick) / TICK_STEP + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) => lowestTick + index * TICK_STEP);

  const plotWidth = width - PLOT.left - 2 * PLOT.inset;
  const lastIndex = labels.length - 1;
  const getX = (index) =>
    PLOT.left + PLOT.inset + plotWidth * (lastIndex ? index / lastIndex : 0.5);
  const getY = (value) =>
    PLOT.top + ((PLOT.bottom - PLOT.top) * (100 - value)) / (100 - lowestTick);
  const labelStep = Math.max(1, Math.ceil((MIN_LABEL_SPACING * lastIndex) / plotWidth));

  function renderSeries({ color, isDashed, values }) {
    const points = values.flatMap((value, index) =>
      value === null ? [] : [{ x: getX(index), y: getY(value) }],
    );
    return (
      <G key={color}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={isDashed ? 2 : 3}
          strokeDasharray={isDashed ? '5 4' : undefined}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={isDashed ? 2 : 4.5} fill={color} />
        ))}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
              />
              <Text x={0} y={getY(tick) + 4} {...labelStyle}>
                {`${tick}%`}
              </Text>
            </G>
          ))}
          {labels.map(
            (label, index) =>
              (lastIndex - index) % labelStep === 0 && (
                <Text
                  key={index}
                  x={getX(index)}
                  y={HEIGHT - 6}
                  textAnchor="middle"
                  {...labelStyle}
                >
                  {label}
                </Text>
              ),
          )}
          {series.map(renderSeries)}
        </Svg>
      )}
    </View>
  );
}
