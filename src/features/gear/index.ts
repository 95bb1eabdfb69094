export type { GearEntry } from './gearEntries';
export { GearRow } from './GearRow';
export { useGearNeedingAttention } from './useGearEntries';
