/** Returns a data URI because, unlike a blob URI, it survives a reload with an unsent message. */
export async function savePhotoFile(image, saveOptions) {
  const { uri, base64 } = await image.saveAsync({ ...saveOptions, base64: true });
  deletePhotoFile(uri);
  return `data:image/jpeg;base64,${base64}`;
}

export function deletePhotoFile(uri) {
  URL.revokeObjectURL(uri);
}

export async function appendPhotoFile(form, fieldName, uri) {
  const response = await fetch(uri);
  form.append(fieldName, await response.blob(), 'photo.jpg');
}
