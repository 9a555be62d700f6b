import { sortByName } from '@all-one/domain/common';
import { friendshipEntity } from '@all-one/domain/social';
import { selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useQuery } from '../../services';
import { FieldGroup } from '../form/choice-fields';
import { PickerButton } from '../form/picker-button';
import { ListRow } from '../list/list-row';
import { ChipGroup, type ChoiceProps, type Option } from '../selection-controls';
import { Sheet } from '../sheet/sheet';
import type { ShareableItem } from './members';

const MAX_CHIP_COUNT = 4;

/** Options whose values are space ids. A friend's item names its owner, since default names coincide. */
export function useShareableItemOptions(items: readonly ShareableItem[]): Option<string>[] {
  const friends = useQuery(selectAll(friendshipEntity));
  return sortByName(items).map(({ spaceId, name, ownerId }) => {
    const owner = friends?.find(({ id }) => id === ownerId);
    return { value: spaceId, label: owner ? `${name} (${owner.displayName})` : name };
  });
}

function OptionPicker({ label, options, value, onChange }: ChoiceProps<string>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option<string>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="format-list-bulleted"
        valueText={options.find((option) => option.value === value)?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              selection={{ role: 'radio', isSelected: option.value === value }}
              onPress={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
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
  const choice = { label, options, value: spaceId, onChange };
  if (options.length < 2) return null;
  if (options.length > MAX_CHIP_COUNT) return <OptionPicker {...choice} />;
  return (
    <FieldGroup label={label}>
      <ChipGroup {...choice} />
    </FieldGroup>
  );
}
