export { SignedInLayout as default } from '../../src/bootstrap/SignedInLayout';
