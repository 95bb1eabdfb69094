import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { TreeDrawing } from '../../components/icons/TreeDrawing';
import { ListRow } from '../../components/ListRow';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { JobStatusBadge } from '../../components/statusBadges';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useLinks } from '../../components/useLinks';
import { sortBy } from '../../core/collections';
import { joinDetails } from '../../core/text';
import type { Client } from '../../domain/records/client';
import type { Job } from '../../domain/records/job';
import { useIsOwner, useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { ClientMenu } from './ClientMenu';

function ClientSummary({ client }: { client: Client }): ReactNode {
  const { callNumber, writeEmail } = useLinks();
  const { phone, email, address, notes } = client;
  const buttonProps = { variant: 'card', size: 'standard' } as const;
  return (
    <>
      <AppText variant="largeTitle" role="heading">
        {client.name}
      </AppText>
      <UnsentLabel recordId={client.id} />
      <Columns>
        {phone !== null && (
          <Button {...buttonProps} label="Call" glyph={Phone} onPress={() => callNumber(phone)} />
        )}
        {email !== null && (
          <Button {...buttonProps} label="Email" glyph={Mail} onPress={() => writeEmail(email)} />
        )}
      </Columns>
      <RowGroup>
        {phone !== null && <DetailRow label="Phone" value={phone} />}
        {email !== null && <DetailRow label="Email" value={email} />}
        {address !== null && <DetailRow label="Address" value={address} />}
        {notes !== null && <DetailRow label="Notes" value={notes} />}
      </RowGroup>
    </>
  );
}

function ClientJobRow({ job }: { job: Job }): ReactNode {
  return (
    <ListRow
      title={job.title}
      subtitle={joinDetails(job.siteAddress)}
      trailing={<JobStatusBadge status={job.status} />}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}

export function ClientDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwner = useIsOwner();
  const client = useRecord('client', id);
  const jobs = useRecordsWhere('job', 'clientId', id);
  if (client === undefined) return <DeletedRecordScreen title="Client" />;

  const items = sortBy(jobs, (job) => job.updatedAt, 'descending');
  const footer = isOwner && (
    <Button
      label="Add job"
      glyph={Plus}
      onPress={() => router.navigate({ pathname: '/job-edit', params: { clientId: id } })}
    />
  );

  return (
    <Screen
      title="Client"
      isScrollable={false}
      headerActions={isOwner && <ClientMenu client={client} />}
      footer={footer}
    >
      <GroupedList
        header={<ClientSummary client={client} />}
        groups={[{ title: `Jobs · ${items.length}`, items }]}
        getKey={(job) => job.id}
        renderItem={(job) => <ClientJobRow job={job} />}
        emptyState={
          <EmptyState
            drawing={<TreeDrawing width={140} />}
            title="No jobs yet"
            message="Jobs for this client will show up here."
          />
        }
      />
    </Screen>
  );
}
