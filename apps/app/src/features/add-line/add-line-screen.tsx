import {
  detectLineKinds,
  interpretLine,
  LINE_KINDS,
  saveLine,
  type InterpretedLine,
  type LineKind,
  type LineOptions,
} from '@all-one/domain/add-line';
import { MAX_NAME_LENGTH } from '@all-one/domain/common';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext, useServices, useToday, useVisibleModules } from '../../services';
import {
  AccentProvider,
  AddBar,
  ChipGroup,
  IconTile,
  ListRow,
  navigateBack,
  Screen,
  ScrollBody,
  spacing,
  useExclusiveAction,
  useFormatter,
  useMutations,
} from '../../ui';
import { useDiscardGuard } from '../../ui/form/discard-guard';
import { MODULE_APPEARANCES } from '../../ui/modules';
import { useDatedLineParser } from '../../ui/plan/use-dated-line-parser';
import { LINE_KIND_DETAILS } from './line-kinds';
import { LinePreview } from './line-preview';
import { useLineTargets, type LoadedTargets } from './use-line-targets';

function FormShortcut({ kind, targets }: { kind: LineKind; targets: LoadedTargets | undefined }): ReactNode {
  const { label, example, formPath } = LINE_KIND_DETAILS[kind];
  // Shopping has no form: its list has the add bar.
  const list = kind === 'shopping' && targets?.shopping.list;
  const href = list
    ? { pathname: '/shopping/list', params: { spaceId: list.spaceId, id: list.id } }
    : formPath;
  return (
    <AccentProvider accent={kind}>
      <ListRow
        title={label}
        subtitle={`“${example}”`}
        leading={<IconTile name={MODULE_APPEARANCES[kind].icon} />}
        onPress={() => router.replace(href)}
      />
    </AccentProvider>
  );
}

function useSubmitLine(
  targets: LoadedTargets | undefined,
  closeScreen: (navigate: () => void) => void,
): (line: InterpretedLine | null) => void {
  const context = useCommandContext();
  const { clock } = useServices();
  const { transact, showMessage } = useMutations();
  return useExclusiveAction(async (line) => {
    if (!line || !targets) return;
    const operations = saveLine(context, line, targets, clock.localTime.getSnapshot());
    if (!operations) {
      const params = {
        ...(line.kind === 'watch' && { query: line.query }),
        ...(line.kind === 'money' && { note: line.note, date: line.date }),
      };
      closeScreen(() => router.replace({ pathname: LINE_KIND_DETAILS[line.kind].formPath, params }));
    } else if (await transact(operations)) {
      closeScreen(navigateBack);
      showMessage(`Added to ${MODULE_APPEARANCES[line.kind].label}`, {
        label: 'Open',
        onPress: () => router.navigate(`/${line.kind}`),
      });
    }
  });
}

/** Null while loading. */
function useLineOptions(currency: string | undefined): LineOptions | null {
  const parseDates = useDatedLineParser();
  const { separators, formatAmount } = useFormatter();
  const today = useToday();
  if (!currency || !parseDates) return null;
  const currencySymbol = /\p{Sc}/u.exec(formatAmount({ minorUnits: 0, currency }).normalize('NFKC'))?.[0];
  return { today, separators, parseDates, currency, currencySymbol };
}

function useVisibleKinds(): LineKind[] {
  const visibleModules = useVisibleModules();
  return LINE_KINDS.filter((kind) => visibleModules?.includes(kind));
}

function interpretText(
  text: string,
  chosenKind: LineKind | null,
  kinds: readonly LineKind[],
  options: LineOptions | null,
): InterpretedLine | null {
  if (text.trim() === '' || !options) return null;
  const kind =
    chosenKind ?? detectLineKinds(text, options).find((candidate) => kinds.includes(candidate)) ?? kinds[0];
  return kind ? interpretLine(kind, text, options) : null;
}

export function AddLineScreen(): ReactNode {
  const [text, setText] = useState('');
  // A typed letter is shown before the line is interpreted.
  const previewedText = useDeferredValue(text);
  const [chosenKind, setChosenKind] = useState<LineKind | null>(null);
  const kinds = useVisibleKinds();
  const targets = useLineTargets();
  const { closeScreen, discardSheet } = useDiscardGuard(text.trim() !== '');
  const submitLine = useSubmitLine(targets, closeScreen);
  const lineOptions = useLineOptions(targets?.budget.currency);

  const line = interpretText(previewedText, chosenKind, kinds, lineOptions);
  const kindOptions = kinds.map((value) => ({
    value,
    label: LINE_KIND_DETAILS[value].label,
    icon: MODULE_APPEARANCES[value].icon,
  }));

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') setChosenKind(null);
  }

  return (
    <AccentProvider accent={line?.kind ?? 'home'}>
      <Screen
        variant="modal"
        title="Add"
        footer={
          <AddBar
            label="Add anything"
            value={text}
            onChangeText={changeText}
            onAdd={() => submitLine(interpretText(text, chosenKind, kinds, lineOptions))}
            maxLength={MAX_NAME_LENGTH}
            autoFocus
          />
        }
      >
        <ScrollBody>
          {line && targets ? (
            <>
              <LinePreview line={line} targets={targets} />
              <View style={styles.kinds}>
                <ChipGroup label="Kind" options={kindOptions} value={line.kind} onChange={setChosenKind} />
              </View>
            </>
          ) : (
            kinds.map((shortcutKind) => (
              <FormShortcut key={shortcutKind} kind={shortcutKind} targets={targets} />
            ))
          )}
        </ScrollBody>
        {discardSheet}
      </Screen>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({ kinds: { padding: spacing.lg } });
