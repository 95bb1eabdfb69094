import * as v from 'valibot';

import { idSchema } from '../fieldSchemas';
import type { EntityName } from '../records/entities';
import type { RecordSet } from '../recordSet';
import { getJobIdOfAssessment } from '../rules/assessmentRevisions';
import { JOB_CHILD_ENTITIES } from './jobHandlers';
import type { Mutation } from './mutation';

/** Selects the records of `entity` whose `field` equals `value`. */
export interface RecordQuery {
  entity: EntityName;
  field: 'id' | 'jobId' | 'clientId' | 'gearId';
  value: string;
}

function queryById(entity: EntityName, id: string | null | undefined): RecordQuery[] {
  return id ? [{ entity, field: 'id', value: id }] : [];
}

function queryByParent(
  entities: readonly EntityName[],
  field: RecordQuery['field'],
  parentId: string,
): RecordQuery[] {
  return entities.map((entity) => ({ entity, field, value: parentId }));
}

function queryAllRevisions(assessmentId: string): RecordQuery[] {
  const jobId = getJobIdOfAssessment(assessmentId);
  if (!v.is(idSchema, jobId)) return [];
  return [
    ...queryById('assessment', assessmentId),
    ...queryByParent(['assessment', 'hazard', 'hazardReport'], 'jobId', jobId),
  ];
}

/**
 * Returns what the handler of `mutation` reads, apart from the team and its members. The server
 * loads these records, then those of `listParentQueries`, instead of the whole team.
 */
export function listMutationQueries({ type, payload }: Mutation): RecordQuery[] {
  switch (type) {
    case 'saveTeam':
    case 'saveMemberProfile':
    case 'setMemberPermissions':
      return [];
    case 'saveClient':
      return queryById('client', payload.id);
    case 'deleteClient':
      return [
        ...queryById('client', payload.id),
        ...queryByParent(['job', 'invoice'], 'clientId', payload.id),
      ];
    case 'saveJob':
      return [...queryById('job', payload.id), ...queryById('client', payload.clientId)];
    case 'setJobStatus':
      return [
        ...queryById('job', payload.id),
        ...queryByParent(['assessment'], 'jobId', payload.id),
      ];
    case 'setTreeProtection':
      return queryById('job', payload.id);
    case 'deleteJob':
      return [
        ...queryById('job', payload.id),
        ...queryByParent([...JOB_CHILD_ENTITIES, 'invoice'], 'jobId', payload.id),
      ];
    case 'saveAppointment':
      return [...queryById('appointment', payload.id), ...queryById('job', payload.jobId)];
    case 'deleteAppointment':
      return queryById('appointment', payload.id);
    case 'saveTask':
      return [...queryById('task', payload.id), ...queryById('job', payload.jobId)];
    case 'setTaskDone':
    case 'deleteTask':
      return queryById('task', payload.id);
    case 'saveSitePhoto':
      return [
        ...queryById('sitePhoto', payload.id),
        ...queryById('job', payload.jobId),
        ...(payload.jobId ? queryByParent(['sitePhoto'], 'jobId', payload.jobId) : []),
      ];
    case 'deleteSitePhoto':
      return queryById('sitePhoto', payload.id);
    case 'startAssessment':
      return [
        ...queryById('job', payload.jobId),
        ...queryByParent(['assessment'], 'jobId', payload.jobId),
      ];
    case 'updateAssessment':
      return queryById('assessment', payload.id);
    case 'signAssessment':
      return [
        ...queryAllRevisions(payload.id),
        ...payload.hazards.flatMap((hazard) => queryById('hazard', hazard.id)),
      ];
    case 'reviseAssessment':
      return queryAllRevisions(payload.id);
    case 'acknowledgeBriefing':
      return [
        ...queryById('briefingAcknowledgement', payload.id),
        ...queryById('assessment', payload.assessmentId),
      ];
    case 'saveHazard':
      return [...queryById('hazard', payload.id), ...queryById('assessment', payload.assessmentId)];
    case 'deleteHazard':
      return queryById('hazard', payload.id);
    case 'reportHazard':
      return [...queryById('hazardReport', payload.id), ...queryById('job', payload.jobId)];
    case 'moveHazardReport':
      return [...queryById('hazardReport', payload.id), ...queryAllRevisions(payload.assessmentId)];
    case 'saveGearItem':
    case 'retireGearItem':
      return queryById('gearItem', payload.id);
    case 'importGearItem':
      return [
        ...queryById('gearItem', payload.id),
        ...payload.inspections.flatMap(({ id }) => queryById('gearInspection', id)),
      ];
    case 'deleteGearItem':
      return [
        ...queryById('gearItem', payload.id),
        ...queryByParent(['gearInspection', 'gearService'], 'gearId', payload.id),
      ];
    case 'addGearInspection':
      return [
        ...queryById('gearItem', payload.gearId),
        ...queryById('gearInspection', payload.id),
        ...payload.resolvedFailureIds.flatMap((id) => queryById('gearInspection', id)),
      ];
    case 'addGearService':
      return [...queryById('gearService', payload.id), ...queryById('gearItem', payload.gearId)];
    case 'saveInvoice':
      return [
        ...queryById('invoice', payload.id),
        ...queryById('client', payload.clientId),
        ...queryById('job', payload.jobId),
      ];
    case 'deleteInvoice':
      return queryById('invoice', payload.id);
  }
}

/** Returns the stored parents of the edited record, for a handler whose payload can omit them. */
export function listParentQueries({ type, payload }: Mutation, records: RecordSet): RecordQuery[] {
  switch (type) {
    case 'saveJob':
      return queryById('client', records.job.get(payload.id)?.clientId);
    case 'saveAppointment':
      return queryById('job', records.appointment.get(payload.id)?.jobId);
    case 'saveTask':
      return queryById('job', records.task.get(payload.id)?.jobId);
    case 'saveSitePhoto':
      return queryById('job', records.sitePhoto.get(payload.id)?.jobId);
    case 'saveHazard':
    case 'deleteHazard':
      return queryById('assessment', records.hazard.get(payload.id)?.assessmentId);
    case 'saveInvoice': {
      const invoice = records.invoice.get(payload.id);
      return [...queryById('client', invoice?.clientId), ...queryById('job', invoice?.jobId)];
    }
    default:
      return [];
  }
}
