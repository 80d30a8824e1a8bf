let objectUrl = null;

export function deleteExportedFiles() {
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrl = null;
}

/** Starts a browser download. Safari reads the object URL later, so it stays valid until the next one. */
export async function exportFile({ fileName, mimeType, bytes }) {
  deleteExportedFiles();
  objectUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  const link = document.createElement('a');
  link.href = objectUrl;
  link.download = fileName;
  link.click();
}
