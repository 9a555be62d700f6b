import { createSchema } from '@all-one/sync';
import { calendarEntities } from './calendar/entities.ts';
import { lastUsedEntity } from './common/last-used.ts';
import { fitnessEntities } from './fitness/entities.ts';
import { importEntities } from './imports/index.ts';
import { mealEntities } from './meals/entities.ts';
import { modulePreferenceEntity } from './modules/index.ts';
import { moneyEntities } from './money/entities.ts';
import { muteEntity } from './notifications/mute.ts';
import { planEntities } from './plan/entities.ts';
import { reminderLeadEntity } from './reminders/entities.ts';
import { settingsEntity } from './settings/index.ts';
import { shoppingEntities } from './shopping/entities.ts';
import { friendshipEntity } from './social/index.ts';
import { watchEntities } from './watch/entities.ts';

/** Every entity that the devices and the server store. */
export const schema = createSchema([
  lastUsedEntity,
  settingsEntity,
  modulePreferenceEntity,
  friendshipEntity,
  muteEntity,
  ...importEntities,
  reminderLeadEntity,
  ...moneyEntities,
  ...fitnessEntities,
  ...planEntities,
  ...calendarEntities,
  ...mealEntities,
  ...shoppingEntities,
  ...watchEntities,
]);
