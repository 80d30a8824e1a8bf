import { File } from 'expo-file-system';

/** Encodes an ImageRef as a file in the cache directory, and returns its URI. */
export async function savePhotoFile(image, saveOptions) {
  return (await image.saveAsync(saveOptions)).uri;
}

export function deletePhotoFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** React Native's FormData streams a part of this shape from disk. */
export async function appendPhotoFile(form, fieldName, uri) {
  form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
}
