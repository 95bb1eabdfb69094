export { TabsLayout as default } from '../../../src/bootstrap/TabsLayout';
