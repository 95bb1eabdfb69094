export { UnknownRouteRedirect as default } from '../src/bootstrap/UnknownRouteRedirect';
