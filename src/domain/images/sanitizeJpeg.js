import {Buffer} from 'buffer';
import {createByteReader, createFormatError, hasPrefix} from './createByteReader';
import {encodeOrientation, readOrientation} from './exif';

// Marker names follow ITU-T T.81.
const MARKER_PREFIX = 0xff;
const SOI = 0xd8;
const EOI = 0xd9;
const SOS = 0xda;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;
const RST0 = 0xd0;
const RST7 = 0xd7;
// Baseline, extended and progressive: the codings that phones decode.
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
// DHT, DQT and DRI.
const TABLE_MARKERS = [0xc4, 0xdb, 0xdd];

const EXIF_PREFIX = 'Exif\0\0';
const ADOBE_PAYLOAD_BYTE_COUNT = 12;
const MIN_FRAME_PAYLOAD_BYTE_COUNT = 6;

// Decoders skip fill bytes and stray bytes before a marker.
const readMarker = reader => {
  let previousByte = 0;
  let byte = reader.readByte();
  while (previousByte !== MARKER_PREFIX || byte === MARKER_PREFIX || byte === 0) {
    previousByte = byte;
    byte = reader.readByte();
  }
  return byte;
};

// Inside compressed data, 0xff is followed only by 0 or by a restart marker.
const findScanEnd = (bytes, startOffset) => {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const nextByte = bytes[offset + 1];
    if (nextByte !== 0 && (nextByte < RST0 || nextByte > RST7)) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  }
  throw createFormatError(`JPEG scan at offset ${startOffset} is truncated`);
};

// Reading ends at EOI. What follows it (a motion photo's video, a gain map, a second picture)
// has metadata of its own.
const readSegments = bytes => {
  const reader = createByteReader(bytes);
  reader.readBytes(2);
  const segments = [];
  for (let marker = readMarker(reader); marker !== EOI; marker = readMarker(reader)) {
    const startOffset = reader.offset - 2;
    const payload = reader.readBytes(reader.readBytes(2).readUInt16BE(0) - 2);
    if (marker === SOS) {
      reader.offset = findScanEnd(bytes, reader.offset);
    }
    segments.push({marker, payload, bytes: reader.sliceFrom(startOffset)});
  }
  return segments;
};

// An allowlist, because any application segment can hold a location or a geotagged thumbnail.
// The ICC profile and Adobe's color transform are needed for correct colors.
const isImageSegment = ({marker, payload}) =>
  marker === SOS ||
  FRAME_MARKERS.includes(marker) ||
  TABLE_MARKERS.includes(marker) ||
  (marker === APP2 && hasPrefix(payload, 'ICC_PROFILE\0')) ||
  (marker === APP14 && hasPrefix(payload, 'Adobe') && payload.length === ADOBE_PAYLOAD_BYTE_COUNT);

const createExifSegment = segments => {
  const exif = segments.find(
    ({marker, payload}) => marker === APP1 && hasPrefix(payload, EXIF_PREFIX),
  );
  const orientation = exif && readOrientation(exif.payload.slice(EXIF_PREFIX.length));
  const payload = Buffer.concat([Buffer.from(EXIF_PREFIX), encodeOrientation(orientation)]);
  return Buffer.concat([Buffer.from([MARKER_PREFIX, APP1, 0, payload.length + 2]), payload]);
};

export const sanitizeJpeg = bytes => {
  const segments = readSegments(bytes);
  const frame = segments.find(({marker}) => FRAME_MARKERS.includes(marker));
  const hasScan = segments.some(({marker}) => marker === SOS);
  if (!frame || frame.payload.length < MIN_FRAME_PAYLOAD_BYTE_COUNT || !hasScan) {
    throw createFormatError('JPEG has no supported frame header or no scan');
  }
  return {
    heightPx: frame.payload.readUInt16BE(1),
    widthPx: frame.payload.readUInt16BE(3),
    parts: [
      Buffer.from([MARKER_PREFIX, SOI]),
      createExifSegment(segments),
      ...segments.filter(isImageSegment).map(segment => segment.bytes),
      Buffer.from([MARKER_PREFIX, EOI]),
    ],
  };
};
