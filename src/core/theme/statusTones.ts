import type { InspectionResult } from '../../domain/records/gear';
import type { JobStatus } from '../../domain/records/job';
import type { GearStatus } from '../../domain/rules/gearStatus';
import { getRiskLevel, type RiskLevel } from '../../domain/rules/riskScore';
import type { Tone } from './palette';

export const JOB_STATUS_TONES: Record<JobStatus, Tone> = {
  enquiry: 'neutral',
  consultation: 'neutral',
  quoted: 'warning',
  scheduled: 'ok',
  in_progress: 'primary',
  completed: 'ok',
  cancelled: 'neutral',
};

export const GEAR_STATUS_TONES: Record<GearStatus, Tone> = {
  ok: 'ok',
  due_soon: 'warning',
  overdue: 'danger',
  quarantined: 'critical',
  retired: 'neutral',
};

export const INSPECTION_RESULT_TONES: Record<InspectionResult, Tone> = {
  pass: 'ok',
  monitor: 'warning',
  fail: 'danger',
};

const RISK_LEVEL_TONES: Record<RiskLevel, Tone> = {
  low: 'ok',
  medium: 'warning',
  high: 'high',
  very_high: 'critical',
};

export function getRiskTone(score: number): Tone {
  return RISK_LEVEL_TONES[getRiskLevel(score)];
}
