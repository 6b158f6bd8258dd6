import {crc32} from 'node:zlib';
import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';

/** Every piece of metadata that these factories embed contains this text. */
export const PRIVATE_TEXT = 'PRIVATE 48.858370N 2.294481E';

const createPixels = (width, height) =>
  Buffer.from(Array.from({length: width * height * 4}, (unused, index) => (index * 37) % 256));

/** EXIF data with an orientation, then a GPS directory whose one entry holds PRIVATE_TEXT. */
export const createExif = ({orientation = 1, byteOrder = 'MM'} = {}) => {
  const encode = (value, byteCount) => {
    const bytes = Buffer.alloc(byteCount);
    bytes[byteOrder === 'II' ? 'writeUIntLE' : 'writeUIntBE'](value, 0, byteCount);
    return bytes;
  };
  const encodeEntry = (tag, type, count, value) =>
    Buffer.concat([encode(tag, 2), encode(type, 2), encode(count, 4), value], 12);
  return Buffer.concat([
    Buffer.from(byteOrder),
    encode(42, 2),
    encode(8, 4),
    encode(2, 2),
    encodeEntry(0x0112, 3, 1, encode(orientation, 2)),
    encodeEntry(0x8825, 4, 1, encode(38, 4)),
    encode(0, 4),
    encode(1, 2),
    encodeEntry(0x001c, 7, PRIVATE_TEXT.length, encode(56, 4)),
    encode(0, 4),
    Buffer.from(PRIVATE_TEXT),
  ]);
};

export const createJpegSegment = (marker, ...parts) => {
  const payload = Buffer.concat(parts.map(part => Buffer.from(part)));
  const length = payload.length + 2;
  return Buffer.concat([Buffer.from([0xff, marker, length >> 8, length & 0xff]), payload]);
};

/** A real baseline JPEG, with `segments` inserted after its start marker. */
export const createJpeg = ({width = 24, height = 16, segments = []} = {}) => {
  const {data} = jpeg.encode({width, height, data: createPixels(width, height)}, 80);
  return Buffer.concat([data.subarray(0, 2), ...segments, data.subarray(2)]);
};

export const createGeotaggedJpeg = exifOptions =>
  createJpeg({segments: [createJpegSegment(0xe1, 'Exif\0\0', createExif(exifOptions))]});

export const createPngChunk = (type, data) => {
  const content = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content], content.length + 8);
  chunk.writeUInt32BE(content.length - 4, 0);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  return chunk;
};

/** A real PNG, with `chunks` inserted after its header. */
export const createPng = ({width = 12, height = 20, chunks = []} = {}) => {
  const HEADER_END_OFFSET = 33;
  const bytes = PNG.sync.write({width, height, data: createPixels(width, height)});
  const [header, body] = [bytes.subarray(0, HEADER_END_OFFSET), bytes.subarray(HEADER_END_OFFSET)];
  return Buffer.concat([header, ...chunks, body]);
};

/** A looping GIF of two 1 x 1 frames, with `blocks` inserted between them. */
export const createGif = ({blocks = []} = {}) => {
  const frame = Buffer.from('21f904000a0000002c0000000001000100000202440100', 'hex');
  return Buffer.concat([
    Buffer.from('GIF89a\x01\0\x01\0\x80\0\0\xff\xff\xff\0\0\0', 'latin1'),
    Buffer.from('\x21\xff\x0bNETSCAPE2.0\x03\x01\0\0\0', 'latin1'),
    frame,
    ...blocks,
    frame,
    Buffer.from(';'),
  ]);
};

/** Decodes with an independent library. Returns the orientation if it is the only EXIF entry. */
export const readSoleOrientation = bytes => {
  // jpeg-js keeps the last byte of the "Exif\0\0" prefix.
  const exif = Buffer.from(jpeg.decode(bytes).exifBuffer).subarray(1);
  const isSoleEntry = exif.readUInt16BE(8) === 1 && exif.readUInt16BE(10) === 0x0112;
  return isSoleEntry ? exif.readUInt16BE(18) : null;
};
