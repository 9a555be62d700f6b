export * from './mute.ts';
export * from './push-data.ts';
