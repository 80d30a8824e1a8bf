import { deleteExportedFiles } from '../../device/fileExport';
import { useSessionEnd } from '../../store/SessionProvider';

/** An exported file holds pay, so it must not outlive the session on a shared phone. */
export function ExportCleanup() {
  useSessionEnd(deleteExportedFiles);
  return null;
}
