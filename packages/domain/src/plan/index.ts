export * from './commands.ts';
export * from './completion.ts';
export * from './deadlines.ts';
export * from './entities.ts';
export * from './entries.ts';
export * from './ids.ts';
export * from './queries.ts';
export * from './repeats.ts';

// By name, so that their arktype types are built on first use. `export *` builds them at once.
export {
  addPlanItem,
  buildDeadline,
  convertToItemValues,
  convertToStepValues,
  DEFAULT_ITEM_VALUES,
  editPlanItem,
  editPlanStep,
  itemFormType,
  stepFormType,
} from './forms.ts';
export type * from './forms.ts';
