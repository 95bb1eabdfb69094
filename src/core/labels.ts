import type { HazardCategory } from '../domain/records/assessment';
import type { GearCategory, InspectionResult } from '../domain/records/gear';
import type { Invoice } from '../domain/records/invoice';
import type {
  AppointmentType,
  JobStatus,
  ReminderMinutes,
  TreeProtection,
} from '../domain/records/job';
import type { Role } from '../domain/records/team';
import type { GearStatus } from '../domain/rules/gearStatus';
import { getRiskLevel, type RiskLevel } from '../domain/rules/riskScore';

// The labels that screens and exports show for each enum value.

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', member: 'Member' };

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  enquiry: 'Enquiry',
  consultation: 'Consultation',
  quoted: 'Quoted',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const APPOINTMENT_TYPE_LABELS: Record<AppointmentType, string> = {
  consultation: 'Consultation',
  work: 'Work',
  follow_up: 'Follow-up',
};

export const REMINDER_OFFSET_LABELS: Record<ReminderMinutes, string> = {
  15: '15 min',
  60: '1 h',
  1440: '1 day',
};

export const PROTECTION_TYPE_LABELS: Record<TreeProtection['type'], string> = {
  preservation_order: 'Preservation order',
  conservation_area: 'Conservation area',
  permit: 'Permit',
};

export const CONSENT_STATE_LABELS: Record<TreeProtection['consentState'], string> = {
  not_applied: 'Not applied for',
  pending: 'Applied for',
  granted: 'Granted',
  refused: 'Refused',
};

export const HAZARD_CATEGORY_LABELS: Record<HazardCategory, string> = {
  power_lines: 'Overhead power lines',
  public_access: 'Public access',
  weather: 'Weather',
  tree_condition: 'Tree condition',
  ground: 'Ground',
  wildlife: 'Wildlife',
  equipment: 'Equipment',
};

const RISK_LEVEL_LABELS: Record<RiskLevel, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  very_high: 'Very high',
};

/** Returns "16 High". */
export function formatRiskScore(score: number): string {
  return `${score} ${RISK_LEVEL_LABELS[getRiskLevel(score)]}`;
}

export const GEAR_CATEGORY_LABELS: Record<GearCategory, { singular: string; plural: string }> = {
  rope: { singular: 'Rope', plural: 'Ropes' },
  harness: { singular: 'Harness', plural: 'Harnesses' },
  carabiner: { singular: 'Carabiner', plural: 'Carabiners' },
  pulley: { singular: 'Pulley', plural: 'Pulleys' },
  friction_device: { singular: 'Friction device', plural: 'Friction devices' },
  helmet: { singular: 'Helmet', plural: 'Helmets' },
  chainsaw: { singular: 'Chainsaw', plural: 'Chainsaws' },
  other: { singular: 'Other', plural: 'Other gear' },
};

export const GEAR_STATUS_LABELS: Record<GearStatus, string> = {
  ok: 'OK',
  due_soon: 'Due soon',
  overdue: 'Overdue',
  quarantined: 'Quarantined',
  retired: 'Retired',
};

export const INSPECTION_RESULT_LABELS: Record<InspectionResult, string> = {
  pass: 'Pass',
  monitor: 'Monitor',
  fail: 'Fail',
};

export function formatInvoiceNumber({ number }: Pick<Invoice, 'number'>): string {
  return number ?? 'Number pending';
}
