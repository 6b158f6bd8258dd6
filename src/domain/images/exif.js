// EXIF data is a TIFF structure: a header, then a directory of 12-byte entries.
import {Buffer} from 'buffer';
import {hasPrefix} from './createByteReader';

const ORIENTATION_TAG = 0x0112;
const DEFAULT_ORIENTATION = 1;
const MAX_ORIENTATION = 8;
const HEADER_BYTE_COUNT = 8;
const ENTRY_BYTE_COUNT = 12;
const ENTRY_VALUE_OFFSET = 8;

// Big-endian header, then one entry of type SHORT with count 1. The value follows.
const ORIENTATION_ENTRY_PREFIX = Buffer.from('4d4d002a0000000800010112000300000001', 'hex');

/** Returns 1 to 8. Malformed EXIF data gives the default, as it does in image decoders. */
export const readOrientation = exif => {
  if (exif.length < HEADER_BYTE_COUNT) {
    return DEFAULT_ORIENTATION;
  }
  const view = new DataView(exif.buffer, exif.byteOffset, exif.length);
  const isLittleEndian = hasPrefix(exif, 'II');
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount =
    directoryOffset + 2 <= exif.length ? view.getUint16(directoryOffset, isLittleEndian) : 0;

  for (let index = 0; index < entryCount; index += 1) {
    const offset = directoryOffset + 2 + index * ENTRY_BYTE_COUNT;
    if (offset + ENTRY_BYTE_COUNT > exif.length) {
      break;
    }
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = view.getUint16(offset + ENTRY_VALUE_OFFSET, isLittleEndian);
      return orientation >= 1 && orientation <= MAX_ORIENTATION ? orientation : DEFAULT_ORIENTATION;
    }
  }
  return DEFAULT_ORIENTATION;
};

/** Returns EXIF data that holds the orientation and nothing else. */
export const encodeOrientation = (orientation = DEFAULT_ORIENTATION) =>
  // The value is padded to 4 bytes, and an offset of 0 ends the directory list.
  Buffer.concat([ORIENTATION_ENTRY_PREFIX, Buffer.from([0, orientation, 0, 0, 0, 0, 0, 0])]);
