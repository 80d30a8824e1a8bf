import multer from 'multer';
import { ApiError } from '../../http/ApiError.js';
import { getPhotoFileName } from './storage.js';

const MAX_UPLOAD_MB = 15;

const parseMultipartBody = multer({
  limits: { fileSize: MAX_UPLOAD_MB * 1024 * 1024, files: 1, fields: 4, fieldSize: 100 * 1024 },
}).single('photo');

function toUploadError(error) {
  return error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(413, 'photos.tooLarge', { field: 'photo', limit: MAX_UPLOAD_MB })
    : new ApiError(422, 'photos.malformedUpload', { field: 'photo' });
}

/** Sets `req.file` from the multipart part `photo`. Other content types pass through. */
export function parsePhotoUpload(req, res, next) {
  parseMultipartBody(req, res, (error) => next(error && toUploadError(error)));
}

/** Keeps the API's `Cache-Control: no-store`, so that access is checked on every request. */
export function sendPhotoFile(res, { photoDirectory }, photoId) {
  res.sendFile(getPhotoFileName(photoId), {
    root: photoDirectory,
    cacheControl: false,
    acceptRanges: false,
    headers: { 'X-Content-Type-Options': 'nosniff' },
  });
}
