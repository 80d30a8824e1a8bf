import { Router } from 'express';
import { ApiError } from '../../http/ApiError.js';
import { toOwnUserView } from '../users/views.js';
import { assertProfilePhotoVisible, removeProfilePhoto, setProfilePhoto } from './profilePhotos.js';
import { parsePhotoUpload, sendPhotoFile } from './transfer.js';

export const router = Router();

router.put('/me/photo', parsePhotoUpload, async (req, res) => {
  if (!req.file) throw new ApiError(422, 'photos.malformedUpload', { field: 'photo' });
  const user = await setProfilePhoto(req.context, req.user.id, req.file.buffer);
  res.json(toOwnUserView(req.context, user));
});

router.delete('/me/photo', async (req, res) => {
  res.json(toOwnUserView(req.context, await removeProfilePhoto(req.context, req.user.id)));
});

router.get('/photos/:photoId', (req, res) => {
  assertProfilePhotoVisible(req.context.db, req.params.photoId, req.user.id);
  sendPhotoFile(res, req.context.settings, req.params.photoId);
});
