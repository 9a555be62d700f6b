import { normalizeText } from '@all-one/domain/common';
import type { ImportOption } from '@all-one/formats';
import { useState, type ReactNode } from 'react';
import { Button, Icon, ListRow, SearchBar, Sheet, SummaryPanel, Text } from '../../ui';

export type AnswerListener = (name: string, value: string) => void;

interface OptionProps {
  readonly option: ImportOption;
  readonly onAnswer: AnswerListener;
}

const MAX_CHOICE_BUTTONS = 8;
const MAX_VISIBLE_CHOICES = 40;

function ChoiceSheet({ option, onAnswer, onDismiss }: OptionProps & { onDismiss: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const choices = option.choices.filter(({ label }) =>
    normalizeText(label).includes(normalizeText(searchText)),
  );
  const isSearchable = option.choices.length > MAX_VISIBLE_CHOICES;
  if (isSearchable)
    choices.sort((left, right) => Number(right.value === option.value) - Number(left.value === option.value));

  function selectChoice(value: string): void {
    onDismiss();
    onAnswer(option.name, value);
  }

  return (
    <Sheet
      title={option.label}
      onDismiss={onDismiss}
      footer={
        isSearchable && <SearchBar label="Search for more" value={searchText} onChangeText={setSearchText} />
      }
    >
      {choices.slice(0, MAX_VISIBLE_CHOICES).map(({ value, label }) => (
        <ListRow
          key={value}
          title={label}
          selection={{ role: 'radio', isSelected: value === option.value }}
          onPress={() => selectChoice(value)}
        />
      ))}
    </Sheet>
  );
}

export function QuestionPanel({ option, onAnswer }: OptionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SummaryPanel>
      <Text tone="mutedText">{"The file doesn't say"}</Text>
      <Text variant="titleLarge">{option.question}</Text>
      {option.choices.length > MAX_CHOICE_BUTTONS ? (
        <Button mode="outlined" label="Choose" onPress={() => setIsSheetOpen(true)} />
      ) : (
        option.choices.map(({ value, label }) => (
          <Button key={value} mode="outlined" label={label} onPress={() => onAnswer(option.name, value)} />
        ))
      )}
      {isSheetOpen && (
        <ChoiceSheet option={option} onAnswer={onAnswer} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </SummaryPanel>
  );
}

function OptionRow({ option, onAnswer }: OptionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isChangeable = option.choices.length > 1;
  return (
    <>
      <ListRow
        title={option.label}
        subtitle={option.choices.find(({ value }) => value === option.value)?.label}
        trailing={isChangeable && <Icon name="chevron-right" />}
        onPress={isChangeable ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <ChoiceSheet option={option} onAnswer={onAnswer} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

/** The settled options. A bank file's columns are folded away, since they rarely need correcting. */
export function OptionRows({
  options,
  onAnswer,
}: {
  options: readonly ImportOption[];
  onAnswer: AnswerListener;
}): ReactNode {
  const [showsColumns, setShowsColumns] = useState(false);
  const renderRow = (option: ImportOption): ReactNode => (
    <OptionRow key={option.name} option={option} onAnswer={onAnswer} />
  );
  const columnOptions = options.filter(({ isColumn }) => isColumn);
  return (
    <>
      {options.filter(({ isColumn, value }) => !isColumn && value !== null).map(renderRow)}
      {columnOptions.length > 0 && (
        <ListRow
          title="Columns"
          subtitle="Check or correct them"
          trailing={<Icon name={showsColumns ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setShowsColumns(!showsColumns)}
        />
      )}
      {showsColumns && columnOptions.map(renderRow)}
    </>
  );
}
