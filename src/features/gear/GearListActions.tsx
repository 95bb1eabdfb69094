import { router } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { useIsOwner } from '../../sync/workspaceHooks';
import { useExports } from '../exports';
import { listGearIds, type GearEntry } from './gearEntries';
import { listKits } from './gearScopes';
import { ScopePickerSheet } from './ScopePicker';

interface GearListActionsProps {
  entries: GearEntry[];
  onStartPreUseCheck: () => void;
}

export function GearListActions({ entries, onStartPreUseCheck }: GearListActionsProps): ReactNode {
  const isOwner = useIsOwner();
  const { shareGearCsv, shareInspectionRecordPdf } = useExports();
  const [openSheet, setOpenSheet] = useState<'inspect' | 'export' | 'kit' | null>(null);
  const kits = listKits(entries);
  const exportTitle = isOwner ? 'Export or import' : 'Export';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const inspectActions = [
    {
      label: 'Batch inspection',
      description: 'A kit, everything due or the items you choose',
      glyph: ListChecks,
      onPress: () => router.navigate('/batch-inspection'),
    },
    {
      label: 'Pre-use check',
      description: 'A quick look over your kit before you climb',
      glyph: ShieldCheck,
      onPress: onStartPreUseCheck,
    },
  ];
  const exportActions = [
    {
      label: 'Inspection record (PDF)',
      description: 'The whole register',
      glyph: FileText,
      onPress: () => shareInspectionRecordPdf(listGearIds(entries), 'Gear register'),
    },
    kits.length > 0 && {
      label: 'Kit inspection record (PDF)',
      description: 'One kit that you choose',
      glyph: Backpack,
      onPress: () => setOpenSheet('kit'),
    },
    {
      label: 'Gear register (CSV)',
      description: 'Opens as a spreadsheet',
      glyph: FileSpreadsheet,
      onPress: () => shareGearCsv(),
    },
    isOwner && {
      label: 'Import a spreadsheet',
      description: 'Add gear from a CSV file',
      glyph: FileUp,
      onPress: () => router.navigate('/gear-import'),
    },
  ];

  return (
    <>
      <IconButton
        glyph={ListChecks}
        accessibilityLabel="Inspect gear"
        onPress={() => setOpenSheet('inspect')}
      />
      <IconButton
        glyph={Share}
        accessibilityLabel={exportTitle}
        onPress={() => setOpenSheet('export')}
      />
      {openSheet === 'inspect' && (
        <ActionSheet title="Inspect gear" actions={inspectActions} onDismiss={closeSheet} />
      )}
      {openSheet === 'export' && (
        <ActionSheet title={exportTitle} actions={exportActions} onDismiss={closeSheet} />
      )}
      {openSheet === 'kit' && (
        <ScopePickerSheet
          scopes={kits}
          onSelect={(kit) => shareInspectionRecordPdf(listGearIds(kit.entries), kit.name)}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
