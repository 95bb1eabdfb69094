import { randomUUID } from 'node:crypto';

import { parseRecord } from '../../src/domain/mutations/recordEdits';
import { createEmptyRecordSet } from '../../src/domain/recordSet';
import { getAssessmentId } from '../../src/domain/rules/assessmentRevisions';
import { calculateInvoiceTotals } from '../../src/domain/rules/invoiceTotals';

// Each builder returns a valid record. Unless overridden, children refer to these parents.
export const TEAM_ID = '00000000-0000-4000-8000-000000000001';
export const OWNER_ID = '00000000-0000-4000-8000-000000000002';
export const CLIENT_ID = '00000000-0000-4000-8000-000000000003';
export const JOB_ID = '00000000-0000-4000-8000-000000000004';
export const GEAR_ID = '00000000-0000-4000-8000-000000000005';
export const ASSESSMENT_ID = getAssessmentId(JOB_ID, 1);
export const CREATION_TIME = '2027-01-01T09:00:00.000Z';

export function buildTeam(fields = {}) {
  return parseRecord('team', {
    id: TEAM_ID,
    name: 'Oak Crew',
    currency: 'GBP',
    taxRatePct: 20,
    ownerId: OWNER_ID,
    createdAt: CREATION_TIME,
    ...fields,
  });
}

export function buildMember(fields = {}) {
  return parseRecord('member', {
    id: randomUUID(),
    teamId: TEAM_ID,
    userId: randomUUID(),
    displayName: 'Tom Reed',
    role: 'member',
    joinedAt: CREATION_TIME,
    ...fields,
  });
}

export function buildOwner(fields = {}) {
  return buildMember({ id: OWNER_ID, displayName: 'Sam Birch', role: 'owner', ...fields });
}

export function buildClient(fields = {}) {
  return parseRecord('client', {
    id: CLIENT_ID,
    teamId: TEAM_ID,
    name: 'Mill House',
    ...fields,
  });
}

export function buildJob(fields = {}) {
  return parseRecord('job', {
    id: JOB_ID,
    teamId: TEAM_ID,
    clientId: CLIENT_ID,
    title: 'Crown reduction',
    siteAddress: '14 Mill Lane, Ludlow',
    createdBy: OWNER_ID,
    updatedAt: CREATION_TIME,
    ...fields,
  });
}

export function buildAppointment(fields = {}) {
  return parseRecord('appointment', {
    id: randomUUID(),
    jobId: JOB_ID,
    type: 'work',
    start: '2027-01-12T08:00:00.000Z',
    end: '2027-01-12T14:00:00.000Z',
    ...fields,
  });
}

export function buildTask(fields = {}) {
  return parseRecord('task', {
    id: randomUUID(),
    jobId: JOB_ID,
    title: 'Cone off the footpath',
    ...fields,
  });
}

export function buildSitePhoto(fields = {}) {
  return parseRecord('sitePhoto', {
    id: randomUUID(),
    jobId: JOB_ID,
    photoId: randomUUID(),
    takenAt: CREATION_TIME,
    addedBy: OWNER_ID,
    ...fields,
  });
}

export function buildAssessment({ jobId = JOB_ID, revision = 1, ...fields } = {}) {
  return parseRecord('assessment', {
    id: getAssessmentId(jobId, revision),
    jobId,
    revision,
    ...fields,
  });
}

export function buildSignedAssessment(fields = {}) {
  return buildAssessment({
    status: 'signed',
    signedBy: OWNER_ID,
    signedByName: 'Sam Birch',
    signedAt: CREATION_TIME,
    ...fields,
  });
}

const HAZARD_CONTENT = {
  jobId: JOB_ID,
  category: 'tree_condition',
  description: 'Deadwood',
  likelihood: 2,
  severity: 3,
};

export function buildHazard(fields = {}) {
  return parseRecord('hazard', {
    id: randomUUID(),
    assessmentId: ASSESSMENT_ID,
    ...HAZARD_CONTENT,
    savedBy: OWNER_ID,
    savedAt: CREATION_TIME,
    ...fields,
  });
}

export function buildHazardReport(fields = {}) {
  return parseRecord('hazardReport', {
    id: randomUUID(),
    ...HAZARD_CONTENT,
    reportedBy: OWNER_ID,
    reportedAt: CREATION_TIME,
    ...fields,
  });
}

export function buildAcknowledgement(fields = {}) {
  return parseRecord('briefingAcknowledgement', {
    id: randomUUID(),
    jobId: JOB_ID,
    assessmentId: ASSESSMENT_ID,
    memberId: OWNER_ID,
    name: 'Sam Birch',
    acknowledgedAt: CREATION_TIME,
    recordedBy: OWNER_ID,
    ...fields,
  });
}

export function buildGearItem(fields = {}) {
  return parseRecord('gearItem', {
    id: GEAR_ID,
    teamId: TEAM_ID,
    name: 'Climbing line 45 m',
    category: 'rope',
    createdAt: CREATION_TIME,
    ...fields,
  });
}

export function buildInspection(fields = {}) {
  return parseRecord('gearInspection', {
    id: randomUUID(),
    gearId: GEAR_ID,
    kind: 'periodic',
    date: '2027-01-01',
    result: 'pass',
    inspectorId: OWNER_ID,
    inspectorName: 'Sam Birch',
    recordedAt: CREATION_TIME,
    ...fields,
  });
}

export function buildGearService(fields = {}) {
  return parseRecord('gearService', {
    id: randomUUID(),
    gearId: GEAR_ID,
    date: '2027-01-01',
    servicedBy: 'Sam Birch',
    notes: 'Washed and dried',
    ...fields,
  });
}

export function buildInvoice({
  lines = [{ description: 'Reduce crown', qty: 2, unitPrice: 150 }],
  taxRatePct = 20,
  ...fields
} = {}) {
  return parseRecord('invoice', {
    id: randomUUID(),
    teamId: TEAM_ID,
    jobId: JOB_ID,
    clientId: CLIENT_ID,
    clientName: 'Mill House',
    number: 'PF-0001',
    currency: 'GBP',
    issueDate: '2027-01-12',
    lines,
    taxRatePct,
    ...calculateInvoiceTotals(lines, taxRatePct),
    ...fields,
  });
}

/** Returns the default team and owner plus `recordsByEntity`, such as `{ job: [buildJob()] }`. */
export function buildRecordSet(recordsByEntity = {}) {
  const recordSet = createEmptyRecordSet();
  recordSet.team.set(TEAM_ID, buildTeam());
  recordSet.member.set(OWNER_ID, buildOwner());
  for (const [entity, records] of Object.entries(recordsByEntity)) {
    for (const record of records) recordSet[entity].set(record.id, record);
  }
  return recordSet;
}
