import type { Entity } from './entity.ts';
import { buildSpaceId, getSpaceOwnerId, getSpaceRoot, isPrivateSpace } from './ids.ts';
import { memberEntity } from './member.ts';
import { getOperationKind, type Operation } from './protocol.ts';
import { RejectionError } from './rejection.ts';

export interface Actor {
  readonly userId: string;
  /** Whether another user's space has been shared with this one. */
  readonly isMemberOf: (spaceId: string) => boolean;
}

function belongsInSpace(entity: Entity, { spaceId, id }: Operation): boolean {
  if (entity === memberEntity) return getSpaceRoot(spaceId) !== null;
  if (entity.shareable) return spaceId === buildSpaceId(getSpaceOwnerId(spaceId), entity.name, id);
  // A child is confined by its parent, which must exist in the same space.
  return entity.parent !== null || isPrivateSpace(spaceId);
}

function isAllowedForCollaborator(entity: Entity, operation: Operation, userId: string): boolean {
  if (entity === memberEntity) return operation.type === 'delete' && operation.id === userId;
  const kind = getOperationKind(operation);
  if (entity.shareable) return kind === 'edit' || kind === 'link';
  return kind !== 'restore' && kind !== 'erase';
}

/** The only write-access check. Throws a `RejectionError` unless `actor` may perform `operation`. */
export function authorizeOperation(entity: Entity, operation: Operation, actor: Actor): void {
  const isOwner = getSpaceOwnerId(operation.spaceId) === actor.userId;
  if (!isOwner && !actor.isMemberOf(operation.spaceId)) {
    throw new RejectionError('forbidden', `User is not a member of the space of this "${entity.name}"`);
  }
  if (!belongsInSpace(entity, operation)) {
    throw new RejectionError('invalid', `A "${entity.name}" cannot be stored in the given space`);
  }
  if (!isOwner && !isAllowedForCollaborator(entity, operation, actor.userId)) {
    throw new RejectionError('forbidden', `Only the owner may perform this operation on "${entity.name}"`);
  }
}
