export { RouteStack as default } from '../../src/bootstrap/RouteStack';

export const unstable_settings = { anchor: 'sign-in' };
