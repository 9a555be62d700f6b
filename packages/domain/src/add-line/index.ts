export * from './interpret-line.ts';
export * from './line-commands.ts';
