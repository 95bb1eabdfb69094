import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { DeferredContent } from '../../components/DeferredContent';
import { ListRow } from '../../components/ListRow';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { Section } from '../../components/Section';
import { UnsentLabel } from '../../components/UnsentLabel';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import type { Client } from '../../domain/records/client';
import type { Job } from '../../domain/records/job';
import { useIsOwner, useRecord } from '../../sync/workspaceHooks';
import { JobAppointmentsSection } from '../appointments';
import { AssessmentSection } from '../assessments';
import { EmergencyButton } from '../emergency';
import { JobInvoicesSection } from '../invoices';
import { SitePhotosSection } from '../photos';
import { JobTasksSection } from '../tasks';
import { ConsentNotice, TreeProtectionSection } from '../treeProtection';
import { JobMenu } from './JobMenu';
import { JobQuickActions } from './JobQuickActions';
import { JobStatusCard } from './JobStatusCard';
import { QuotedAmount } from './QuotedAmount';
import { useJobNextStep } from './useJobNextStep';

function JobHeading({ job, clientName }: { job: Job; clientName?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <AppText variant="largeTitle" role="heading" style={styles.title}>
          {job.title}
        </AppText>
        <QuotedAmount amount={job.quotedAmount} />
      </View>
      <AppText variant="secondary" selectable>
        {joinDetails(clientName, job.siteAddress)}
      </AppText>
      <UnsentLabel recordId={job.id} />
    </View>
  );
}

function ClientSection({ client }: { client: Client }): ReactNode {
  return (
    <Section title="Client">
      <RowGroup>
        <ListRow
          title={client.name}
          subtitle={client.notes ?? client.phone ?? client.email}
          leading={<Avatar name={client.name} size={42} isDecorative />}
          onPress={() => router.navigate(`/clients/${client.id}`)}
        />
      </RowGroup>
    </Section>
  );
}

function JobDetail({ job }: { job: Job }): ReactNode {
  const isOwner = useIsOwner();
  const client = useRecord('client', job.clientId);
  const nextStep = useJobNextStep(job);
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen
      title="Job"
      headerActions={isOwner && <JobMenu job={job} />}
      footer={nextStep && <Button {...nextStep} />}
      refreshControl={refreshControl}
    >
      <JobHeading job={job} clientName={client?.name} />
      <JobQuickActions job={job} />
      <JobStatusCard job={job} />
      {job.status === 'in_progress' && <EmergencyButton jobId={job.id} />}
      <ConsentNotice job={job} />
      <AssessmentSection jobId={job.id} />
      <JobAppointmentsSection jobId={job.id} />
      <JobTasksSection jobId={job.id} />
      <DeferredContent>
        {job.description !== '' && (
          <Section title="Description">
            <Card>
              <AppText selectable>{job.description}</AppText>
            </Card>
          </Section>
        )}
        <SitePhotosSection jobId={job.id} />
        <JobInvoicesSection job={job} />
        <TreeProtectionSection job={job} />
        {client && <ClientSection client={client} />}
      </DeferredContent>
    </Screen>
  );
}

export function JobDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const job = useRecord('job', id);
  return job ? <JobDetail job={job} /> : <DeletedRecordScreen title="Job" />;
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  title: { flexShrink: 1 },
});
