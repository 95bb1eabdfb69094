export { DiameterScreen } from './DiameterScreen';
export { LogWeightScreen } from './LogWeightScreen';
export { ToolkitScreen } from './ToolkitScreen';
