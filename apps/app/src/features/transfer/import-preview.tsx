import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChipGroup,
  HStack,
  ItemList,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  spacing,
  SummaryPanel,
  Text,
  useFormatter,
  VStack,
} from '../../ui';
import { getDestination, useItemCountFormatter } from './import-kinds';
import { OptionRows, QuestionPanel, type AnswerListener } from './option-rows';
import { listPreviewGroups, type PreviewEntry } from './preview-groups';
import type { ImportDraft } from './use-import-draft';

interface ImportPreviewProps {
  readonly draft: ImportDraft;
  readonly isPlanning?: boolean;
  readonly onAnswer: AnswerListener;
  readonly onImport: () => void;
  readonly onCancel: () => void;
}

function EntryRow({ entry, onAnswer }: { entry: PreviewEntry; onAnswer: AnswerListener }): ReactNode {
  const { formatAmount, formatDate } = useFormatter();
  const { title, date, detail, amount } = entry.summary;
  const isMoneyIn = amount !== undefined && amount.minorUnits > 0;
  return (
    <ListRow
      title={title}
      subtitle={[date && formatDate(date, 'medium'), detail].filter(Boolean).join(' · ')}
      trailing={
        amount && (
          <Text
            variant="bodyLarge"
            tone={isMoneyIn ? 'accent' : 'text'}
          >{`${isMoneyIn ? '+' : ''}${formatAmount(amount)}`}</Text>
        )
      }
      {...('answerName' in entry && {
        selection: { role: 'checkbox', isSelected: entry.isAdded },
        onPress: () => onAnswer(entry.answerName, entry.isAdded ? 'skip' : 'add'),
      })}
    />
  );
}

function PlanPanel({ draft: { source, plan } }: { draft: ImportDraft }): ReactNode {
  const { formatDate } = useFormatter();
  const formatItemCount = useItemCountFormatter(source.module);
  const dates = [...new Set(plan.changes.flatMap(({ summary }) => summary.date ?? []))].sort();
  const months = new Set(
    [...dates.slice(0, 1), ...dates.slice(-1)].map((date) => formatDate(date, 'monthYear')),
  );
  return (
    <SummaryPanel>
      <VStack gap="xs">
        <Text tone="mutedText">{source.formatName}</Text>
        <Text variant="headlineMedium">
          {plan.changes.length > 0 ? formatItemCount(plan.changes.length) : 'Nothing new'}
        </Text>
        {months.size > 0 && <Text>{[...months].join(' to ')}</Text>}
        {plan.problems.length > 0 && (
          <Text tone="warning">{`${formatItemCount(plan.problems.length)} can't be read and will be left out`}</Text>
        )}
      </VStack>
    </SummaryPanel>
  );
}

export function ImportPreview({
  draft,
  isPlanning,
  onAnswer,
  onImport,
  onCancel,
}: ImportPreviewProps): ReactNode {
  const { plan, source, fileName } = draft;
  const { formatNumber } = useFormatter();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const question = plan.options.find(({ value }) => value === null);
  const groups = listPreviewGroups(plan);
  const group = groups.find(({ label }) => label === selectedLabel) ?? groups[0];

  const header = (
    <>
      {question ? <QuestionPanel option={question} onAnswer={onAnswer} /> : <PlanPanel draft={draft} />}
      <VStack style={styles.options}>
        <OptionRows options={plan.options} onAnswer={onAnswer} />
      </VStack>
      {!question && (
        <VStack gap="md" style={styles.groups}>
          {plan.notices.map((notice) => (
            <Notice key={notice} message={notice} />
          ))}
          <ChipGroup
            label="Show"
            options={groups.map(({ label, entries }) => ({
              value: label,
              label: `${formatNumber(entries.length)} ${label}`,
            }))}
            value={group?.label}
            onChange={setSelectedLabel}
          />
          {group?.hint && <Text tone="mutedText">{group.hint}</Text>}
        </VStack>
      )}
    </>
  );
  const footer = (
    <HStack gap="sm">
      <Button label="Cancel" onPress={onCancel} />
      <VStack fill>
        <Button
          mode="contained"
          label={source.module === 'backup' ? 'Restore' : 'Import'}
          loading={isPlanning}
          disabled={isPlanning || question !== undefined || plan.changes.length === 0}
          onPress={onImport}
        />
      </VStack>
    </HStack>
  );

  return (
    <Screen title="Import" subtitle={fileName} footer={footer}>
      {question ? (
        <ScrollBody>{header}</ScrollBody>
      ) : (
        <ItemList
          items={group?.entries.map((entry, index) => ({ id: `${group.label}/${index}`, entry })) ?? []}
          renderItem={({ entry }) => <EntryRow entry={entry} onAnswer={onAnswer} />}
          header={header}
          empty={{
            icon: getDestination(source.module).icon,
            message: 'Nothing was found in this file. Choose another.',
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { paddingTop: spacing.sm },
  groups: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
