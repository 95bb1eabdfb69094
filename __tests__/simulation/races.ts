import { listWhere } from '../../src/domain/recordSet';
import { listUnresolvedFailures } from '../../src/domain/rules/gearStatus';
import { isHazardAfterSignature, listPayloads, listUndeletions } from './recordProperties';

const matchCommit = (isMatch) => (outcome) => outcome.commits.some(isMatch);
const matchEntry = (isMatch) => (outcome) =>
  outcome.devices.some(({ unsavedEntries }) => unsavedEntries.some(isMatch));
const matchKill = (keyPattern) => (outcome) =>
  outcome.devices.some(({ killMessages }) => killMessages.some((text) => keyPattern.test(text)));

function hasPassWithUnresolvedFailure({ before, mutations }) {
  return listPayloads(mutations, 'addGearInspection')
    .filter(({ result }) => result === 'pass')
    .some(({ gearId, resolvedFailureIds }) => {
      const failures = listUnresolvedFailures(listWhere(before.gearInspection, 'gearId', gearId));
      return failures.some(({ id }) => !resolvedFailureIds.includes(id));
    });
}

/** Each predicate tells whether the outcome of a history shows that race. */
export const PREDICATE_BY_RACE = {
  'a hazard arrives after the signature': matchEntry(isHazardAfterSignature),
  'a signature misses a hazard': matchCommit(({ changes }) =>
    changes.some(
      ({ entity, id, record }) => entity === 'hazardReport' && record && /-r\d+$/.test(id),
    ),
  ),
  'a signature carries a deleted hazard': matchCommit(
    (commit) => listUndeletions(commit).length > 0,
  ),
  'two devices sign one draft': matchEntry(
    ({ reasonCode, content }) =>
      reasonCode === 'assessment_signed' && content.mutation.type === 'signAssessment',
  ),
  'a pass arrives after a fail that it did not see': matchCommit(hasPassWithUnresolvedFailure),
  'an edit arrives after the deletion': matchEntry(
    ({ reasonCode }) => reasonCode === 'record_deleted',
  ),
  'an invoice is numbered after another was deleted': matchCommit(
    ({ before, after }) =>
      [...before.tombstone.keys()].some((key) => key.startsWith('invoice:')) &&
      [...after.invoice.keys()].some((id) => !before.invoice.has(id)),
  ),
  'the app is killed while writing the queue': matchKill(/\/queue\//),
  'the app is killed while writing records': matchKill(/\/records\//),
  'the app is killed before writing the cursor': matchKill(/\/manifest/),
  'the app is killed while writing "Not saved"': matchKill(/\/unsaved\//),
  'the app is killed while writing the session': matchKill(/"(session|token)"/),
};
