import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { EmergencyCallButton } from '../../components/EmergencyCallButton';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { formatCoordinates } from '../../core/text';
import {
  findLatestRevision,
  findLatestSignedRevision,
} from '../../domain/rules/assessmentRevisions';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { EMERGENCY_LABELS } from '../assessments';
import { GuidanceLinks } from '../safety';
import { DeviceCoordinates } from './DeviceCoordinates';
import { LargeDetail } from './LargeDetail';

export function EmergencyScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const job = useRecord('job', jobId);
  const revisions = useRecordsWhere('assessment', 'jobId', jobId);
  const assessment = findLatestSignedRevision(revisions) ?? findLatestRevision(revisions);
  const rescueClimber = useRecord('member', assessment?.rescueClimberId);
  if (job === undefined) return <DeletedRecordScreen title="Job" />;

  const { siteAddress, siteLat, siteLng } = job;
  return (
    <Screen title="Emergency card" footer={<EmergencyCallButton />}>
      <RowGroup>
        <LargeDetail label="Site address" value={siteAddress} variant="largeTitle" />
        {siteLat === null || siteLng === null ? (
          <DeviceCoordinates />
        ) : (
          <LargeDetail
            label="Latitude, longitude"
            value={formatCoordinates(siteLat, siteLng)}
            variant="title"
          />
        )}
      </RowGroup>
      <RowGroup>
        <LargeDetail
          label={EMERGENCY_LABELS.rescueClimberId}
          value={assessment?.rescueClimberName ?? rescueClimber?.displayName}
          variant="smallTitle"
        />
        <LargeDetail
          label={EMERGENCY_LABELS.hospital}
          value={assessment?.hospital}
          variant="smallTitle"
        />
        <LargeDetail
          label={EMERGENCY_LABELS.emergencyPlan}
          value={assessment?.emergencyPlan}
          variant="body"
        />
      </RowGroup>
      <Section title="First aid">
        <GuidanceLinks topic="first_aid" />
      </Section>
    </Screen>
  );
}
