import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { useTable } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { SettingsRow } from './SettingsRow';

const CSV_FORMAT = 'Spreadsheet (CSV)';

/** Offers each whole-team export that has records. */
export function TeamExportSection(): ReactNode {
  const teamExports = useExports();
  const jobs = useTable('job');
  const tasks = useTable('task');
  const invoices = useTable('invoice');
  const appointmentIds = [...useTable('appointment').keys()];
  const gearIds = [...useTable('gearItem').keys()];
  if (jobs.size + gearIds.length + invoices.size === 0) return null;

  const exportOptions = [
    {
      title: 'Jobs',
      subtitle: CSV_FORMAT,
      recordCount: jobs.size,
      onPress: () => teamExports.shareJobsCsv(),
    },
    {
      title: 'Tasks',
      subtitle: CSV_FORMAT,
      recordCount: tasks.size,
      onPress: () => teamExports.shareTasksCsv(),
    },
    {
      title: 'Appointments',
      subtitle: 'Calendar file',
      recordCount: appointmentIds.length,
      onPress: () => teamExports.shareCalendar(appointmentIds, 'Appointments'),
    },
    {
      title: 'Gear register',
      subtitle: CSV_FORMAT,
      recordCount: gearIds.length,
      onPress: () => teamExports.shareGearCsv(),
    },
    {
      title: 'Inspection records',
      subtitle: 'PDF',
      recordCount: gearIds.length,
      onPress: () => teamExports.shareInspectionRecordPdf(gearIds, 'Gear register'),
    },
  ];

  return (
    <Section title="Export first">
      <RowGroup>
        {exportOptions.map(
          ({ recordCount, ...option }) =>
            recordCount > 0 && <SettingsRow key={option.title} glyph={Share} {...option} />,
        )}
      </RowGroup>
      <AppText variant="secondary">
        Risk assessments and invoices aren’t in these files. Share the ones you need as PDFs from
        their own screens.
      </AppText>
    </Section>
  );
}
