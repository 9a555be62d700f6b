export * from './changed-fields.ts';
export * from './dates.ts';
export * from './field-types.ts';
export * from './last-used.ts';
export * from './numbers.ts';
export * from './order.ts';
export * from './row-fields.ts';
export * from './text.ts';
