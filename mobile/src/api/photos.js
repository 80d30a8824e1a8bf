import { appendPhotoFile, deletePhotoFile } from '../device/photoFile';
import { useApiMutation } from './hooks';
import { http } from './http';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Sends a LocalPhoto and `fields` as multipart form data. */
export async function uploadPhoto({ method, url, photo, fields = {} }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  await appendPhotoFile(form, 'photo', photo.uri);
  return http.request({ method, url, data: form, timeout: UPLOAD_TIMEOUT_MS });
}

async function uploadProfilePhoto(photo) {
  try {
    return await uploadPhoto({ method: 'put', url: '/me/photo', photo });
  } finally {
    deletePhotoFile(photo.uri);
  }
}

export function useSetProfilePhoto() {
  return useApiMutation(uploadProfilePhoto, ['user.changed']);
}

export function useRemoveProfilePhoto() {
  return useApiMutation(() => http.delete('/me/photo'), ['user.changed']);
}
