import {
  episodeType,
  formatEpisode,
  getNextEpisode,
  getNextSeasonStart,
  setLastEpisode,
  type WatchItem,
} from '@all-one/domain/watch';
import { validateWith } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  FormSheet,
  HStack,
  Icon,
  MIN_TOUCH_SIZE,
  NumberField,
  PickerButton,
  playSelectionHaptic,
  radius,
  spacing,
  Text,
  Touchable,
  useMutations,
  usePalette,
  useValidatedForm,
  VStack,
} from '../../ui';
import { useItemActions } from './item-actions';

/** Shows the episode watched last, and advances it by one. */
export function NextEpisodeButton({ item }: { item: WatchItem }): ReactNode {
  const palette = usePalette();
  const { logEpisode } = useItemActions(item);
  const nextEpisode = getNextEpisode(item.lastEpisode);
  const badgeText = item.lastEpisode ? formatEpisode(item.lastEpisode) : 'Start';

  function advanceEpisode(): void {
    playSelectionHaptic();
    void logEpisode(nextEpisode);
  }

  return (
    <Touchable
      isRounded
      role="button"
      // Voice control finds a button by its visible text.
      aria-label={`${badgeText}: mark ${formatEpisode(nextEpisode)} of ${item.title} watched`}
      onPress={advanceEpisode}
      style={styles.button}
    >
      <HStack gap="xs" style={[styles.badge, { backgroundColor: palette.accentContainer }]}>
        <Text variant="labelMedium">{badgeText}</Text>
        <Icon name="plus" size={16} color={palette.accent} />
      </HStack>
    </Touchable>
  );
}

function EpisodeSheet({ item, onDismiss }: { item: WatchItem; onDismiss: () => void }): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: (input) => validateWith(episodeType, input),
    initialValues: item.lastEpisode ?? getNextEpisode(null),
    onSubmit: (episode) => transact(setLastEpisode(item, episode)),
  });
  return (
    <FormSheet title="Last episode watched" form={form} onDismiss={onDismiss}>
      <NumberField form={form} name="season" label="Season" isInteger autoFocus selectTextOnFocus />
      <NumberField form={form} name="episode" label="Episode" isInteger selectTextOnFocus />
    </FormSheet>
  );
}

export function EpisodeField({ item }: { item: WatchItem }): ReactNode {
  const { transact } = useMutations();
  const { logEpisode } = useItemActions(item);
  const [isEditing, setIsEditing] = useState(false);
  const { lastEpisode } = item;
  return (
    <VStack gap="sm">
      <PickerButton
        label="Last episode watched"
        icon="pencil-outline"
        valueText={lastEpisode && `Season ${lastEpisode.season}, episode ${lastEpisode.episode}`}
        onPress={() => setIsEditing(true)}
        onClear={() => transact(setLastEpisode(item, null))}
      />
      <HStack wrap gap="sm">
        <Chip label="Next episode" icon="plus" onPress={() => logEpisode(getNextEpisode(lastEpisode))} />
        {lastEpisode && (
          <Chip
            label="Next season"
            icon="skip-next"
            onPress={() => logEpisode(getNextSeasonStart(lastEpisode))}
          />
        )}
      </HStack>
      {isEditing && <EpisodeSheet item={item} onDismiss={() => setIsEditing(false)} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radius.md },
  badge: {
    minHeight: 30,
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
});
