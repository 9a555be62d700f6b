import { friendshipEntity } from '@all-one/domain/social';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery } from '../../services';
import { FieldGroup } from '../form/choice-fields';
import { ChipGroup, type Option } from '../selection-controls';
import type { ShareableItem } from './members';

/** Options whose values are space ids. A friend's item names its owner, since default names coincide. */
export function useShareableItemOptions(items: readonly ShareableItem[]): Option<string>[] {
  const friends = useQuery(selectAll(friendshipEntity));
  return items.map(({ spaceId, name, ownerId }) => {
    const owner = friends?.find(({ id }) => id === ownerId);
    return { value: spaceId, label: owner ? `${name} (${owner.displayName})` : name };
  });
}

interface ChooserProps {
  readonly label: string;
  readonly items: readonly ShareableItem[];
  readonly spaceId: string | undefined;
  readonly onChange: (spaceId: string) => void;
}

/** Chooses the list or plan that a record goes to. Renders nothing unless there is more than one. */
export function ShareableItemChooser({ label, items, spaceId = '', onChange }: ChooserProps): ReactNode {
  const options = useShareableItemOptions(items);
  if (options.length < 2) return null;
  return (
    <FieldGroup label={label}>
      <ChipGroup label={label} options={options} value={spaceId} onChange={onChange} />
    </FieldGroup>
  );
}
