import jpeg from 'jpeg-js';
import {PNG} from 'pngjs';
import {MINUTE_MS} from '../../src/domain/time';
import {createExif, createJpegSegment, PRIVATE_TEXT} from '../factories/createImageBytes';
import {openPreview} from './harness/openPreview';
import {savePoster} from './savePoster';

const [RED, BLUE, WHITE] = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
  [255, 255, 255, 255],
];

/** A geotagged JPEG with EXIF orientation 6, which turns its left half into the top half. */
const createRotatedJpeg = (leftColor, rightColor) => {
  const [width, height] = [80, 64];
  const pixels = Array.from({length: width * height}, (_, index) =>
    index % width < width / 2 ? leftColor : rightColor,
  );
  const {data} = jpeg.encode({width, height, data: Buffer.from(pixels.flat())}, 95);
  const exifSegment = createJpegSegment(0xe1, 'Exif\0\0', createExif({orientation: 6}));
  return Buffer.concat([data.subarray(0, 2), exifSegment, data.subarray(2)]);
};

/** Opens a book whose cover is the photo `bytes`, which the picker returns without re-encoding. */
const openBookWithCover = async bytes => {
  const {phoneA, advanceTime} = await openPreview({data: 'paired', distance: 'near'});
  await advanceTime(3 * MINUTE_MS);
  await phoneA.evaluate(
    async (phone, byteValues) => {
      const {fileStore, photoPicker} = (await phone.waitForApp()).services;
      const path = `${fileStore.cacheDirectory}/picked.jpg`;
      await fileStore.writeBytes(path, Uint8Array.from(byteValues));
      photoPicker.pickFromGallery = async () => [{path}];
    },
    [...bytes],
  );
  const [{id: momentId}] = (await phoneA.getState()).moments['2026-10'];
  await phoneA.navigate('Moment', {momentId});
  await phoneA.pressButton('Add photos from gallery');
  await phoneA.getByText('Photos · 1 of 20').waitFor();
  await phoneA.navigate('Book', {monthKey: '2026-10'});
  await phoneA.pressButton('Choose cover');
  await phoneA.getByRole('radio', /^Photo 1/).click();
  await phoneA.getByText('Cover changed').waitFor();
  return phoneA;
};

const saveCoverPoster = async phone => {
  await phone.pressButton('Make poster');
  await phone.getByRole('radio', 'Cover').click();
  return savePoster(phone);
};

const getPixel = ({data, width, height}, xFraction, yFraction) => {
  const offset = 4 * (Math.floor(yFraction * height) * width + Math.floor(xFraction * width));
  return [...data.subarray(offset, offset + 3)];
};

/** Returns the stronger of red and blue in the top right and the bottom left of a PNG. */
const listCornerColors = pngBytes =>
  [
    [0.95, 0.3],
    [0.02, 0.7],
  ].map(position => {
    const [red, , blue] = getPixel(PNG.sync.read(pngBytes), ...position);
    return red > blue ? 'red' : 'blue';
  });

test('a geotagged JPEG with orientation 6 is upright on the cover and the poster, without GPS', async () => {
  const phone = await openBookWithCover(createRotatedJpeg(RED, BLUE));
  const coverBytes = await phone.getByLabel('Cover photo').first().screenshot();
  const posterBytes = await saveCoverPoster(phone);

  expect(listCornerColors(coverBytes)).toEqual(['red', 'blue']);
  expect(listCornerColors(posterBytes)).toEqual(['red', 'blue']);
  expect(posterBytes.includes(PRIVATE_TEXT)).toBe(false);
  expect((await phone.listOutputs())[0].fileName).toMatch(/^poster-[0-9a-f]{8}\.png$/);
});

test('the Cover style keeps a contrast of 4.5:1 for white text on a white photo', async () => {
  // The lightest gray against which white reaches 4.5:1.
  const MAX_GRAY_LEVEL = 0x76;
  const image = PNG.sync.read(
    await saveCoverPoster(await openBookWithCover(createRotatedJpeg(WHITE, WHITE))),
  );

  // In the left margin: level with the year's baseline, then with the top of the figures.
  for (const yFraction of [0.21, 0.86]) {
    expect(Math.max(...getPixel(image, 0.02, yFraction))).toBeLessThanOrEqual(MAX_GRAY_LEVEL);
  }
  expect(getPixel(image, 0.02, 0.5)).toEqual([255, 255, 255]);
});
