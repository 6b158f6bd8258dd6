import {Buffer} from 'buffer';
import {CodedError} from '../CodedError';
import {MAX_PHOTO_SIDE_PX} from '../media';
import {createFormatError, hasPrefix} from './createByteReader';
import {sanitizeGif} from './sanitizeGif';
import {sanitizeJpeg} from './sanitizeJpeg';
import {sanitizePng} from './sanitizePng';

// The picker keeps PNG as PNG, passes GIF through on iOS, and converts the rest to JPEG. Its file
// extension can name the format before that conversion, so the signature decides.
const FORMATS = [
  {extension: 'jpg', signature: '\xff\xd8\xff', sanitize: sanitizeJpeg},
  {extension: 'png', signature: '\x89PNG\r\n\x1a\n', sanitize: sanitizePng},
  {extension: 'gif', signature: 'GIF8', sanitize: sanitizeGif},
];

/**
 * Returns `{extension, bytes}`: the same pixels, color profile and orientation, and no other
 * metadata. Throws UNREADABLE_PHOTO, or PHOTO_TOO_LARGE if the picker failed to resize it.
 */
export const sanitizePhoto = bytes => {
  const format = FORMATS.find(({signature}) => hasPrefix(bytes, signature));
  if (!format) {
    throw createFormatError('File is not a JPEG, PNG or GIF');
  }
  const {widthPx, heightPx, parts} = format.sanitize(bytes);
  if (widthPx === 0 || heightPx === 0) {
    throw createFormatError(`Image size is ${widthPx} x ${heightPx}`);
  }
  if (Math.max(widthPx, heightPx) > MAX_PHOTO_SIDE_PX) {
    throw new CodedError(
      'PHOTO_TOO_LARGE',
      `Image size ${widthPx} x ${heightPx} exceeds MAX_PHOTO_SIDE_PX (${MAX_PHOTO_SIDE_PX})`,
    );
  }
  return {extension: format.extension, bytes: Buffer.concat(parts)};
};
