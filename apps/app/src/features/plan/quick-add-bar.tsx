import { MAX_NAME_LENGTH } from '@all-one/domain/common';
import type { DatedLine } from '@all-one/domain/date-phrases';
import type { ItemFormValues } from '@all-one/domain/plan';
import { describeRule } from '@all-one/domain/recurrence';
import { useDeferredValue, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useToday } from '../../services';
import { AddBar, Chip, FieldMessage, HStack, useFormatter, VStack } from '../../ui';
import { formatDeadline } from '../../ui/plan/format-deadline';
import { useDatedLineParser } from '../../ui/plan/use-dated-line-parser';

export type QuickAddValues = Pick<ItemFormValues, 'title' | 'date' | 'time' | 'rule'>;

interface QuickAddBarProps {
  readonly label: string;
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly allowsRepeat: boolean;
  /** Resolves with whether the values were stored. */
  readonly onAdd: (values: QuickAddValues) => Promise<boolean>;
  readonly renderEndControl?: (readValues: () => QuickAddValues) => ReactNode;
}

function getScheduleKey({ date, time, rule }: DatedLine): string {
  return [date, time, rule].join();
}

function buildValues(text: string, line: DatedLine | null): QuickAddValues {
  const { title, date, time, rule } = line ?? { title: text.trim(), date: null, time: null, rule: null };
  return { title, date, time, rule };
}

function DateChip({ line, onDismiss }: { line: DatedLine; onDismiss: () => void }): ReactNode {
  const deadlineText = formatDeadline(useFormatter(), line, useToday());
  return (
    <HStack aria-live="polite">
      <Chip
        isSelected
        icon={line.rule ? 'repeat' : 'calendar-blank-outline'}
        label={line.rule ? `${deadlineText} · ${describeRule(line.rule, line.date)}` : deadlineText}
        isRemovable
        onPress={onDismiss}
      />
    </HStack>
  );
}

/** One line that becomes a title and a deadline. Dismissing the date's chip keeps every word in the title. */
export function QuickAddBar({
  label,
  text,
  onChangeText,
  allowsRepeat,
  onAdd,
  renderEndControl,
}: QuickAddBarProps): ReactNode {
  const parseLine = useDatedLineParser();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);
  if (text === '' && dismissedKey !== null) setDismissedKey(null);

  // A typed letter is shown before the line is parsed.
  const previewedText = useDeferredValue(text);

  function findDatedLine(input: string): DatedLine | null {
    const parsedLine = parseLine?.(input, { allowsRepeat });
    return parsedLine && getScheduleKey(parsedLine) !== dismissedKey ? parsedLine : null;
  }

  const line = findDatedLine(previewedText);
  const isTooLong = buildValues(previewedText, line).title.length > MAX_NAME_LENGTH;
  const readValues = (): QuickAddValues => buildValues(text, findDatedLine(text));

  async function submitLine(): Promise<void> {
    const values = readValues();
    if (values.title === '' || values.title.length > MAX_NAME_LENGTH) return;
    // Cleared before the write, so that the next line can be typed at once.
    onChangeText('');
    inputRef.current?.focus();
    if (!(await onAdd(values))) onChangeText(text);
  }

  function dismissDate(): void {
    setDismissedKey(line && getScheduleKey(line));
    inputRef.current?.focus();
  }

  return (
    <>
      {line && <DateChip line={line} onDismiss={dismissDate} />}
      <FieldMessage error={isTooLong ? `Use at most ${MAX_NAME_LENGTH} characters` : undefined} />
      <HStack gap="xs">
        <VStack fill>
          <AddBar ref={inputRef} label={label} value={text} onChangeText={onChangeText} onAdd={submitLine} />
        </VStack>
        {renderEndControl?.(readValues)}
      </HStack>
    </>
  );
}
