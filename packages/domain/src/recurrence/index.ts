export * from './custom-repeat.ts';
export * from './describe-rule.ts';
export * from './move-series.ts';
export * from './occurrence-dates.ts';
export * from './rule-options.ts';
export { getRuleEndDate } from './rule-parts.ts';
export * from './rule-type.ts';
export * from './series-bounds.ts';
