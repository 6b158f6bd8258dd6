import {Buffer} from 'buffer';
import {createByteReader, createFormatError} from './createByteReader';
import {encodeOrientation, readOrientation} from './exif';

const SIGNATURE_BYTE_COUNT = 8;
const HEADER_BYTE_COUNT = 13;
const CRC_POLYNOMIAL = 0xedb88320;

// Pixels, transparency and color. Text, time and EXIF chunks are absent from this allowlist.
const IMAGE_CHUNK_TYPES = 'PLTE IDAT tRNS gAMA cHRM sRGB iCCP cICP sBIT IEND'.split(' ');

const computeCrc = bytes => {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
    }
  }
  return ~crc >>> 0;
};

const encodeChunk = (type, data) => {
  const content = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length, 0);
  chunk.writeUInt32BE(computeCrc(content), chunk.length - 4);
  return chunk;
};

const readChunk = reader => {
  const startOffset = reader.offset;
  const byteCount = reader.readBytes(4).readUInt32BE(0);
  const type = reader.readBytes(4).toString('latin1');
  const data = reader.readBytes(byteCount);
  reader.readBytes(4);
  return {type, data, bytes: reader.sliceFrom(startOffset)};
};

export const sanitizePng = bytes => {
  const reader = createByteReader(bytes);
  const signature = reader.readBytes(SIGNATURE_BYTE_COUNT);
  const header = readChunk(reader);
  const chunks = [];
  while (chunks.at(-1)?.type !== 'IEND') {
    chunks.push(readChunk(reader));
  }
  const hasHeader = header.type === 'IHDR' && header.data.length === HEADER_BYTE_COUNT;
  if (!hasHeader || !chunks.some(({type}) => type === 'IDAT')) {
    throw createFormatError('PNG has no IHDR or no IDAT chunk');
  }
  const exif = chunks.find(({type}) => type === 'eXIf');
  return {
    widthPx: header.data.readUInt32BE(0),
    heightPx: header.data.readUInt32BE(4),
    parts: [
      signature,
      header.bytes,
      ...(exif ? [encodeChunk('eXIf', encodeOrientation(readOrientation(exif.data)))] : []),
      ...chunks.filter(({type}) => IMAGE_CHUNK_TYPES.includes(type)).map(chunk => chunk.bytes),
    ],
  };
};
