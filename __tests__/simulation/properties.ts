import {
  listAlteredSignatures,
  listChangedSignedAssessments,
  listLostFailures,
  listLostHazards,
  listMisnumberedInvoices,
  listUnreportedHazards,
  listUnsignedUndeletions,
} from './recordProperties';
import {
  listAppliedUnsavedEntries,
  listDivergedTables,
  listInconsistentStoredTables,
  listLostMutations,
  listReappliedMutations,
  listUnsentMutations,
} from './syncProperties';

/** Each check takes the outcome of `runHistory` and returns the violations of its property. */
export const CHECK_BY_PROPERTY = {
  'every queue drains': listUnsentMutations,
  'every device matches the server': listDivergedTables,
  'a restart loads only a state that the server had': listInconsistentStoredTables,
  'every saved mutation is applied or is in "Not saved"': listLostMutations,
  'no mutation is applied twice': listReappliedMutations,
  'no applied mutation is in "Not saved"': listAppliedUnsavedEntries,
  'a signature holds the hazards that the signer saw': listAlteredSignatures,
  'signed content never changes': listChangedSignedAssessments,
  'no hazard is lost': listLostHazards,
  'a hazard that arrives after the signature becomes a report': listUnreportedHazards,
  'no failed inspection is lost': listLostFailures,
  'invoice numbers are unique and consecutive': listMisnumberedInvoices,
  'deleted records stay deleted, except a hazard that a signature carries': listUnsignedUndeletions,
};
