import sharp from 'sharp';
import { ApiError } from '../../http/ApiError.js';

const MAX_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const JPEG_QUALITY = 82;

const RESIZE_OPTIONS_BY_PURPOSE = {
  profile: { width: 512, height: 512, fit: 'cover', withoutEnlargement: true },
  message: { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true },
};

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

function rejectUnreadablePhoto() {
  throw new ApiError(422, 'photos.unreadable', { field: 'photo' });
}

/**
 * Decodes an upload and encodes its pixels as a new JPEG, which carries no EXIF or other metadata.
 * @param {Buffer} upload
 * @param {'profile' | 'message'} purpose
 * @returns {Promise<{ data: Buffer, info: { width: number, height: number } }>}
 */
export async function encodePhoto(upload, purpose) {
  if (upload.length === 0) rejectUnreadablePhoto();
  // `metadata` reads only the header, so the pixel limit below applies before any decoding.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(rejectUnreadablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadablePhoto();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(413, 'photos.tooManyPixels', { field: 'photo', limit: MAX_MEGAPIXELS });
  }
  return image
    .autoOrient()
    .resize(RESIZE_OPTIONS_BY_PURPOSE[purpose])
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadablePhoto);
}
