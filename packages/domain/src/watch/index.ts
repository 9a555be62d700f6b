export * from './commands.ts';
export * from './entities.ts';
export * from './episodes.ts';
export * from './manual-title.ts';
export * from './queries.ts';
