import { exerciseEntity, formatClockDuration, getRestSec, type ExerciseBlock } from '@all-one/domain/fitness';
import { editRecord } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { Button, ChipGroup, Sheet, Text, useMutations } from '../../../ui';

function formatRestLength(restSec: number): string {
  return restSec === 0 ? 'Off' : formatClockDuration(restSec);
}

const REST_OPTIONS = [0, 15, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300].map((value) => ({
  value,
  label: formatRestLength(value),
}));

/** Shows and changes the rest that an exercise remembers. */
export function RestLengthButton({ block }: { block: ExerciseBlock }): ReactNode {
  const { transact } = useMutations();
  const [isOpen, setIsOpen] = useState(false);
  const { exercise, name } = block;
  const label = formatRestLength(getRestSec(block));
  if (!exercise) return null;

  const selectLength = (restSec: number): void => {
    setIsOpen(false);
    void transact([editRecord(exerciseEntity, exercise, { restSec })]);
  };

  return (
    <>
      <Button
        compact
        icon="timer-outline"
        label={label}
        accessibilityLabel={`${name} rest timer: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet padded title="Rest timer" onDismiss={() => setIsOpen(false)}>
          <Text tone="mutedText">{`Starts when you tick a set of ${name}.`}</Text>
          <ChipGroup
            label="Rest length"
            options={REST_OPTIONS}
            value={getRestSec(block)}
            onChange={selectLength}
          />
        </Sheet>
      )}
    </>
  );
}
