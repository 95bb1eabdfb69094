import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { useExports } from '../exports';

export function JobListActions({ canExport }: { canExport: boolean }): ReactNode {
  const { shareJobsCsv, shareTasksCsv } = useExports();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <IconButton
        glyph={Contact}
        accessibilityLabel="Clients"
        onPress={() => router.navigate('/clients')}
      />
      {canExport && (
        <IconButton
          glyph={Share}
          accessibilityLabel="Export"
          onPress={() => setIsExportOpen(true)}
        />
      )}
      {isExportOpen && (
        <ActionSheet
          title="Export"
          onDismiss={() => setIsExportOpen(false)}
          actions={[
            {
              label: 'Jobs (CSV)',
              description: 'Every job, as a spreadsheet',
              glyph: FileSpreadsheet,
              onPress: () => shareJobsCsv(),
            },
            {
              label: 'Tasks (CSV)',
              description: 'Every job’s tasks, as a spreadsheet',
              glyph: ListChecks,
              onPress: () => shareTasksCsv(),
            },
          ]}
        />
      )}
    </>
  );
}
