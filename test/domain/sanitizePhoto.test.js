import fc from 'fast-check';
import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';
import {sanitizePhoto} from '../../src/domain/images/sanitizePhoto';
import {
  createExif,
  createGeotaggedJpeg,
  createGif,
  createJpeg,
  createJpegSegment,
  createPng,
  createPngChunk,
  PRIVATE_TEXT,
  readSoleOrientation,
} from '../factories/createImageBytes';

const sanitize = bytes => Buffer.from(sanitizePhoto(new Uint8Array(bytes)).bytes);

const getErrorCode = bytes => {
  try {
    sanitize(bytes);
    return null;
  } catch (error) {
    return error.code ?? error.message;
  }
};

const insertBeforeEnd = (bytes, ...parts) =>
  Buffer.concat([bytes.subarray(0, -2), ...parts, bytes.subarray(-2)]);

describe('JPEG', () => {
  test('keeps every pixel', () => {
    const original = createGeotaggedJpeg();
    expect(jpeg.decode(sanitize(original)).data).toEqual(jpeg.decode(original).data);
  });

  test.each(
    [1, 2, 3, 4, 5, 6, 7, 8].flatMap(value => [
      [value, 'II'],
      [value, 'MM'],
    ]),
  )('keeps orientation %i in byte order %s as the only EXIF entry', (orientation, byteOrder) => {
    const bytes = sanitize(createGeotaggedJpeg({orientation, byteOrder}));
    expect(readSoleOrientation(bytes)).toBe(orientation);
  });

  test.each([
    ['EXIF GPS data', 0xe1, 'Exif\0\0', createExif()],
    ['an EXIF thumbnail', 0xe1, 'Exif\0\0', Buffer.concat([createExif(), createGeotaggedJpeg()])],
    ['XMP data', 0xe1, 'http://ns.adobe.com/xap/1.0/\0', PRIVATE_TEXT],
    ['a JFIF thumbnail', 0xe0, 'JFXX\0\x10', createGeotaggedJpeg()],
    ['a multi-picture index', 0xe2, 'MPF\0', PRIVATE_TEXT],
    ['content credentials', 0xeb, 'JP', PRIVATE_TEXT],
    ['IPTC data', 0xed, 'Photoshop 3.0\0', PRIVATE_TEXT],
    ['an oversized Adobe segment', 0xee, 'Adobe', PRIVATE_TEXT],
    ['a comment', 0xfe, '', PRIVATE_TEXT],
  ])('removes %s', (description, marker, prefix, payload) => {
    const original = createJpeg({segments: [createJpegSegment(marker, prefix, payload)]});
    expect(sanitize(original)).toEqual(sanitize(createJpeg()));
  });

  test('removes a geotagged picture or video after the end marker', () => {
    const original = Buffer.concat([createJpeg(), createGeotaggedJpeg(), Buffer.from('ftypmp42')]);
    expect(sanitize(original)).toEqual(sanitize(createJpeg()));
  });

  test('keeps later scans and restart markers, and removes metadata between scans', () => {
    const scan = Buffer.concat([
      createJpegSegment(0xda, [1, 1, 0, 1, 63, 0]),
      Buffer.from([0x12, 0xff, 0x00, 0xff, 0xd3, 0x34]),
    ]);
    const original = insertBeforeEnd(createJpeg(), createJpegSegment(0xfe, PRIVATE_TEXT), scan);
    expect(sanitize(original)).toEqual(insertBeforeEnd(sanitize(createJpeg()), scan));
  });

  test.each([
    ['the ICC profile', createJpegSegment(0xe2, 'ICC_PROFILE\0\x01\x01Display P3')],
    ['the Adobe color transform', createJpegSegment(0xee, 'Adobe', [0, 100, 0, 0, 0, 0, 1])],
  ])('keeps %s', (description, segment) => {
    expect(sanitize(createJpeg({segments: [segment]})).includes(segment)).toBe(true);
  });

  test('skips fill bytes and stray bytes between segments', () => {
    const segments = [createJpegSegment(0xfe, 'a'), Buffer.from([0, 7, 0xff, 0xff])];
    expect(sanitize(createJpeg({segments}))).toEqual(sanitize(createJpeg()));
  });

  test('accepts malformed EXIF data as upright', () => {
    const segments = [createJpegSegment(0xe1, 'Exif\0\0MM\0*', [0xff, 0xff, 0xff, 0xff])];
    expect(readSoleOrientation(sanitize(createJpeg({segments})))).toBe(1);
  });
});

