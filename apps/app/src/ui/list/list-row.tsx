import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../font-scale';
import { HStack, VStack } from '../layout';
import { CheckIcon } from '../selection-controls';
import { Text, type TextTone } from '../text';
import { spacing } from '../theme/tokens';
import { Touchable } from '../touchable';
import { SwipeContext } from './swipe-context';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  readonly tone?: TextTone;
  /** Strikes the title through. */
  readonly isCompleted?: boolean;
  /** `leading` and `trailing` are part of the pressable area. */
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** `startControl` and `endControl` are pressed by themselves: a check box, a menu, a drag handle. */
  readonly startControl?: ReactNode;
  readonly endControl?: ReactNode;
  /** Makes the whole row one option of a choice, with a check mark. */
  readonly selection?: { readonly role: 'radio' | 'checkbox'; readonly isSelected: boolean };
  readonly onPress?: () => void;
  readonly onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  tone,
  isCompleted,
  leading,
  trailing,
  startControl,
  endControl,
  selection,
  onPress,
  onLongPress,
}: ListRowProps): ReactNode {
  const swipe = use(SwipeContext);
  const containerProps = {
    style: styles.main,
    accessibilityActions: swipe ? [{ name: 'delete', label: swipe.label }] : undefined,
    onAccessibilityAction: swipe?.onDelete,
  };
  // With large text, an amount moves under the title instead of breaking its words.
  const wrapsTrailing = useIsLargeText() && Boolean(trailing);
  const texts = (
    <VStack fill={!wrapsTrailing} style={wrapsTrailing && styles.wideTexts}>
      <Text
        variant="bodyLarge"
        tone={isCompleted ? 'mutedText' : tone}
        style={isCompleted && styles.completed}
      >
        {title}
      </Text>
      {typeof subtitle === 'string' ? subtitle !== '' && <Text tone="mutedText">{subtitle}</Text> : subtitle}
    </VStack>
  );
  const content = (
    <HStack
      gap="md"
      style={[
        styles.content,
        Boolean(startControl) && styles.afterControl,
        Boolean(endControl) && styles.beforeControl,
      ]}
    >
      {leading}
      {wrapsTrailing ? (
        <HStack fill wrap style={styles.wrapped}>
          {texts}
          {trailing}
        </HStack>
      ) : (
        <>
          {texts}
          {trailing}
        </>
      )}
      {selection && <CheckIcon isChecked={selection.isSelected} />}
    </HStack>
  );

  function handlePress(): void {
    // Releasing a mouse swipe also fires a press.
    if (!swipe?.isSwiping) onPress?.();
  }

  return (
    <HStack>
      {startControl && <View style={styles.startControl}>{startControl}</View>}
      {onPress ? (
        <Touchable
          {...containerProps}
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isSelected}
          onPress={handlePress}
          onLongPress={onLongPress}
        >
          {content}
        </Touchable>
      ) : (
        <View {...containerProps} accessible>
          {content}
        </View>
      )}
      {endControl && <HStack style={styles.endControl}>{endControl}</HStack>}
    </HStack>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minWidth: 0 },
  content: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  wrapped: { columnGap: spacing.md },
  wideTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  afterControl: { paddingLeft: spacing.xs },
  beforeControl: { paddingRight: spacing.xs },
  startControl: { paddingLeft: spacing.sm },
  endControl: { paddingRight: spacing.sm },
  completed: { textDecorationLine: 'line-through' },
});
