export { GearDetailScreen } from './GearDetailScreen';
export { GearEditScreen } from './GearEditScreen';
export { isDue, type GearEntry } from './gearEntries';
export { groupByCategory, searchGear } from './gearFilters';
export { GearListScreen } from './GearListScreen';
export { GearItemRow, GearSummaryRow } from './GearItemRow';
export { listGearScopes, MEMBER_SCOPE_KEY, REGISTER_SCOPE_KEY, type GearScope } from './gearScopes';
export { InspectionDetailsFields } from './InspectionDetailsFields';
export { InspectionEditScreen } from './InspectionEditScreen';
export {
  createInspectionDetailsSchema,
  MISSING_FINDING_MESSAGE,
  type InspectionDetails,
} from './inspectionFormSchemas';
export { planQuarantineRelease } from './quarantineRelease';
export { ResultButtons } from './ResultButtons';
export { ScopePicker } from './ScopePicker';
export { useBatchDraft } from './useBatchDraft';
export {
  GearEntriesProvider,
  useGearEntries,
  useGearNeedingAttention,
} from './GearEntriesProvider';