describe('PNG', () => {
  test('removes text, time and trailing data', () => {
    const chunks = ['tEXt', 'iTXt', 'zTXt', 'tIME'].map(type => createPngChunk(type, PRIVATE_TEXT));
    const original = Buffer.concat([createPng({chunks}), Buffer.from(PRIVATE_TEXT)]);
    expect(sanitize(original)).toEqual(createPng());
  });

  test('reduces EXIF data to the orientation, with a valid checksum', () => {
    const bytes = sanitize(
      createPng({chunks: [createPngChunk('eXIf', createExif({orientation: 6}))]}),
    );
    const exif = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
    expect(bytes).toEqual(createPng({chunks: [createPngChunk('eXIf', exif)]}));
    expect(PNG.sync.read(bytes).data).toEqual(PNG.sync.read(createPng()).data);
  });
});

test('keeps the frames and looping of a GIF, and removes its comments and XMP data', () => {
  const blocks = ['\x21\xfe', '\x21\xff\x0bXMP DataXMP'].map(prefix =>
    Buffer.from(`${prefix}${String.fromCharCode(PRIVATE_TEXT.length)}${PRIVATE_TEXT}\0`, 'latin1'),
  );
  expect(sanitize(createGif({blocks}))).toEqual(createGif());
});

test.each([
  ['jpg', createJpeg()],
  ['png', createPng()],
  ['gif', createGif()],
])('derives the extension %s from the signature', (extension, bytes) => {
  expect(sanitizePhoto(bytes).extension).toBe(extension);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an unconverted HEIC file', Buffer.from('\0\0\0\x18ftypheic')],
  ['a truncated JPEG', createJpeg().subarray(0, -20)],
  ['a JPEG without a frame', Buffer.from([0xff, 0xd8, 0xff, 0xd9])],
  ['a truncated PNG', createPng().subarray(0, -20)],
  ['a truncated GIF', createGif().subarray(0, -5)],
])('rejects %s as unreadable', (description, bytes) => {
  expect(getErrorCode(bytes)).toBe('UNREADABLE_PHOTO');
});

test('accepts a long side of 2,560 px and rejects 2,561 px', () => {
  expect(getErrorCode(createJpeg({width: 2560, height: 8}))).toBeNull();
  expect(getErrorCode(createJpeg({width: 8, height: 2561}))).toBe('PHOTO_TOO_LARGE');
});

describe('fuzzing', () => {
  const OPTIONS = {seed: 4, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 1000)};
  const mutationsArbitrary = fc.array(
    fc.record({
      offset: fc.nat(),
      removedCount: fc.nat(3),
      inserted: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, 0xd9, 0xda)), {
        maxLength: 3,
      }),
    }),
    {minLength: 1, maxLength: 8},
  );

  const applyMutation = (bytes, {offset, removedCount, inserted}) =>
    Buffer.concat([
      bytes.subarray(0, offset % bytes.length),
      Buffer.from(inserted),
      bytes.subarray((offset % bytes.length) + removedCount),
    ]);

  test.each([
    ['JPEG', createGeotaggedJpeg({orientation: 6})],
    ['PNG', createPng({width: 2, height: 2, chunks: [createPngChunk('eXIf', createExif())]})],
    ['GIF', createGif()],
  ])('a mutated %s is rejected with a code, or sanitized idempotently', (format, original) => {
    const property = fc.property(mutationsArbitrary, mutations => {
      const bytes = mutations.reduce(applyMutation, original);
      const errorCode = getErrorCode(bytes);
      expect([null, 'UNREADABLE_PHOTO', 'PHOTO_TOO_LARGE']).toContain(errorCode);
      return errorCode !== null || sanitize(sanitize(bytes)).equals(sanitize(bytes));
    });
    fc.assert(property, OPTIONS);
  });

  test('no application segment of a JPEG changes the output', () => {
    const original = createGeotaggedJpeg({orientation: 3});
    const expected = sanitize(original);
    const segmentArbitrary = fc
      .tuple(fc.integer({min: 0xe0, max: 0xef}), fc.uint8Array({maxLength: 200, size: 'max'}))
      .map(([marker, payload]) => createJpegSegment(marker, payload));
    const property = fc.property(fc.array(segmentArbitrary, {maxLength: 3}), segments =>
      sanitize(Buffer.concat([original.subarray(0, 2), ...segments, original.subarray(2)])).equals(
        expected,
      ),
    );
    fc.assert(property, OPTIONS);
  });
});
