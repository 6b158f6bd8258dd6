import {Buffer} from 'buffer';
import {CodedError} from '../CodedError';

export const createFormatError = message => new CodedError('UNREADABLE_PHOTO', message);

/** A cursor over `bytes`. Every read returns a view, and throws UNREADABLE_PHOTO past the end. */
export const createByteReader = bytes => {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const reader = {
    offset: 0,
    readBytes: byteCount => {
      if (byteCount < 0 || reader.offset + byteCount > buffer.length) {
        throw createFormatError(`Cannot read ${byteCount} bytes at offset ${reader.offset}`);
      }
      reader.offset += byteCount;
      return buffer.slice(reader.offset - byteCount, reader.offset);
    },
    readByte: () => reader.readBytes(1)[0],
    /** Returns the bytes from `startOffset` up to the cursor. */
    sliceFrom: startOffset => buffer.slice(startOffset, reader.offset),
  };
  return reader;
};

export const hasPrefix = (bytes, prefix) =>
  Buffer.from(bytes.subarray(0, prefix.length)).toString('latin1') === prefix;
