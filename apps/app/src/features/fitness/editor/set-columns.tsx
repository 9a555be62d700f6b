import { listFigureNames, type ExerciseKind, type FigureName } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, MIN_TOUCH_SIZE, spacing, Text } from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import type { EditorMode } from './editor-mode';

interface SetColumnsProps {
  readonly mode: EditorMode;
  readonly kind: ExerciseKind;
  readonly marker: ReactNode;
  readonly previous: ReactNode;
  readonly renderFigure: (name: FigureName) => ReactNode;
  readonly checkbox?: ReactNode;
}

/** The column layout that the header and the set rows share. */
export function SetColumns({
  mode,
  kind,
  marker,
  previous,
  renderFigure,
  checkbox,
}: SetColumnsProps): ReactNode {
  return (
    <HStack gap="xs" style={[styles.row, mode === 'template' && styles.templateRow]}>
      <View style={styles.control}>{marker}</View>
      {mode !== 'template' && <View style={styles.previous}>{previous}</View>}
      {listFigureNames(kind).map((name) => (
        <View key={name} style={styles.figure}>
          {renderFigure(name)}
        </View>
      ))}
      {mode !== 'template' && <View style={styles.control}>{checkbox}</View>}
    </HStack>
  );
}

function ColumnTitle({ title }: { title: string }): ReactNode {
  return (
    <Text aria-hidden variant="labelMedium" tone="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {title}
    </Text>
  );
}

export function SetHeader(props: Pick<SetColumnsProps, 'mode' | 'kind'>): ReactNode {
  const { weightUnit, distanceUnit } = useFitnessFormatter();
  const titles = { weight: weightUnit, reps: 'Reps', distance: distanceUnit, durationSec: 'Time' };
  return (
    <SetColumns
      {...props}
      marker={<ColumnTitle title="Set" />}
      previous={<ColumnTitle title="Last time" />}
      renderFigure={(name) => <ColumnTitle title={titles[name]} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  templateRow: { paddingRight: spacing.lg },
  control: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  previous: { flex: 1.25, minWidth: 0 },
  figure: { flex: 1, minWidth: 0, alignItems: 'center' },
});
