export * from './parse-dated-line.ts';
