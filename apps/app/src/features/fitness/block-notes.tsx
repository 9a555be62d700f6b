import { listSupersetBlocks, type ExerciseBlock } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { Text } from '../../ui';

/** The lines under an exercise's name: its superset partners and its note. */
export function BlockNotes({
  blocks,
  block,
}: {
  blocks: readonly ExerciseBlock[];
  block: ExerciseBlock;
}): ReactNode {
  const partners = listSupersetBlocks(blocks, block).filter((member) => member !== block);
  return (
    <>
      {partners.length > 0 && (
        <Text
          variant="labelMedium"
          tone="accent"
        >{`Superset with ${partners.map(({ name }) => name).join(', ')}`}</Text>
      )}
      {block.entry.note !== '' && <Text tone="mutedText">{block.entry.note}</Text>}
    </>
  );
}
