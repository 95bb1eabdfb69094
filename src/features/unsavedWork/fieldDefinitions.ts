import type { MutationType, Payloads } from '../../domain/mutations/mutation';
import type { EntityName, RecordByEntity } from '../../domain/records/entities';
import type { InvoiceLine } from '../../domain/records/invoice';
import type { TreeProtection } from '../../domain/records/job';

export type FieldFormat =
  'text' | 'enum' | 'reference' | 'date' | 'instant' | 'decimal' | 'amount' | 'boolean' | 'object';

type FieldDefinition = [label: string, format?: FieldFormat];
type UnionKeys<Union> = Union extends unknown ? keyof Union : never;
type FieldName = UnionKeys<
  Payloads[MutationType] | RecordByEntity[EntityName] | InvoiceLine | TreeProtection
>;

/** Internal values that the user never entered. `photoId` is shown as the photo itself. */
type HiddenFieldName =
  | 'id'
  | 'teamId'
  | 'userId'
  | 'photoId'
  | 'inviteCode'
  | 'resolvedFailureIds'
  | 'createdAt'
  | 'updatedAt'
  | 'savedAt'
  | 'recordedAt';

/** In display order. A new payload or record field does not compile until it is listed here. */
export const FIELD_DEFINITIONS: Record<Exclude<FieldName, HiddenFieldName>, FieldDefinition> = {
  name: ['Name'],
  displayName: ['Name'],
  title: ['Title'],
  number: ['Number'],
  jobId: ['Job', 'reference'],
  assessmentId: ['Job', 'reference'],
  clientId: ['Client', 'reference'],
  clientName: ['Client'],
  gearId: ['Gear', 'reference'],
  description: ['Description'],
  caption: ['Caption'],
  category: ['Category', 'enum'],
  type: ['Type', 'enum'],
  kind: ['Type', 'enum'],
  status: ['Status', 'enum'],
  revision: ['Revision'],
  address: ['Address'],
  clientAddress: ['Address'],
  isClientRefreshRequested: ['Use the client’s current details', 'boolean'],
  phone: ['Phone'],
  email: ['Email'],
  taxNumber: ['Tax number'],
  paymentDetails: ['Payment details'],
  emergencyNumber: ['Emergency number'],
  ownerId: ['Owner', 'reference'],
  role: ['Role', 'enum'],
  canSignAssessments: ['Crew leader', 'boolean'],
  joinedAt: ['Joined', 'instant'],
  removedAt: ['Left', 'instant'],
  siteAddress: ['Site address'],
  siteLat: ['Latitude'],
  siteLng: ['Longitude'],
  quotedAmount: ['Quoted amount', 'amount'],
  treeProtection: ['Protection', 'object'],
  consentState: ['Consent', 'enum'],
  reference: ['Reference'],
  validFrom: ['Valid from', 'date'],
  validUntil: ['Valid until', 'date'],
  start: ['Start', 'instant'],
  end: ['End', 'instant'],
  crewMemberIds: ['Crew', 'reference'],
  assigneeId: ['Assigned to', 'reference'],
  dueAt: ['Due', 'instant'],
  reminderMinutes: ['Reminder', 'enum'],
  done: ['Done', 'boolean'],
  doneAt: ['Ticked', 'instant'],
  takenAt: ['Taken', 'instant'],
  likelihood: ['Likelihood'],
  severity: ['Severity'],
  controls: ['Control measures'],
  residualLikelihood: ['Likelihood after controls'],
  residualSeverity: ['Severity after controls'],
  hazards: ['Hazard', 'object'],
  hazardFreeCategories: ['None here', 'enum'],
  emergencyPlan: ['Emergency plan'],
  hospital: ['Nearest hospital'],
  rescueClimberId: ['Rescue climber', 'reference'],
  rescueClimberName: ['Rescue climber'],
  weather: ['Weather'],
  signedBy: ['Signed by', 'reference'],
  signedByName: ['Signed by'],
  signedAt: ['Signed', 'instant'],
  reportedBy: ['Reported by', 'reference'],
  reportedAt: ['Reported', 'instant'],
  memberId: ['Team member', 'boolean'],
  signaturePath: ['Signed by finger', 'boolean'],
  acknowledgedAt: ['Acknowledged', 'instant'],
  serial: ['Serial number'],
  manufacturer: ['Manufacturer'],
  purchaseDate: ['Bought', 'date'],
  firstUseDate: ['First used', 'date'],
  retireByDate: ['Retire by', 'date'],
  inspectionIntervalDays: ['Days between inspections'],
  serviceIntervalDays: ['Days between services'],
  workingLoadLimit: ['Working load limit'],
  kitName: ['Kit'],
  issuedToId: ['Issued to', 'reference'],
  isRetired: ['Retired', 'boolean'],
  retiredAt: ['Retired', 'instant'],
  inspections: ['Inspection', 'object'],
  date: ['Date', 'date'],
  result: ['Result', 'enum'],
  inspectorId: ['Inspector', 'reference'],
  inspectorName: ['Inspector'],
  servicedBy: ['Serviced by'],
  issueDate: ['Issue date', 'date'],
  lines: ['Line', 'object'],
  qty: ['Quantity', 'decimal'],
  unitPrice: ['Unit price', 'decimal'],
  currency: ['Currency'],
  taxRatePct: ['Tax rate (%)', 'decimal'],
  subtotal: ['Subtotal', 'amount'],
  tax: ['Tax', 'amount'],
  total: ['Total', 'amount'],
  notes: ['Notes'],
  createdBy: ['Added by', 'reference'],
  addedBy: ['Added by', 'reference'],
  savedBy: ['Added by', 'reference'],
  recordedBy: ['Added by', 'reference'],
};
