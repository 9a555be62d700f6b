import { defineEntity, upsertRecord, type CommandContext, type Operation, type Row } from '@all-one/sync';
import { type } from 'arktype';

export const MODULE_NAMES = ['plan', 'calendar', 'money', 'fitness', 'meals', 'shopping', 'watch'] as const;
export type ModuleName = (typeof MODULE_NAMES)[number];

/** Its id is the module's name. */
export const modulePreferenceEntity = defineEntity({
  name: 'modulePreference',
  fields: type({ isHidden: 'boolean = false' }),
});

export function listVisibleModules(preferences: readonly Row<typeof modulePreferenceEntity>[]): ModuleName[] {
  return MODULE_NAMES.filter((name) => !preferences.some(({ id, isHidden }) => id === name && isHidden));
}

/** A hidden module keeps its data. */
export function setModuleHidden(context: CommandContext, name: ModuleName, isHidden: boolean): Operation[] {
  return upsertRecord(context, modulePreferenceEntity, { isHidden }, { id: name });
}
