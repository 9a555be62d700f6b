import { addDays } from '@all-one/domain/common';
import {
  buildProgressPoints,
  type Metric,
  type Performance,
  type ProgressPoint,
} from '@all-one/domain/fitness';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services';
import { HStack, SegmentedControl, spacing, SummaryPanel, Text, useFormatter, VStack } from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import { METRIC_LABELS } from '../labels';

// The chart library is large, and the first screen does not need it.
const ProgressLine = lazy(() => import('./line-chart'));

const CHART_HEIGHT = 168;
const RANGE_OPTIONS = [
  { value: 31, label: 'Month' },
  { value: 92, label: '3 months' },
  { value: 366, label: 'Year' },
  { value: null, label: 'All' },
];

function ChartPanel({ metric, points }: { metric: Metric; points: readonly ProgressPoint[] }): ReactNode {
  const { formatDate } = useFormatter();
  const { formatMetric } = useFitnessFormatter();
  const [width, setWidth] = useState(0);
  const [cursorIndex, setCursorIndex] = useState(-1);
  const selectedIndex = points[cursorIndex] ? cursorIndex : points.length - 1;
  const [first, last, selected] = [points[0]!, points.at(-1)!, points[selectedIndex]!];
  const values = points.map(({ value }) => value);
  const formatAxisDate = ({ date }: ProgressPoint): string =>
    `${formatDate(date, 'dayMonth')} ${date.slice(0, 4)}`;
  const describePoint = (point: ProgressPoint): string =>
    `${formatMetric(metric, point.value)} on ${formatAxisDate(point)}`;
  return (
    <>
      <HStack spread gap="sm">
        <VStack role="status">
          <Text variant="headlineMedium">{formatMetric(metric, selected.value)}</Text>
          <Text tone="mutedText">{formatDate(selected.date, 'medium')}</Text>
        </VStack>
        {first !== last && (
          <Text variant="bodySmall" tone="mutedText" style={styles.extremes}>
            {`High ${formatMetric(metric, Math.max(...values))}\nLow ${formatMetric(metric, Math.min(...values))}`}
          </Text>
        )}
      </HStack>
      <View
        accessible
        role="img"
        aria-label={`${METRIC_LABELS[metric]}: ${[...new Set([first, last])].map(describePoint).join(' to ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <Suspense>
          {width > 0 && (
            <ProgressLine
              points={points}
              width={width}
              height={CHART_HEIGHT}
              selectedIndex={selectedIndex}
              onSelect={setCursorIndex}
            />
          )}
        </Suspense>
      </View>
      {first !== last && (
        <HStack spread>
          <Text variant="bodySmall" tone="mutedText">
            {formatAxisDate(first)}
          </Text>
          <Text variant="bodySmall" tone="mutedText">
            {formatAxisDate(last)}
          </Text>
        </HStack>
      )}
    </>
  );
}

interface ProgressChartProps {
  /** Not empty. The first is shown at first. */
  readonly metrics: readonly Metric[];
  readonly performances: readonly Performance[];
}

export function ProgressChart({ metrics, performances }: ProgressChartProps): ReactNode {
  const today = useToday();
  const [chosenMetric, setChosenMetric] = useState<Metric>();
  const [dayCount, setDayCount] = useState<number | null>(null);
  const metric = metrics.find((candidate) => candidate === chosenMetric) ?? metrics[0]!;
  const startDate = dayCount === null ? '' : addDays(today, -dayCount);
  const points = buildProgressPoints(performances, metric).filter(({ date }) => date >= startDate);
  const metricOptions = metrics.map((value) => ({ value, label: METRIC_LABELS[value] }));
  return (
    <VStack gap="md" style={styles.container}>
      {metrics.length > 1 && (
        <SegmentedControl label="Measure" options={metricOptions} value={metric} onChange={setChosenMetric} />
      )}
      <SummaryPanel style={styles.panel}>
        {points.length > 0 ? (
          <ChartPanel key={`${metric}/${dayCount}`} metric={metric} points={points} />
        ) : (
          <Text tone="mutedText">Nothing logged in this range. Choose a longer one.</Text>
        )}
      </SummaryPanel>
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  panel: { marginHorizontal: 0 },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  extremes: { textAlign: 'right' },
});
