import {sanitizePhoto} from '../../src/domain/images/sanitizePhoto';
import {SECOND_MS} from '../../src/domain/time';
import {createGeotaggedJpeg, createGif, createPng} from '../factories/createImageBytes';
import {openPage} from './harness/chromium';
import {openPreview} from './harness/openPreview';

/** Opens the moment that pairing started, with photos of the sample scenes `sceneNames`. */
const openMomentWithPhotos = async sceneNames => {
  const preview = await openPreview({data: 'paired', distance: 'near'});
  const {phoneA} = preview;
  await preview.advanceTime(180 * SECOND_MS);
  const [{id: momentId}] = Object.values((await phoneA.getState()).moments).flat();
  await phoneA.navigate('Moment', {momentId});
  await phoneA.pressButton('Add photos from gallery');
  await phoneA.choosePhotos(sceneNames);
  await phoneA.getByText(`Photos · ${sceneNames.length} of 20`).waitFor();
  return {...preview, momentId};
};

const openViewer = async () => {
  const {phoneA, page} = await openMomentWithPhotos(['beach', 'cafe']);
  await phoneA.pressButton('Open photo 1 of 2');
  const photo = phoneA.getByLabel('Photo 1 of 2', {exact: true}).first();
  await photo.waitFor();
  const {x, y, width, height} = await phoneA.screen.boundingBox();
  return {phoneA, page, photo, center: {x: x + width / 2, y: y + height / 2}};
};

const dragLeft = async (page, {x, y}) => {
  await page.mouse.move(x + 120, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, {steps: 12});
  await page.mouse.up();
};

test('a photo, a clip and a named place survive a reload', async () => {
  const {phoneA, momentId, advanceTime, reload} = await openMomentWithPhotos(['picnic']);

  await phoneA.pressButton('Record a clip');
  await phoneA.getByRole('timer').waitFor();
  await advanceTime(12 * SECOND_MS);
  await phoneA.getByText('Clips · 1 of 5').waitFor();

  await phoneA.pressButton('Add my location');
  await phoneA.pressButton('Name place');
  await phoneA.getByLabel('Place name').fill('Corner café');
  await phoneA.pressButton('Save');
  await phoneA.getByText('Place saved').waitFor();

  await reload();
  await phoneA.navigate('Moment', {momentId});

  const image = phoneA.getByRole('button', 'Open photo 1 of 1').locator('img');
  expect(
    await image.evaluate(element => element.decode().then(() => element.naturalWidth)),
  ).toBeGreaterThan(0);
  await phoneA.getByText('0:10').waitFor();
  await phoneA.getByRole('group', 'Corner café').waitFor();
  await phoneA.pressButton('Play clip 1');
  await phoneA.getByRole('button', 'Stop clip 1').waitFor();
});

test('a swipe shows the next photo', async () => {
  const {phoneA, page, center} = await openViewer();
  await dragLeft(page, center);
  await phoneA.getByRole('heading', '2 of 2').waitFor();
  expect(await phoneA.getByRole('button', 'Next photo').isDisabled()).toBe(true);
});

test('a pinch enlarges the photo, and a drag then moves it instead of paging', async () => {
  const {phoneA, page, photo, center} = await openViewer();
  const initialBox = await photo.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({id, x: center.x + offset, y: center.y})),
    });

  await sendTouches('touchStart', [-30, 30]);
  for (let offset = 40; offset <= 150; offset += 10) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);
  const zoomedBox = await photo.boundingBox();
  await dragLeft(page, center);

  expect(zoomedBox.width).toBeGreaterThan(2 * initialBox.width);
  expect((await photo.boundingBox()).x).toBeLessThan(zoomedBox.x - 100);
  expect(await phoneA.getByRole('heading', '1 of 2').isVisible()).toBe(true);
});

test('a double tap enlarges the photo', async () => {
  const {page, photo, center} = await openViewer();
  const initialBox = await photo.boundingBox();
  await page.mouse.dblclick(center.x, center.y, {delay: 20});
  expect((await photo.boundingBox()).width).toBeCloseTo(2.5 * initialBox.width);
});

test.each([
  ['a 24 x 16 JPEG with orientation 6', createGeotaggedJpeg({orientation: 6}), [16, 24]],
  ['a PNG', createPng(), [12, 20]],
  ['a GIF', createGif(), [1, 1]],
])('Chromium decodes %s upright after sanitizing', async (description, original, expectedSize) => {
  const page = await openPage({});
  const size = await page.evaluate(
    async bytes => {
      const {width, height} = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      return [width, height];
    },
    [...sanitizePhoto(original).bytes],
  );
  expect(size).toEqual(expectedSize);
});
