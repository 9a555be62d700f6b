import { createSchema } from '@all-one/sync';
import { lastUsedEntity } from './common/last-used.ts';
import { importEntities } from './imports/index.ts';
import { MODULE_ENTITIES, modulePreferenceEntity } from './modules/index.ts';
import { muteEntity } from './notifications/mute.ts';
import { reminderLeadEntity } from './reminders/entities.ts';
import { settingsEntity } from './settings/index.ts';
import { friendshipEntity } from './social/index.ts';

/** Every entity that the devices and the server store. */
export const schema = createSchema(() => [
  lastUsedEntity,
  settingsEntity,
  modulePreferenceEntity,
  friendshipEntity,
  muteEntity,
  ...importEntities,
  reminderLeadEntity,
  ...Object.values(MODULE_ENTITIES).flatMap((listEntities) => listEntities()),
]);
