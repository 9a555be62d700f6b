import { type, type Type } from 'arktype';
import { profileType } from '../social/index.ts';

export const INVITE_LIFETIME_DAYS = 7;
export const MAX_OPEN_INVITES = 20;

/** 128 random bits in hexadecimal, which no messenger cuts short as trailing punctuation. */
export const inviteTokenType: Type<string> = type(/^[0-9a-f]{32}$/);

/** `spaceId` is that of the item which the invite also shares. Times are epoch milliseconds. */
export const openInviteType = type({
  id: 'string',
  spaceId: 'string | null',
  createdAt: 'number',
  expiresAt: 'number',
});
export type OpenInvite = typeof openInviteType.infer;

/** `item` is null if there is none, or if it has been deleted. */
export const invitePreviewType = type({
  inviter: profileType,
  item: type({ spaceId: 'string', name: 'string' }).or('null'),
});
export type InvitePreview = typeof invitePreviewType.infer;

/** The token is the fragment, which browsers do not send, so no server or proxy can log it. */
export function buildInviteUrl(webAppUrl: string, token: string): string {
  return `${webAppUrl}/friends/invite#${token}`;
}
