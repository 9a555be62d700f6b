import {
  defineEntity,
  upsertRecord,
  type CommandContext,
  type Entity,
  type Operation,
  type Row,
} from '@all-one/sync';
import { type } from 'arktype';
import { calendarEntities } from '../calendar/entities.ts';
import { fitnessEntities } from '../fitness/entities.ts';
import { mealEntities } from '../meals/entities.ts';
import { moneyEntities } from '../money/entities.ts';
import { planEntities } from '../plan/entities.ts';
import { shoppingEntities } from '../shopping/entities.ts';
import { watchEntities } from '../watch/entities.ts';

/** Every module, in display order. Functions, so that listing the names loads no module. */
export const MODULE_ENTITIES = {
  plan: (): readonly Entity[] => planEntities,
  calendar: (): readonly Entity[] => calendarEntities,
  money: (): readonly Entity[] => moneyEntities,
  fitness: (): readonly Entity[] => fitnessEntities,
  meals: (): readonly Entity[] => mealEntities,
  shopping: (): readonly Entity[] => shoppingEntities,
  watch: (): readonly Entity[] => watchEntities,
};

export type ModuleName = keyof typeof MODULE_ENTITIES;
export const MODULE_NAMES = Object.keys(MODULE_ENTITIES) as readonly ModuleName[];

/** Its id is the module's name. */
export const modulePreferenceEntity = defineEntity({
  name: 'modulePreference',
  fields: () => type({ isHidden: 'boolean = false' }),
});

export function listVisibleModules(preferences: readonly Row<typeof modulePreferenceEntity>[]): ModuleName[] {
  return MODULE_NAMES.filter((name) => !preferences.some(({ id, isHidden }) => id === name && isHidden));
}

/** A hidden module keeps its data. */
export function setModuleHidden(context: CommandContext, name: ModuleName, isHidden: boolean): Operation[] {
  return upsertRecord(context, modulePreferenceEntity, { isHidden }, { id: name });
}
