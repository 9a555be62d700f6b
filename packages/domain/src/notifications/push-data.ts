import { getSpaceRoot, type RecordRef } from '@all-one/sync';
import { type } from 'arktype';

/** Android's notification channels, with the names that its settings show. */
export const CHANNEL_NAMES = {
  reminders: 'Events and deadlines',
  rest: 'Rest timer',
  friends: 'Friend requests and shares',
  changes: 'Changes to shared items',
} as const;
export type ChannelId = keyof typeof CHANNEL_NAMES;

/** `itemId` is a shared item's space id or, for a friend request, its sender's user id. */
export const pushDataType = type({ itemType: 'string', itemId: 'string' });
export type PushData = typeof pushDataType.infer;

export const FRIEND_ITEM_TYPE = 'friend';

export interface SharedItemKind {
  readonly itemType: string;
  /** Shown to the user. */
  readonly noun: string;
  /** Members' devices sync in the background after a change, in order to move their reminders. */
  readonly hasReminders?: true;
  readonly getPath: (root: RecordRef) => string;
}

export function buildRecordPath(pathname: string, { spaceId, id }: RecordRef): string {
  return `${pathname}?spaceId=${encodeURIComponent(spaceId)}&id=${encodeURIComponent(id)}`;
}

const KINDS_BY_ENTITY = new Map<string | undefined, SharedItemKind>([
  ['budget', { itemType: 'budget', noun: 'budget', getPath: (root) => buildRecordPath('/money', root) }],
  ['calendar', { itemType: 'calendar', noun: 'calendar', hasReminders: true, getPath: () => '/calendar' }],
  ['mealPlan', { itemType: 'meal', noun: 'meal plan', getPath: () => '/meals' }],
  [
    'shoppingList',
    {
      itemType: 'shopping',
      noun: 'shopping list',
      getPath: (root) => buildRecordPath('/shopping/list', root),
    },
  ],
  [
    'watchList',
    { itemType: 'watch', noun: 'watch list', getPath: (root) => buildRecordPath('/watch/list', root) },
  ],
]);
const UNKNOWN_KIND: SharedItemKind = { itemType: 'item', noun: 'item', getPath: () => '/' };

export function getSharedItemKind(spaceId: string): SharedItemKind {
  return KINDS_BY_ENTITY.get(getSpaceRoot(spaceId)?.entity) ?? UNKNOWN_KIND;
}

/** Returns the address in the app that a tap on the notification opens. */
export function getPushPath({ itemType, itemId }: PushData): string {
  if (itemType === FRIEND_ITEM_TYPE) return '/friends';
  const root = getSpaceRoot(itemId);
  return root ? getSharedItemKind(itemId).getPath(root) : '/';
}
