export * from './credentials.ts';
export * from './registration.ts';
export * from './server-config.ts';
export * from './signed-in-device.ts';
