import { randomUUID } from 'node:crypto';

import {
  ASSESSMENT_ID,
  buildAcknowledgement,
  buildAppointment,
  buildClient,
  buildGearItem,
  buildGearService,
  buildHazard,
  buildHazardReport,
  buildInspection,
  buildInvoice,
  buildJob,
  buildSitePhoto,
  buildTask,
  CREATION_TIME,
  JOB_ID,
} from '../helpers/recordBuilders';

// A whole record serves as a payload, because the server ignores the fields that a form lacks.

export function buildMutation(type, payload) {
  return { id: randomUUID(), type, payload };
}

export function buildJobMutations(jobFields = {}) {
  return [
    buildMutation('saveClient', buildClient()),
    buildMutation('saveJob', buildJob(jobFields)),
  ];
}

export function buildSignMutation(hazards = [], fields = {}) {
  return buildMutation('signAssessment', {
    id: ASSESSMENT_ID,
    signedAt: CREATION_TIME,
    hazards,
    ...fields,
  });
}

export function buildInspectionMutation(fields = {}) {
  return buildMutation('addGearInspection', buildInspection({ inspectorId: null, ...fields }));
}

/** Returns the mutations with which `owner` creates one record of every entity. */
export function buildAllEntityMutations(owner) {
  return [
    ...buildJobMutations({ quotedAmount: 480.5 }),
    buildMutation('saveAppointment', buildAppointment({ crewMemberIds: [owner.memberId] })),
    buildMutation('saveTask', buildTask()),
    buildMutation('saveSitePhoto', buildSitePhoto()),
    buildMutation('startAssessment', { jobId: JOB_ID }),
    buildSignMutation([buildHazard()], { hazardFreeCategories: ['weather', 'ground'] }),
    buildMutation('reportHazard', buildHazardReport()),
    buildMutation('acknowledgeBriefing', buildAcknowledgement({ memberId: owner.memberId })),
    buildMutation('saveGearItem', buildGearItem()),
    buildInspectionMutation(),
    buildMutation('addGearService', buildGearService()),
    buildMutation('saveInvoice', buildInvoice()),
  ];
}
