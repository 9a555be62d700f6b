export { AppLayout as default } from '../../shell/app-layout';

// A link or a reload opens its screen on top of the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
