import type { ReactNode } from 'react';

import { formatRiskScore, GEAR_STATUS_LABELS, JOB_STATUS_LABELS } from '../core/labels';
import { GEAR_STATUS_TONES, getRiskTone, JOB_STATUS_TONES } from '../core/theme/statusTones';
import type { JobStatus } from '../domain/records/job';
import type { GearStatus } from '../domain/rules/gearStatus';
import { Badge } from './Badge';

export function JobStatusBadge({ status }: { status: JobStatus }): ReactNode {
  return <Badge label={JOB_STATUS_LABELS[status]} tone={JOB_STATUS_TONES[status]} />;
}

export function GearStatusBadge({ status }: { status: GearStatus }): ReactNode {
  return <Badge label={GEAR_STATUS_LABELS[status]} tone={GEAR_STATUS_TONES[status]} />;
}

export function RiskBadge({ score }: { score: number }): ReactNode {
  return <Badge label={formatRiskScore(score)} tone={getRiskTone(score)} />;
}
