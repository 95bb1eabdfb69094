export { ConsentNotice } from './ConsentNotice';
export { TreeProtectionScreen } from './TreeProtectionScreen';
export { TreeProtectionSection } from './TreeProtectionSection';
export { useConsentConfirmation } from './useConsentConfirmation';
