export * from './accounts';
export * from './app-services';
export * from './clock-hooks';
export * from './data-hooks';
export * from './invites';
export * from './monitoring';
export * from './notifications';
