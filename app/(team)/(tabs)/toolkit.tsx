export { ToolkitScreen as default } from '../../../src/features/toolkit';
