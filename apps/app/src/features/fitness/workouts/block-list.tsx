import {
  getSetNumber,
  listSupersetPartnerNames,
  type ExerciseBlock,
  type PersonalRecord,
  type SetEntry,
} from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  HStack,
  Icon,
  ListRow,
  openRecord,
  spacing,
  Text,
  useFormatter,
  usePalette,
  VStack,
} from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import { BlockNotes } from '../block-notes';
import { getSetMarker } from '../labels';

/** Read-only sets, one a line. */
export function SetLines({
  sets,
  records = [],
}: {
  sets: readonly SetEntry[];
  records?: readonly PersonalRecord[];
}): ReactNode {
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const { formatSet } = useFitnessFormatter();
  if (sets.length === 0) return <Text tone="mutedText">No sets</Text>;
  return sets.map((set) => (
    <HStack key={set.id} wrap gap="sm">
      <Text tone="mutedText" style={styles.marker}>
        {getSetMarker(set.kind, getSetNumber(sets, set))}
      </Text>
      <Text>{formatSet(set) || '–'}</Text>
      {set.rpe !== null && <Text tone="mutedText">{`RPE ${formatNumber(set.rpe)}`}</Text>}
      {records.some((record) => record.set.id === set.id) && (
        <HStack gap="xs">
          <Icon name="trophy" size={14} color={palette.accent} />
          <Text variant="labelMedium" tone="accent">
            Record
          </Text>
        </HStack>
      )}
    </HStack>
  ));
}

interface BlockListProps {
  readonly blocks: readonly ExerciseBlock[];
  readonly listSets: (block: ExerciseBlock) => readonly SetEntry[];
  readonly records?: readonly PersonalRecord[];
}

/** Read-only exercises. Each opens its progress. */
export function BlockList({ blocks, listSets, records }: BlockListProps): ReactNode {
  return blocks.map((block) => {
    const { entry, exercise, name } = block;
    return (
      <ListRow
        key={entry.id}
        title={name}
        subtitle={
          <VStack gap="xs" style={styles.sets}>
            <BlockNotes partnerNames={listSupersetPartnerNames(blocks, block)} note={entry.note} />
            <SetLines sets={listSets(block)} records={records} />
          </VStack>
        }
        trailing={exercise && <Icon name="chart-line" />}
        onPress={exercise && (() => openRecord('/fitness/exercise', exercise))}
      />
    );
  });
}

const styles = StyleSheet.create({ marker: { minWidth: 16 }, sets: { paddingVertical: spacing.xs } });
