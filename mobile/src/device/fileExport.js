import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

export function deleteExportedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Opens the system's share sheet. On Android the receiving app reads the file after the sheet has
 * closed, so the file stays in the cache until the next export or sign-out.
 * @param {{ fileName: string, mimeType: string, bytes: Uint8Array }} download
 */
export async function exportFile({ fileName, mimeType, bytes }) {
  deleteExportedFiles();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
