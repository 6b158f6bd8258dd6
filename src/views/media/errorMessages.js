import {MAX_CLIP_COUNT, MAX_PHOTO_COUNT} from '../../domain/media';

const MESSAGES = {
  CAMERA_UNAVAILABLE: 'The camera isn’t available right now. You can add from your gallery.',
  DISK_FULL: 'Your phone is out of space. Free some up and try again.',
  FILE_MISSING: 'This file is missing from your phone. Restoring a backup may bring it back.',
  IMPORT_RUNNING: 'Other photos are still being added. Try again in a few seconds.',
  LIMIT_REACHED: `A moment holds up to ${MAX_PHOTO_COUNT} photos and ${MAX_CLIP_COUNT} clips.`,
  LOCATION_OFF: 'Location is turned off on this phone, so nothing was saved.',
  MOMENT_DELETED: 'The moment was deleted before this could be saved.',
  PERMISSION_DENIED: 'Nearkeep isn’t allowed to do that, so nothing was saved.',
  PHOTO_TOO_LARGE: 'A picture was too large to resize. Try a smaller copy.',
  RECORDING_TOO_SHORT: 'That was too short to keep. Record for at least a second.',
  TIMEOUT: 'Your location couldn’t be found in time, so nothing was saved. Try again outdoors.',
  UNREADABLE_PHOTO: 'A picture couldn’t be read. It may be damaged or not downloaded yet.',
};

export const isExpectedError = error => error.code in MESSAGES;

export const getMediaErrorMessage = (
  error,
  fallbackMessage = 'That didn’t work. Please try again.',
) => MESSAGES[error.code] ?? fallbackMessage;
