import { RuleError } from '../errors';
import type { RecordChange } from '../records/entities';
import type { Member } from '../records/team';
import type { RecordSet } from '../recordSet';
import { canSignAssessments } from '../rules/permissions';
import { deleteAppointment, saveAppointment } from './appointmentHandlers';
import {
  acknowledgeBriefing,
  reviseAssessment,
  startAssessment,
  updateAssessment,
} from './assessmentHandlers';
import { deleteClient, saveClient } from './clientHandlers';
import {
  addGearInspection,
  addGearService,
  deleteGearItem,
  importGearItem,
  retireGearItem,
  saveGearItem,
} from './gearHandlers';
import { deleteHazard, moveHazardReport, reportHazard, saveHazard } from './hazardHandlers';
import { deleteInvoice, saveInvoice } from './invoiceHandlers';
import { deleteJob, saveJob, setJobStatus, setTreeProtection } from './jobHandlers';
import type { Mutation, MutationContext, MutationType, Payloads } from './mutation';
import { signAssessment } from './signAssessment';
import { deleteSitePhoto, saveSitePhoto } from './sitePhotoHandlers';
import { deleteTask, saveTask, setTaskDone } from './taskHandlers';
import { saveMemberProfile, saveTeam, setMemberPermissions } from './teamHandlers';

/** Who may send a mutation type. A handler may restrict `anyone` further, to own records. */
type Permission = 'owner' | 'signer' | 'anyone';

interface MutationDefinition<Payload> {
  permission: Permission;
  handler: (records: RecordSet, payload: Payload, context: MutationContext) => RecordChange[];
}

const DEFINITIONS: { [T in MutationType]: MutationDefinition<Payloads[T]> } = {
  saveTeam: { permission: 'owner', handler: saveTeam },
  saveMemberProfile: { permission: 'anyone', handler: saveMemberProfile },
  setMemberPermissions: { permission: 'owner', handler: setMemberPermissions },
  saveClient: { permission: 'owner', handler: saveClient },
  deleteClient: { permission: 'owner', handler: deleteClient },
  saveJob: { permission: 'owner', handler: saveJob },
  setJobStatus: { permission: 'anyone', handler: setJobStatus },
  setTreeProtection: { permission: 'owner', handler: setTreeProtection },
  deleteJob: { permission: 'owner', handler: deleteJob },
  saveAppointment: { permission: 'owner', handler: saveAppointment },
  deleteAppointment: { permission: 'owner', handler: deleteAppointment },
  saveTask: { permission: 'owner', handler: saveTask },
  setTaskDone: { permission: 'anyone', handler: setTaskDone },
  deleteTask: { permission: 'owner', handler: deleteTask },
  saveSitePhoto: { permission: 'anyone', handler: saveSitePhoto },
  deleteSitePhoto: { permission: 'anyone', handler: deleteSitePhoto },
  startAssessment: { permission: 'anyone', handler: startAssessment },
  updateAssessment: { permission: 'anyone', handler: updateAssessment },
  signAssessment: { permission: 'signer', handler: signAssessment },
  reviseAssessment: { permission: 'signer', handler: reviseAssessment },
  acknowledgeBriefing: { permission: 'anyone', handler: acknowledgeBriefing },
  saveHazard: { permission: 'anyone', handler: saveHazard },
  deleteHazard: { permission: 'anyone', handler: deleteHazard },
  reportHazard: { permission: 'anyone', handler: reportHazard },
  moveHazardReport: { permission: 'anyone', handler: moveHazardReport },
  saveGearItem: { permission: 'owner', handler: saveGearItem },
  importGearItem: { permission: 'owner', handler: importGearItem },
  retireGearItem: { permission: 'owner', handler: retireGearItem },
  deleteGearItem: { permission: 'owner', handler: deleteGearItem },
  addGearInspection: { permission: 'anyone', handler: addGearInspection },
  addGearService: { permission: 'anyone', handler: addGearService },
  saveInvoice: { permission: 'owner', handler: saveInvoice },
  deleteInvoice: { permission: 'owner', handler: deleteInvoice },
};

function hasPermission(member: Member, permission: Permission): boolean {
  switch (permission) {
    case 'owner':
      return member.role === 'owner';
    case 'signer':
      return canSignAssessments(member);
    case 'anyone':
      return true;
  }
}

/**
 * Returns the records that `mutation` changes, or throws a `RuleError`. It modifies nothing.
 * The phone calls it before queuing a mutation, and the server before storing one.
 */
export function runMutation<T extends MutationType>(
  records: RecordSet,
  mutation: Mutation<T>,
  context: MutationContext,
): RecordChange[] {
  const { permission, handler } = DEFINITIONS[mutation.type];
  if (!hasPermission(context.actor, permission)) {
    throw new RuleError('forbidden', `${mutation.type} requires the ${permission} permission`);
  }
  return handler(records, mutation.payload, context);
}
