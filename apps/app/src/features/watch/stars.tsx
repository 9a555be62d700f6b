import { formatCount } from '@all-one/domain/common';
import {
  cycleStars,
  getRatingId,
  MAX_STARS,
  setStars,
  watchRatingEntity,
  type WatchItem,
} from '@all-one/domain/watch';
import type { Member } from '@all-one/sync';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommandContext, useRecord, useSession } from '../../services';
import {
  Avatar,
  FieldGroup,
  HStack,
  Icon,
  playSelectionHaptic,
  radius,
  Text,
  Touchable,
  useMutations,
  useOtherMembers,
  usePalette,
  VStack,
  type IconName,
} from '../../ui';

const STAR_NUMBERS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function useStars(item: WatchItem, userId: string): number | null {
  return (
    useRecord(watchRatingEntity, { spaceId: item.spaceId, id: getRatingId(item, userId) })?.stars ?? null
  );
}

export function useOwnStars(item: WatchItem): number | null {
  return useStars(item, useSession().profile.id);
}

function getStarIcon(starNumber: number, stars: number): IconName {
  if (stars >= starNumber) return 'star';
  return stars > starNumber - 1 ? 'star-half-full' : 'star-outline';
}

export function Stars({ stars, size = 16 }: { stars: number; size?: number }): ReactNode {
  const palette = usePalette();
  return (
    <HStack accessible role="img" aria-label={formatCount(stars, 'star')}>
      {STAR_NUMBERS.map((starNumber) => (
        <Icon key={starNumber} name={getStarIcon(starNumber, stars)} size={size} color={palette.accent} />
      ))}
    </HStack>
  );
}

function MemberStars({ item, member }: { item: WatchItem; member: Member }): ReactNode {
  const stars = useStars(item, member.id);
  if (stars === null) return null;
  return (
    <HStack gap="sm">
      <Avatar profile={member} size={28} />
      <VStack fill>
        <Text numberOfLines={1}>{member.displayName}</Text>
      </VStack>
      <Stars stars={stars} size={20} />
    </HStack>
  );
}

/** The user's own stars, which a tap sets, above those of the list's other members. */
export function StarsField({ item }: { item: WatchItem }): ReactNode {
  const palette = usePalette();
  const context = useCommandContext();
  const { transact } = useMutations();
  const stars = useOwnStars(item);
  const members = useOtherMembers(item.spaceId);

  function pressStar(starNumber: number): void {
    playSelectionHaptic();
    void transact(setStars(context, item, cycleStars(stars, starNumber)));
  }

  return (
    <FieldGroup label="Your stars">
      <HStack role="radiogroup" aria-label="Your stars">
        {STAR_NUMBERS.map((starNumber) => (
          <Touchable
            key={starNumber}
            isRounded
            role="radio"
            aria-label={formatCount(starNumber, 'star')}
            aria-checked={stars === starNumber}
            onPress={() => pressStar(starNumber)}
            style={styles.star}
          >
            <Icon name={getStarIcon(starNumber, stars ?? 0)} size={38} color={palette.accent} />
          </Touchable>
        ))}
      </HStack>
      {stars !== null && (
        <Text aria-live="polite" variant="bodySmall" tone="mutedText">
          {`${formatCount(stars, 'star')}. Tap ${Number.isInteger(stars) ? 'the last one again for a half' : 'the half star to clear'}.`}
        </Text>
      )}
      {members.map((member) => (
        <MemberStars key={member.id} item={item} member={member} />
      ))}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  star: { width: 48, height: 48, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
