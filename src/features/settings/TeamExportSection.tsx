import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { sortBy } from '../../core/collections';
import { joinDetails } from '../../core/text';
import { useRecordsWhere, useTable } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { DocumentExportRow } from './DocumentExportRow';
import { SettingsRow } from './SettingsRow';

const CSV_FORMAT = 'Spreadsheet (CSV)';

/** Offers each export that has records. */
export function TeamExportSection(): ReactNode {
  const teamExports = useExports();
  const { formatDate, formatDateAndTime } = useFormatter();
  const jobs = useTable('job');
  const tasks = useTable('task');
  const invoices = useTable('invoice');
  const signedAssessments = useRecordsWhere('assessment', 'status', 'signed');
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
        {signedAssessments.length > 0 && (
          <DocumentExportRow
            title="Signed risk assessments"
            records={sortBy(signedAssessments, ({ signedAt }) => signedAt ?? '', 'descending')}
            describeRecord={({ jobId, revision, signedAt }) => ({
              title: jobs.get(jobId)?.title ?? 'Risk assessment',
              subtitle: joinDetails(
                `Revision ${revision}`,
                signedAt && formatDateAndTime(signedAt),
              ),
            })}
            onShare={teamExports.shareAssessmentPdf}
          />
        )}
        {invoices.size > 0 && (
          <DocumentExportRow
            title="Invoices"
            records={sortBy(invoices.values(), ({ issueDate }) => issueDate, 'descending')}
            describeRecord={({ clientName, number, issueDate }) => ({
              title: clientName,
              subtitle: joinDetails(number, formatDate(issueDate)),
            })}
            onShare={teamExports.shareInvoicePdf}
          />
        )}
      </RowGroup>
      <AppText variant="secondary">
        Photos and draft risk assessments aren’t in these files.
      </AppText>
    </Section>
  );
}
