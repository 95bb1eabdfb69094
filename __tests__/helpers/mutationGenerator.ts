import { addDaysToDate } from '../../src/domain/dates';
import { parseMutation } from '../../src/domain/mutations/mutation';
import { HAZARD_CATEGORIES } from '../../src/domain/records/assessment';
import { GEAR_CATEGORIES, INSPECTION_RESULTS } from '../../src/domain/records/gear';
import { APPOINTMENT_TYPES, JOB_STATUSES } from '../../src/domain/records/job';
import { listWhere } from '../../src/domain/recordSet';
import { listUnresolvedFailures } from '../../src/domain/rules/gearStatus';
import { INITIAL_JOB_STATUSES, listStatusTransitions } from '../../src/domain/rules/jobStatus';

export { createRandom } from '../../benchmarks/data/random';

const STALE_ID_PROBABILITY = 0.08;

function createPayloadFactories(records, actor, random) {
  const { generateId, pickBoolean, pickInteger, pickItem } = random;
  const generateText = (prefix) => `${prefix} ${pickInteger(1, 999)}`;
  const generateDate = () => addDaysToDate('2027-01-01', pickInteger(0, 20));
  const generateInstant = () => `${generateDate()}T08:00:00.000Z`;

  /** Usually returns the id of a row that satisfies `predicate`; otherwise any, deleted or new. */
  function pickId(entity, predicate = (_row) => true) {
    const rows = [...records[entity].values()].filter(predicate);
    if (rows.length > 0 && !pickBoolean(STALE_ID_PROBABILITY)) return pickItem(rows).id;
    const deletedIds = [...records.tombstone.keys()]
      .filter((key) => key.startsWith(`${entity}:`))
      .map((key) => key.slice(entity.length + 1));
    return pickItem([generateId(), ...records[entity].keys(), ...deletedIds]);
  }

  const pickAssessmentId = (status) => pickId('assessment', (row) => row.status === status);
  const omitSomeFields = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(() => pickBoolean(0.5)));

  /** Returns a creation, a whole-form edit or an edit that omits some fields. */
  function generateSave(entity, fields, parentField = null) {
    if (records[entity].size === 0 || pickBoolean(0.5)) return { id: generateId(), ...fields };
    const id = pickId(
      entity,
      (row) => parentField === null || row[parentField] === fields[parentField],
    );
    return { id, ...(pickBoolean(0.5) ? fields : omitSomeFields(fields)) };
  }

  const generateJobChild = (entity, fields) =>
    generateSave(entity, { jobId: pickId('job'), ...fields }, 'jobId');
  const generateHazardContent = () => ({
    category: pickItem(HAZARD_CATEGORIES),
    description: generateText('Hazard'),
    likelihood: pickInteger(1, 5),
    severity: pickInteger(1, 5),
    controls: pickBoolean(0.85) ? generateText('Control') : '',
  });
  const generateGearFields = () => ({
    name: generateText('Gear'),
    category: pickItem(GEAR_CATEGORIES),
    issuedToId: pickItem([null, pickId('member')]),
  });
  const generateInspection = () => ({
    id: generateId(),
    date: generateDate(),
    result: pickItem(INSPECTION_RESULTS),
  });

  return {
    saveTeam: () =>
      omitSomeFields({ name: generateText('Team'), currency: pickItem(['GBP', 'EUR']) }),
    saveMemberProfile: () => ({ displayName: generateText('Member') }),
    setMemberPermissions: () => ({ id: pickId('member'), canSignAssessments: pickBoolean(0.5) }),
    saveClient: () =>
      generateSave('client', { name: generateText('Client'), address: generateText('Lane') }),
    deleteClient: () => ({ id: pickId('client') }),
    saveJob: () =>
      generateSave('job', {
        clientId: pickId('client'),
        title: generateText('Job'),
        quotedAmount: pickInteger(0, 900),
        status: pickItem([...INITIAL_JOB_STATUSES, 'scheduled']),
      }),
    setJobStatus: () => {
      const id = pickId('job');
      const status = records.job.get(id)?.status ?? 'enquiry';
      const [nextStatus = status] = listStatusTransitions(status, actor.role);
      return { id, status: pickBoolean(0.8) ? nextStatus : pickItem(JOB_STATUSES) };
    },
    setTreeProtection: () => ({
      id: pickId('job'),
      treeProtection: pickItem([null, { type: 'permit', consentState: 'pending' }]),
    }),
    deleteJob: () => ({ id: pickId('job') }),
    saveAppointment: () => {
      const date = generateDate();
      return generateJobChild('appointment', {
        type: pickItem(APPOINTMENT_TYPES),
        start: `${date}T08:00:00.000Z`,
        end: `${date}T14:00:00.000Z`,
        crewMemberIds: [pickId('member')],
      });
    },
    deleteAppointment: () => ({ id: pickId('appointment') }),
    saveTask: () =>
      generateJobChild('task', { title: generateText('Task'), assigneeId: pickId('member') }),
    setTaskDone: () => ({
      id: pickId('task', (task) => task.assigneeId === actor.id),
      done: pickBoolean(0.7),
      doneAt: generateInstant(),
    }),
    deleteTask: () => ({ id: pickId('task') }),
    saveSitePhoto: () =>
      generateJobChild('sitePhoto', { photoId: generateId(), takenAt: generateInstant() }),
    deleteSitePhoto: () => ({ id: pickId('sitePhoto') }),
    startAssessment: () => ({ jobId: pickId('job') }),
    updateAssessment: () => ({
      id: pickAssessmentId('draft'),
      ...pickItem([
        { hospital: generateText('Hospital') },
        { rescueClimberId: pickId('member') },
        { hazardFreeCategories: HAZARD_CATEGORIES.filter(() => pickBoolean(0.5)) },
      ]),
    }),
    signAssessment: () => {
      const id = pickAssessmentId('draft');
      const hazards = listWhere(records.hazard, 'assessmentId', id);
      return { ...records.assessment.get(id), id, signedAt: generateInstant(), hazards };
    },
    reviseAssessment: () => ({ id: pickAssessmentId('signed') }),
    acknowledgeBriefing: () => ({
      id: generateId(),
      assessmentId: pickAssessmentId('signed'),
      name: generateText('Person'),
      acknowledgedAt: generateInstant(),
      ...pickItem([{ memberId: actor.id }, { signaturePath: 'M1 1L9 9' }]),
    }),
    saveHazard: () =>
      generateSave(
        'hazard',
        { assessmentId: pickAssessmentId('draft'), ...generateHazardContent() },
        'assessmentId',
      ),
    deleteHazard: () => ({ id: pickId('hazard') }),
    reportHazard: () => ({ id: generateId(), jobId: pickId('job'), ...generateHazardContent() }),
    moveHazardReport: () => {
      const assessmentId = pickAssessmentId('draft');
      const jobId = records.assessment.get(assessmentId)?.jobId;
      return { id: pickId('hazardReport', (report) => report.jobId === jobId), assessmentId };
    },
    saveGearItem: () => generateSave('gearItem', generateGearFields()),
    importGearItem: () => ({
      id: generateId(),
      ...generateGearFields(),
      isRetired: pickBoolean(0.2),
      inspections: Array.from({ length: pickInteger(0, 2) }, generateInspection),
    }),
    retireGearItem: () => ({ id: pickId('gearItem') }),
    deleteGearItem: () => ({ id: pickId('gearItem') }),
    addGearInspection: () => {
      const gearId = pickId('gearItem');
      const failures = listUnresolvedFailures(listWhere(records.gearInspection, 'gearId', gearId));
      return {
        ...generateInspection(),
        gearId,
        kind: pickBoolean(0.8) ? 'periodic' : 'pre_use',
        inspectorId: actor.id,
        resolvedFailureIds: failures.map((failure) => failure.id),
      };
    },
    addGearService: () => ({
      id: generateId(),
      gearId: pickId('gearItem'),
      date: generateDate(),
      servicedBy: actor.displayName,
      notes: generateText('Service'),
    }),
    saveInvoice: () =>
      generateSave('invoice', {
        jobId: pickBoolean(0.8) ? pickId('job') : null,
        clientId: pickId('client'),
        issueDate: generateDate(),
        lines: [{ description: generateText('Line'), qty: 1.5, unitPrice: pickInteger(0, 500) }],
      }),
    deleteInvoice: () => ({ id: pickId('invoice') }),
  };
}

// Other types weigh 1. These weights let records accumulate and assessments reach later revisions.
const WEIGHT_BY_TYPE = {
  saveClient: 2,
  saveJob: 3,
  setJobStatus: 3,
  saveAppointment: 2,
  saveTask: 3,
  saveSitePhoto: 2,
  startAssessment: 3,
  signAssessment: 2,
  reviseAssessment: 3,
  saveHazard: 6,
  reportHazard: 2,
  moveHazardReport: 2,
  addGearInspection: 4,
  saveInvoice: 3,
};

/**
 * Returns a schema-valid `{ type, payload }` that `actor` might send from a phone showing
 * `records`. Some break a rule on purpose (a deleted id, a missing permission), so `runMutation`
 * may throw a `RuleError`. `random` comes from `createRandom(seed)`. The type matches `typePattern`.
 */
export function generateMutation(records, actor, random, typePattern = /./) {
  const factories = createPayloadFactories(records, actor, random);
  const weightedTypes = Object.keys(factories)
    .filter((type) => typePattern.test(type))
    .flatMap((type) => Array(WEIGHT_BY_TYPE[type] ?? 1).fill(type));
  const type = random.pickItem(weightedTypes);
  return parseMutation({ type, payload: factories[type]() });
}
