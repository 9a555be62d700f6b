import { formatCount } from '@all-one/domain/common';
import { summarizeWorkout, type ExerciseBlock, type PersonalRecord } from '@all-one/domain/fitness';
import { groupBy } from '@all-one/sync';
import type { ReactNode } from 'react';
import { HStack, Icon, Text, usePalette, VStack } from '../../ui';
import { useFitnessFormatter } from '../../ui/fitness/use-fitness-formatter';
import { METRIC_LABELS } from './labels';
import { Stat } from './stat-row';

/** The set count and the volume, or the distance where nothing was lifted, for a `StatRow`. */
export function WorkoutStats({ blocks }: { blocks: readonly ExerciseBlock[] }): ReactNode {
  const { formatMetric } = useFitnessFormatter();
  const { volumeKg, distanceKm, setCount } = summarizeWorkout(blocks);
  return (
    <>
      <Stat label="Sets" value={String(setCount)} />
      {volumeKg === null && distanceKm !== null ? (
        <Stat label="Distance" value={formatMetric('distance', distanceKm)} />
      ) : (
        <Stat label="Volume" value={formatMetric('volume', volumeKg ?? 0)} />
      )}
    </>
  );
}

export function RecordBadge({ text }: { text: string }): ReactNode {
  const palette = usePalette();
  return (
    <HStack gap="xs">
      <Icon name="trophy" size={16} color={palette.accent} />
      <VStack fill>
        <Text variant="labelLarge" tone="accent">
          {text}
        </Text>
      </VStack>
    </HStack>
  );
}

export function RecordList({ records = [] }: { records: readonly PersonalRecord[] | undefined }): ReactNode {
  const { formatMetric } = useFitnessFormatter();
  if (records.length === 0) return null;
  return (
    <VStack gap="sm">
      <RecordBadge text={formatCount(records.length, 'personal record')} />
      {[...groupBy(records, ({ exerciseName }) => exerciseName)].map(([exerciseName, exerciseRecords]) => (
        <VStack key={exerciseName}>
          <Text variant="titleSmall">{exerciseName}</Text>
          <Text tone="mutedText">
            {exerciseRecords
              .map(({ metric, value }) => `${METRIC_LABELS[metric]} ${formatMetric(metric, value)}`)
              .join('\n')}
          </Text>
        </VStack>
      ))}
    </VStack>
  );
}
