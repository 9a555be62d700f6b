import { MAX_NAME_LENGTH } from '@all-one/domain/common';
import type { DatedLine } from '@all-one/domain/date-phrases';
import type { ItemFormValues } from '@all-one/domain/plan';
import { describeRule } from '@all-one/domain/recurrence';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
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
  readonly renderEndControl?: (values: QuickAddValues) => ReactNode;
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

  const parsedLine = parseLine?.(text, { allowsRepeat }) ?? null;
  const scheduleKey = parsedLine && [parsedLine.date, parsedLine.time, parsedLine.rule].join();
  const line = scheduleKey === dismissedKey ? null : parsedLine;
  const { title, date, time, rule } = line ?? { title: text.trim(), date: null, time: null, rule: null };
  const values = { title, date, time, rule };
  const error = title.length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters` : undefined;

  async function submitLine(): Promise<void> {
    if (title === '' || error) return;
    // Cleared before the write, so that the next line can be typed at once.
    onChangeText('');
    inputRef.current?.focus();
    if (!(await onAdd(values))) onChangeText(text);
  }

  function dismissDate(): void {
    setDismissedKey(scheduleKey);
    inputRef.current?.focus();
  }

  return (
    <>
      {line && <DateChip line={line} onDismiss={dismissDate} />}
      <FieldMessage error={error} />
      <HStack gap="xs">
        <VStack fill>
          <AddBar ref={inputRef} label={label} value={text} onChangeText={onChangeText} onAdd={submitLine} />
        </VStack>
        {renderEndControl?.(values)}
      </HStack>
    </>
  );
}
