export { ExportProgressHost } from './ExportProgressHost';
export { JobExportSheet } from './JobExportSheet';
export { useExports } from './useExports';
