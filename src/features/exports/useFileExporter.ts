import { useEmergencyNumber } from '../../components/useEmergencyNumber';
import { useFormatter } from '../../components/useFormatter';
import { useRequiredContext } from '../../core/useRequiredContext';
import { useServices } from '../../services/servicesContext';
import { useIsOwner, useTeam, useWorkspace } from '../../sync/workspaceHooks';
import type { ExportContext } from './exportContext';
import type { ExportFile } from './exportFile';
import { FileExporterContext, type ExportDestination } from './ExportProgressHost';

/** Returns a function that builds a file from the latest records and opens it. It never rejects. */
export function useFileExporter(): (
  buildFile: (context: ExportContext) => ExportFile,
  destination?: ExportDestination,
) => Promise<void> {
  const exportFile = useRequiredContext(FileExporterContext, 'FileExporterContext');
  const { clock } = useServices();
  const { teamStore } = useWorkspace();
  const team = useTeam();
  const canSeePrices = useIsOwner();
  const emergencyNumber = useEmergencyNumber();
  const formatter = useFormatter();

  function readContext(): ExportContext {
    const currentTime = clock.getCurrentTime().toISOString();
    const { records } = teamStore.getState();
    return { records, team, canSeePrices, emergencyNumber, currentTime, formatter };
  }

  return (buildFile, destination = 'share') =>
    exportFile(() => buildFile(readContext()), destination);
}
