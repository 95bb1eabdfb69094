import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useLinks } from '../../components/useLinks';
import { formatCoordinates } from '../../core/text';
import type { Job } from '../../domain/records/job';
import { useIsOwner, useRecord } from '../../sync/workspaceHooks';
import { JobExportSheet } from '../exports';
import { getSitePin } from './jobForm';
import { SiteMapCard } from './SiteMapCard';

function SitePinSheet({ job, onDismiss }: { job: Job; onDismiss: () => void }): ReactNode {
  const isOwner = useIsOwner();
  const sitePin = getSitePin(job);

  function openJobForm(): void {
    onDismiss();
    router.navigate({ pathname: '/job-edit', params: { id: job.id } });
  }

  return (
    <Sheet title="Site pin" onDismiss={onDismiss}>
      {sitePin ? (
        <SiteMapCard coordinates={sitePin} />
      ) : (
        <Notice glyph={MapPin} message="This site doesn’t have a pin yet." />
      )}
      <RowGroup>
        {job.siteAddress !== '' && <DetailRow label="Address" value={job.siteAddress} />}
        {sitePin && (
          <DetailRow
            label="Coordinates"
            value={formatCoordinates(sitePin.latitude, sitePin.longitude)}
          />
        )}
      </RowGroup>
      {isOwner && (
        <Button
          label={sitePin ? 'Change the pin' : 'Add a pin'}
          variant="outlined"
          onPress={openJobForm}
        />
      )}
    </Sheet>
  );
}

export function JobQuickActions({ job }: { job: Job }): ReactNode {
  const { callNumber } = useLinks();
  const phone = useRecord('client', job.clientId)?.phone ?? null;
  const [openSheet, setOpenSheet] = useState<'sitePin' | 'export' | null>(null);
  const buttonProps = { variant: 'card', size: 'standard' } as const;

  return (
    <>
      <Columns minColumnWidth={108}>
        {phone !== null && (
          <Button {...buttonProps} label="Call" glyph={Phone} onPress={() => callNumber(phone)} />
        )}
        <Button
          {...buttonProps}
          label="Site pin"
          glyph={MapPin}
          onPress={() => setOpenSheet('sitePin')}
        />
        <Button
          {...buttonProps}
          label="Export"
          glyph={Share}
          onPress={() => setOpenSheet('export')}
        />
      </Columns>
      {openSheet === 'sitePin' && <SitePinSheet job={job} onDismiss={() => setOpenSheet(null)} />}
      {openSheet === 'export' && (
        <JobExportSheet jobId={job.id} onDismiss={() => setOpenSheet(null)} />
      )}
    </>
  );
}
