import { type } from 'arktype';
import { defineEntity, type Row } from './entity.ts';

/**
 * One user's access to a shared space, with their public profile. Its id is the user's id and its
 * parent is the space's root. The owner has one too once the space has been shared.
 */
export const memberEntity = defineEntity({
  name: 'member',
  serverManaged: true,
  fields: () => type({ displayName: 'string <= 200', handle: 'string <= 200', addedAt: 'number.safe' }),
});

export type Member = Row<typeof memberEntity>;
