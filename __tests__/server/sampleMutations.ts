import { randomUUID } from 'node:crypto';

import { payloadSchemaByType } from '../../src/domain/mutations/payloadSchemas';
import { getAssessmentId } from '../../src/domain/rules/assessmentRevisions';
import * as builders from '../helpers/recordBuilders';
import { buildMutation } from './mutationBuilders';

const DATE = '2027-01-01';
const INSTANT = builders.CREATION_TIME;

function pickPayloadFields(type, fields) {
  const fieldNames = Object.keys(payloadSchemaByType[type].entries);
  return Object.fromEntries(fieldNames.map((name) => [name, fields[name]]));
}

/** Returns `[fields, prerequisiteType?]` by mutation type, with new record ids. */
function buildSamples(memberId) {
  const [id, clientId, jobId, gearId] = Array.from({ length: 4 }, () => randomUUID());
  const assessmentId = getAssessmentId(jobId, 1);
  const assessment = {
    id: assessmentId,
    rescueClimberId: memberId,
    hazardFreeCategories: ['ground'],
  };
  const hazard = pickPayloadFields('saveHazard', builders.buildHazard({ id, assessmentId }));
  const gearItem = { id: gearId, name: 'Climbing line', category: 'rope', issuedToId: memberId };
  const inspection = {
    id,
    kind: 'pre_use',
    date: DATE,
    result: 'pass',
    notes: '',
    inspectorName: 'Ash',
  };
  const treeProtection = {
    type: 'permit',
    consentState: 'granted',
    reference: '0048',
    validFrom: DATE,
    validUntil: DATE,
  };

  return {
    saveTeam: [{}],
    saveMemberProfile: [{ displayName: 'Ash' }],
    setMemberPermissions: [{ id: memberId, canSignAssessments: false }],
    saveClient: [{ id: clientId, name: 'Mill House' }],
    deleteClient: [{ id: clientId }, 'saveClient'],
    saveJob: [{ id: jobId, clientId, title: 'Crown reduction', status: 'scheduled' }, 'saveClient'],
    setJobStatus: [{ id: jobId, status: 'cancelled' }, 'saveJob'],
    setTreeProtection: [{ id: jobId, treeProtection }, 'saveJob'],
    deleteJob: [{ id: jobId }, 'saveJob'],
    saveAppointment: [
      builders.buildAppointment({ id, jobId, crewMemberIds: [memberId] }),
      'saveJob',
    ],
    deleteAppointment: [{ id }, 'saveAppointment'],
    saveTask: [{ id, jobId, title: 'Chip brash', assigneeId: memberId }, 'saveJob'],
    setTaskDone: [{ id, done: true }, 'saveTask'],
    deleteTask: [{ id }, 'saveTask'],
    saveSitePhoto: [{ id, jobId, photoId: id }, 'saveJob'],
    deleteSitePhoto: [{ id }, 'saveSitePhoto'],
    startAssessment: [{ jobId }, 'saveJob'],
    updateAssessment: [assessment, 'startAssessment'],
    signAssessment: [{ ...assessment, signedAt: INSTANT, hazards: [hazard] }, 'saveHazard'],
    reviseAssessment: [assessment, 'signAssessment'],
    acknowledgeBriefing: [
      { id, assessmentId, name: 'Ash', signaturePath: 'M1 1L9 9', acknowledgedAt: INSTANT },
      'signAssessment',
    ],
    saveHazard: [hazard, 'startAssessment'],
    deleteHazard: [{ id }, 'saveHazard'],
    reportHazard: [{ ...hazard, jobId }, 'startAssessment'],
    moveHazardReport: [{ id, assessmentId }, 'reportHazard'],
    saveGearItem: [gearItem],
    importGearItem: [{ ...gearItem, isRetired: false, inspections: [inspection] }],
    retireGearItem: [gearItem, 'saveGearItem'],
    deleteGearItem: [gearItem, 'saveGearItem'],
    addGearInspection: [
      { ...inspection, gearId, resolvedFailureIds: [randomUUID()] },
      'saveGearItem',
    ],
    addGearService: [builders.buildGearService({ gearId }), 'saveGearItem'],
    saveInvoice: [builders.buildInvoice({ id, jobId, clientId }), 'saveJob'],
    deleteInvoice: [{ id }, 'saveInvoice'],
  };
}

/**
 * Returns a valid mutation of `type` on new records, and the mutations that the owner must push
 * first. The payload has a key for every field of its schema. Assignments go to `memberId`.
 */
export function buildSampleMutation(type, memberId, samples = buildSamples(memberId)) {
  const [fields, prerequisiteType] = samples[type];
  const mutation = buildMutation(type, pickPayloadFields(type, fields));
  if (prerequisiteType === undefined) return { mutation, prerequisites: [] };

  const previous = buildSampleMutation(prerequisiteType, memberId, samples);
  return { mutation, prerequisites: [...previous.prerequisites, previous.mutation] };
}
