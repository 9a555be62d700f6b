export * from './amount.ts';
export * from './commands.ts';
export * from './currency.ts';
export * from './entities.ts';
export * from './limit-usage.ts';
export * from './month-summary.ts';
export * from './queries.ts';
export * from './relabel.ts';
