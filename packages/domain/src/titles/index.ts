export * from './catalog.ts';
export * from './draw-poster.ts';
export * from './match-title.ts';
export * from './search-terms.ts';
export * from './title-record.ts';
