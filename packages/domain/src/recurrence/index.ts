export * from './describe-rule.ts';
export * from './move-series.ts';
export * from './occurrence-dates.ts';
export * from './rule-options.ts';
export { getRuleEndDate } from './rule-parts.ts';
export * from './rule-type.ts';
export * from './series-bounds.ts';

// By name, so that their arktype types are built on first use. `export *` builds them at once.
export {
  buildCustomRule,
  convertToCustomRepeat,
  getMonthPatternDays,
  listMonthPatterns,
  validateCustomRepeat,
} from './custom-repeat.ts';
export type * from './custom-repeat.ts';
