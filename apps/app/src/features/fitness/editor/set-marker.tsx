import type { SetEntry } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, Text, Touchable, useFormatter } from '../../../ui';
import { getSetMarker } from '../labels';

interface SetMarkerProps {
  readonly set: SetEntry;
  readonly setNumber: number;
  readonly label: string;
  readonly onPress: () => void;
}

/** The set's number and RPE, which open its options. */
export function SetMarker({ set, setNumber, label, onPress }: SetMarkerProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Touchable
      isRounded
      role="button"
      aria-label={`${label} options`}
      onPress={onPress}
      style={styles.marker}
    >
      <>
        <Text variant="titleMedium" tone="accent">
          {getSetMarker(set.kind, setNumber)}
        </Text>
        {set.rpe !== null && <Text variant="labelSmall" tone="mutedText">{`@${formatNumber(set.rpe)}`}</Text>}
      </>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
