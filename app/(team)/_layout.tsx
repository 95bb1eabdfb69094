export { TeamLayout as default } from '../../src/bootstrap/TeamLayout';

// A screen that is opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
