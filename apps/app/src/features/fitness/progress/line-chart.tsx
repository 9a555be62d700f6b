import { computeChartLayout, type ProgressPoint } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { usePalette } from '../../../ui';

/** Keeps the dots at the edges whole. */
const INSET = 8;
/** The library keeps this much of its height for axis labels, which are drawn outside it here. */
const AXIS_HEIGHT = 40;
const MAX_DOT_COUNT = 40;

interface ProgressLineProps {
  /** Not empty. */
  readonly points: readonly ProgressPoint[];
  readonly width: number;
  readonly height: number;
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

function PointMarkers({
  points,
  width,
  height,
  selectedIndex,
}: Omit<ProgressLineProps, 'onSelect'>): ReactNode {
  const palette = usePalette();
  const { xFractions, yRange } = computeChartLayout(points);
  const centers = points.map(({ date, value }, index) => ({
    date,
    cx: INSET + xFractions[index]! * (width - 2 * INSET),
    cy: INSET + ((yRange.max - value) / (yRange.max - yRange.min)) * (height - 2 * INSET),
  }));
  const selected = centers[selectedIndex]!;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Line
        x1={selected.cx}
        x2={selected.cx}
        y1={0}
        y2={height}
        stroke={palette.outline}
        strokeDasharray="2 4"
      />
      {(centers.length > MAX_DOT_COUNT ? [selected] : centers).map(({ date, cx, cy }) => (
        <Circle key={date} cx={cx} cy={cy} r={date === selected.date ? 6.5 : 3.5} fill={palette.accent} />
      ))}
    </Svg>
  );
}

/** A line whose points are spaced by date. Touching it selects the nearest point. */
export default function ProgressLine({
  points,
  width,
  height,
  selectedIndex,
  onSelect,
}: ProgressLineProps): ReactNode {
  const palette = usePalette();
  const { xFractions, yRange } = computeChartLayout(points);
  const data = points.map(({ value }, index) => ({ timestamp: xFractions[index]!, value }));
  const xPadding = INSET / (width - 2 * INSET);
  const markers = (
    <PointMarkers points={points} width={width} height={height} selectedIndex={selectedIndex} />
  );
  if (points.length === 1) return markers;
  return (
    <LineChart.Provider
      data={data}
      xDomain={[-xPadding, 1 + xPadding]}
      yRange={yRange}
      onCurrentIndexChange={onSelect}
    >
      <LineChart width={width} height={height + AXIS_HEIGHT} yGutter={INSET}>
        <LineChart.Path
          color={palette.accent}
          width={2}
          showInactivePath={false}
          pathProps={{ isTransitionEnabled: false }}
        />
        {markers}
        <LineChart.Cursor type="line" snapToPoint persistOnEnd>
          {null}
        </LineChart.Cursor>
      </LineChart>
    </LineChart.Provider>
  );
}
