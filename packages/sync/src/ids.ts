import { customAlphabet } from 'nanoid/non-secure';

export const RECORD_ID_PATTERN = /^[\w~:-]{1,200}$/;
export const SPACE_ID_PATTERN = /^[\w-]{1,64}(?:~\w{1,40}~[\w-]{1,64})?$/;

const SPACE_ID_SEPARATOR = '~';

// Ids grant no access, so they need no cryptographic source (Hermes has no `crypto`).
const generateSuffix = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);
let lastTimestamp = 0;

/** Returns an id that sorts after earlier ones, which keeps the replica's pages chronological. */
export function generateId(): string {
  lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
  return lastTimestamp.toString(36).padStart(9, '0') + generateSuffix();
}

/** Returns the id of the space that holds a shareable record and its descendants. */
export function buildSpaceId(ownerId: string, rootEntity: string, rootId: string): string {
  return [ownerId, rootEntity, rootId].join(SPACE_ID_SEPARATOR);
}

/** A private space's id is its owner's user id. */
export function isPrivateSpace(spaceId: string): boolean {
  return !spaceId.includes(SPACE_ID_SEPARATOR);
}

export function getSpaceOwnerId(spaceId: string): string {
  const separatorIndex = spaceId.indexOf(SPACE_ID_SEPARATOR);
  return separatorIndex === -1 ? spaceId : spaceId.slice(0, separatorIndex);
}

/** Returns the key of the shareable record at the root of `spaceId`, or null for a private space. */
export function getSpaceRoot(spaceId: string): { spaceId: string; entity: string; id: string } | null {
  const [, entity, id] = spaceId.split(SPACE_ID_SEPARATOR);
  return entity && id ? { spaceId, entity, id } : null;
}
