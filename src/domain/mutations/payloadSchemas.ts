import * as v from 'valibot';

import {
  defaultToNull,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalShortTextSchema,
  textIdSchema,
} from '../fieldSchemas';
import { MAX_LIST_LENGTH } from '../limits';
import {
  assessmentFields,
  briefingAcknowledgementFields,
  hazardContentFields,
  hazardFields,
} from '../records/assessment';
import { clientFields } from '../records/client';
import { gearInspectionFields, gearItemFields, gearServiceFields } from '../records/gear';
import { invoiceFields } from '../records/invoice';
import {
  appointmentFields,
  jobFields,
  jobStatusSchema,
  sitePhotoFields,
  taskFields,
  treeProtectionSchema,
} from '../records/job';
import { teamFields } from '../records/team';

/** An omitted field gets no default here, so that the handler can keep its stored value. */
function allowOmission<Fields extends v.ObjectEntries>(
  fields: Fields,
): v.SchemaWithPartial<v.ObjectSchema<Fields, undefined>, undefined>['entries'] {
  return v.partial(v.object(fields)).entries;
}

/** Rejects a repeated id, with which a later item would overwrite an earlier one. */
function createRecordListSchema<Item extends { id: string }>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown[], Item[]> {
  return v.pipe(
    v.array(itemSchema),
    v.maxLength(MAX_LIST_LENGTH),
    v.check(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      'must not repeat an id',
    ),
  );
}

// Signing and revising derive longer ids from a hazard's id, which must still fit `textIdSchema`.
const hazardIdSchema = v.pipe(
  textIdSchema,
  v.regex(/(^|\.)[^.]{1,200}$/, 'must have 1 to 200 characters after its assessment prefix'),
);

const idPayloadSchema = v.object({ id: idSchema });
const textIdPayloadSchema = v.object({ id: textIdSchema });

export const payloadSchemaByType = {
  saveTeam: v.object(allowOmission(teamFields)),
  saveMemberProfile: v.object({ displayName: nameSchema }),
  setMemberPermissions: v.object({ id: idSchema, canSignAssessments: v.boolean() }),

  saveClient: v.object({ id: idSchema, ...allowOmission(clientFields) }),
  deleteClient: idPayloadSchema,

  saveJob: v.object({ id: idSchema, ...allowOmission(jobFields) }),
  setJobStatus: v.object({ id: idSchema, status: jobStatusSchema }),
  setTreeProtection: v.object({ id: idSchema, treeProtection: v.nullable(treeProtectionSchema) }),
  deleteJob: idPayloadSchema,

  saveAppointment: v.object({ id: idSchema, ...allowOmission(appointmentFields) }),
  deleteAppointment: idPayloadSchema,

  saveTask: v.object({ id: idSchema, ...allowOmission(taskFields) }),
  setTaskDone: v.object({ id: idSchema, done: v.boolean(), doneAt: v.nullish(instantSchema) }),
  deleteTask: idPayloadSchema,

  saveSitePhoto: v.object({ id: idSchema, ...allowOmission(sitePhotoFields) }),
  deleteSitePhoto: idPayloadSchema,

  startAssessment: v.object({ jobId: idSchema }),
  updateAssessment: v.object({ id: textIdSchema, ...allowOmission(assessmentFields) }),
  signAssessment: v.object({
    id: textIdSchema,
    signedAt: instantSchema,
    ...allowOmission(assessmentFields),
    hazards: createRecordListSchema(v.object({ id: hazardIdSchema, ...hazardFields })),
  }),
  reviseAssessment: textIdPayloadSchema,
  acknowledgeBriefing: v.object({ id: idSchema, ...briefingAcknowledgementFields }),

  saveHazard: v.object({ id: hazardIdSchema, ...allowOmission(hazardFields) }),
  deleteHazard: textIdPayloadSchema,
  reportHazard: v.object({
    id: idSchema,
    jobId: idSchema,
    ...hazardContentFields,
    reportedAt: v.optional(instantSchema),
  }),
  moveHazardReport: v.object({ id: textIdSchema, assessmentId: textIdSchema }),

  saveGearItem: v.object({ id: idSchema, ...allowOmission(gearItemFields) }),
  importGearItem: v.object({
    id: idSchema,
    ...allowOmission(gearItemFields),
    isRetired: v.boolean(),
    inspections: createRecordListSchema(
      v.object({
        id: idSchema,
        /** Defaults to `imported`. A `pre_use` failure quarantines without moving the due date. */
        kind: v.optional(v.picklist(['imported', 'pre_use'])),
        ...gearInspectionFields,
        inspectorName: optionalShortTextSchema,
      }),
    ),
  }),
  retireGearItem: idPayloadSchema,
  deleteGearItem: idPayloadSchema,
  addGearInspection: v.object({
    id: idSchema,
    gearId: idSchema,
    kind: v.optional(v.picklist(['periodic', 'pre_use'])),
    ...gearInspectionFields,
    inspectorId: defaultToNull(idSchema),
    /** Names an outside examiner. Ignored when `inspectorId` is set. */
    inspectorName: v.nullish(nameSchema),
    resolvedFailureIds: v.optional(idListSchema, []),
  }),
  addGearService: v.object({ id: idSchema, ...gearServiceFields }),

  saveInvoice: v.object({
    id: idSchema,
    ...allowOmission(invoiceFields),
    /** True replaces `clientName` and `clientAddress` with the client's current values. */
    isClientRefreshRequested: v.optional(v.boolean()),
  }),
  deleteInvoice: idPayloadSchema,
};
