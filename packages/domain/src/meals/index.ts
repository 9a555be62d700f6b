export * from './commands.ts';
export * from './entities.ts';
export * from './ingredients.ts';
export * from './queries.ts';
export * from './suggestions.ts';
