import { getOwnerId, ModelRejection } from './record-model.ts';

const getPairKey = (...userIds) => userIds.sort().join(' ');

/** Who exists, who is whose friend, and who may use which space. */
export class SocialModel {
  userIds = new Set();
  /** `{ spaceId, userId }` of each collaborator. */
  shares = [];
  #friendshipsByPair = new Map();

  hasAccess(userId, spaceId) {
    return (
      getOwnerId(spaceId) === userId ||
      this.shares.some((share) => share.spaceId === spaceId && share.userId === userId)
    );
  }

  endShares(shouldEnd) {
    this.shares = this.shares.filter((share) => !shouldEnd(share));
  }

  applyFriendshipOperation(userId, { type, mode, id: otherId }) {
    const pairKey = getPairKey(userId, otherId);
    const friendship = this.#friendshipsByPair.get(pairKey);
    const isUnansweredByUser = friendship?.addresseeId === userId && friendship.status !== 'accepted';
    if (isUnansweredByUser) {
      friendship.status = type === 'delete' ? 'declined' : 'accepted';
    } else if (type === 'delete') {
      this.#friendshipsByPair.delete(pairKey);
      this.endShares((share) => getPairKey(getOwnerId(share.spaceId), share.userId) === pairKey);
    } else if (!friendship) {
      if (mode !== 'create' || !this.userIds.has(otherId)) throw new ModelRejection('not-found');
      this.#friendshipsByPair.set(pairKey, { requesterId: userId, addresseeId: otherId, status: 'pending' });
    } else if (mode === 'edit' && friendship.status !== 'accepted') {
      throw new ModelRejection('forbidden');
    }
  }

  /** `item` is the space's root record, if it exists. */
  applyMemberOperation(userId, { type, spaceId, id: memberId }, item) {
    const isOwner = getOwnerId(spaceId) === userId;
    const isLeaving = type === 'delete' && memberId === userId && !isOwner;
    const isManaging = isOwner && item && memberId !== userId;
    if (!isLeaving && !isManaging) throw new ModelRejection('forbidden');
    if (type === 'delete')
      return this.endShares((share) => share.spaceId === spaceId && share.userId === memberId);
    if (this.hasAccess(memberId, spaceId)) return;
    if (item.deletion) throw new ModelRejection('not-found');
    if (this.#friendshipsByPair.get(getPairKey(userId, memberId))?.status !== 'accepted')
      throw new ModelRejection('forbidden');
    this.shares.push({ spaceId, userId: memberId });
  }

  deleteUser(userId) {
    this.userIds.delete(userId);
    for (const otherId of this.userIds) this.#friendshipsByPair.delete(getPairKey(userId, otherId));
    this.endShares((share) => share.userId === userId || getOwnerId(share.spaceId) === userId);
  }

  /** Returns "viewer other status" for each side that sees a friendship. A decline is silent. */
  listVisibleFriendships() {
    return [...this.#friendshipsByPair.values()].flatMap(({ requesterId, addresseeId, status }) => {
      const requesterView = `${requesterId} ${addresseeId} ${status === 'accepted' ? status : 'outgoing'}`;
      const addresseeView = `${addresseeId} ${requesterId} ${status === 'accepted' ? status : 'incoming'}`;
      return status === 'declined' ? [requesterView] : [requesterView, addresseeView];
    });
  }
}
