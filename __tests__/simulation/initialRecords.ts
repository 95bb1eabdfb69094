import { createRandom } from '../helpers/mutationGenerator';
import {
  buildAppointment,
  buildAssessment,
  buildClient,
  buildGearItem,
  buildHazard,
  buildInspection,
  buildJob,
  buildMember,
  buildOwner,
  buildRecordSet,
  buildTask,
} from '../helpers/recordBuilders';

const { generateId } = createRandom(0);

export const MEMBERS = [
  buildOwner({ userId: generateId() }),
  buildMember({ id: generateId(), userId: generateId(), canSignAssessments: true }),
  buildMember({ id: generateId(), userId: generateId() }),
];

export const INITIAL_RECORDS = buildRecordSet({
  member: MEMBERS,
  client: [buildClient()],
  job: [buildJob({ status: 'scheduled', quotedAmount: 860 })],
  appointment: [buildAppointment({ id: generateId() })],
  task: MEMBERS.map(({ id }) => buildTask({ id: generateId(), assigneeId: id })),
  assessment: [buildAssessment()],
  hazard: [buildHazard({ id: generateId() })],
  gearItem: [buildGearItem(), buildGearItem({ id: generateId() })],
  gearInspection: [buildInspection({ id: generateId(), result: 'fail' })],
});
