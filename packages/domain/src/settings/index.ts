import {
  createRecord,
  defineEntity,
  editRecord,
  type CommandContext,
  type FieldsOf,
  type InputOf,
  type Operation,
} from '@all-one/sync';
import { type } from 'arktype';
import { createIntegerType } from '../common/index.ts';

export const weightUnitType = type("'kg' | 'lb'");
export const distanceUnitType = type("'km' | 'mi'");
export type WeightUnit = typeof weightUnitType.infer;
export type DistanceUnit = typeof distanceUnitType.infer;

const SETTINGS_ID = 'settings';

/** One record per user. The currency is not here: it is that of the user's own budget. */
export const settingsEntity = defineEntity({
  name: 'settings',
  fields: () =>
    type({
      weightUnit: weightUnitType.default('kg'),
      distanceUnit: distanceUnitType.default('km'),
      kcalTarget: createIntegerType(1, 20_000).or('null').default(null),
      proteinTarget: createIntegerType(1, 1000).or('null').default(null),
    }),
});

export type Settings = FieldsOf<typeof settingsEntity>;

export const DEFAULT_SETTINGS = settingsEntity.defaults as Settings;

export function createSettings(context: CommandContext, fields: InputOf<typeof settingsEntity>): Operation {
  return createRecord(context, settingsEntity, fields, { id: SETTINGS_ID });
}

export function updateSettings(context: CommandContext, changes: Partial<Settings>): Operation[] {
  const creation = createSettings(context, {});
  return [creation, editRecord(settingsEntity, creation, changes)];
}
