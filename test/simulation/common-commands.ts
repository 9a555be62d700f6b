import { schema } from '@all-one/domain/schema';
import {
  acceptFriendRequest,
  addMember,
  friendshipEntity,
  removeFriendship,
  removeMember,
  sendFriendRequest,
} from '@all-one/domain/social';
import {
  createRecord,
  deleteRecord,
  editRecord,
  eraseRecord,
  linkRecord,
  memberEntity,
  restoreRecord,
} from '@all-one/sync';
import { buildRecordWithAncestors, buildValidFields, getFieldExamples } from '../support/valid-records.ts';

const isIncoming = ({ status }) => status === 'incoming';
const isAccepted = ({ status }) => status === 'accepted';

export const SOCIAL_COMMANDS = {
  sendFriendRequest: ({ context, random, otherUsers }) =>
    sendFriendRequest(context, random.pickItem(otherUsers)),
  acceptFriendRequest: async ({ pickRow }) =>
    acceptFriendRequest(await pickRow(friendshipEntity, isIncoming)),
  removeFriendship: async ({ pickRow }) => removeFriendship(await pickRow(friendshipEntity)),
  async addMember({ context, pickRow, pickRecent }) {
    const { ref } = pickRecent(
      (entity, { spaceId }) => entity.shareable && spaceId.startsWith(context.userId),
    );
    return addMember(context, ref, await pickRow(friendshipEntity, isAccepted));
  },
  async removeMember({ pickRow }) {
    const member = await pickRow(memberEntity, ({ id, ownerId }) => id !== ownerId);
    return removeMember(member, member.id);
  },
};

/** These work on any entity, so a new one is simulated without a change here. */
export const GENERIC_COMMANDS = {
  createAnyRecord: ({ context, random }) =>
    buildRecordWithAncestors(
      context,
      random.pickItem(schema.entities.filter((entity) => !entity.serverManaged)),
    ),
  createChild({ context, random, pickRecent }) {
    const listChildEntities = (parent) => schema.entities.filter((child) => child.parent === parent);
    const { entity, ref } = pickRecent((parent) => listChildEntities(parent).length > 0);
    const child = random.pickItem(listChildEntities(entity));
    return [createRecord(context, child, buildValidFields(child), { parent: ref })];
  },
  createSameId({ context, random, pickRecent }) {
    const { entity, ref } = pickRecent((_entity, operation) => operation.mode === 'create');
    const parent = ref.parentId ? { spaceId: ref.spaceId, id: ref.parentId } : undefined;
    const automatic = random.getBoolean(25) || undefined;
    return [createRecord(context, entity, buildValidFields(entity), { parent, id: ref.id, automatic })];
  },
  editField({ random, text, pickRecent }) {
    const { entity, ref } = pickRecent();
    const [name, examples] = random.pickItem([...getFieldExamples(entity)]);
    // A value that no other edit has shows which edit won.
    const isTextValid = !entity.validateFields({ ...buildValidFields(entity), [name]: text }).issues;
    return [editRecord(entity, ref, { [name]: isTextValid ? text : random.pickItem(examples) })];
  },
  editSameFields({ random, pickRecent }) {
    const { entity, ref } = pickRecent((_entity, operation) => operation.mode === 'edit');
    const changes = Object.keys(ref.fields).map((name) => [
      name,
      random.pickItem(getFieldExamples(entity).get(name)),
    ]);
    return [editRecord(entity, ref, Object.fromEntries(changes))];
  },
  linkRecord({ random, pickRecent }) {
    const { entity, ref } = pickRecent(({ references }) => Object.keys(references).length > 0);
    return [linkRecord(entity, ref, random.pickItem(Object.keys(entity.references)), pickRecent().ref.id)];
  },
  deleteRecord({ random, pickRecent }) {
    const { entity, ref } = pickRecent();
    return [deleteRecord(entity, ref, { purge: random.getBoolean(10) || undefined })];
  },
  restoreOrErase({ random, pickRecent }) {
    const { entity, ref } = pickRecent((_entity, operation) => operation.type === 'delete');
    return [random.getBoolean(75) ? restoreRecord(entity, ref) : eraseRecord(entity, ref)];
  },
};
