import type { ReactNode } from 'react';
import { Text } from '../../ui';

/** The lines under an exercise's name: its superset partners and its note. */
export function BlockNotes({
  partnerNames,
  note,
}: {
  partnerNames: readonly string[];
  note: string;
}): ReactNode {
  return (
    <>
      {partnerNames.length > 0 && (
        <Text variant="labelMedium" tone="accent">{`Superset with ${partnerNames.join(', ')}`}</Text>
      )}
      {note !== '' && <Text tone="mutedText">{note}</Text>}
    </>
  );
}
