export * from './catalog.ts';
export * from './draw-poster.ts';
