export { TreeProtectionScreen as default } from '../../../src/features/treeProtection';
