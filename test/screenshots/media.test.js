import {SECOND_MS} from '../../src/domain/time';
import {momentSaved} from '../../src/redux/moments/slice';
import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';
import {createClipRow, createPhotoRow} from '../factories/createClosedMoment';
import {createJpeg} from '../factories/createImageBytes';

const openSampleMoment = async (isMatch, options) => {
  const preview = await openPreview({data: 'sample', ...options});
  const moments = Object.values((await preview.phoneA.getState()).moments).flat();
  const moment = moments.findLast(isMatch);
  await preview.phoneA.navigate('Moment', {momentId: moment.id});
  return {...preview, moment};
};

const isFull = ({media, points}) => media.length >= 4 && points.length > 0;
const isEmpty = ({media, points}) => media.length === 0 && points.length === 0;

const scrollTo = locator => locator.evaluate(element => element.scrollIntoView({block: 'start'}));

test('photos and the viewer', async () => {
  const {phoneA} = await openSampleMoment(isFull);
  await phoneA.getByText(/^Photos/).waitFor();
  await captureScreen(phoneA, 'media-photos');

  await phoneA.getByRole('button', /^Open photo 2/).click();
  await phoneA.getByText('Save to gallery').waitFor();
  await captureScreen(phoneA, 'media-viewer');

  await phoneA.pressButton('Delete photo');
  await captureScreen(phoneA, 'media-delete-photo');
});

test('clips and places', async () => {
  const {phoneA} = await openSampleMoment(isFull, {osA: 'ios'});
  await scrollTo(phoneA.getByText(/^Clips/));
  await phoneA.pressButton('Play clip 1');
  await captureScreen(phoneA, 'media-clips-and-places');

  await phoneA.pressButton('Name place');
  await phoneA.getByText('Saved places nearby').waitFor();
  await captureScreen(phoneA, 'media-name-place');

  await phoneA.getByRole('button', /^Rename/).click();
  await captureScreen(phoneA, 'media-rename-place');

  await phoneA.pressButton('Close');
  await phoneA.pressButton('Open in maps');
  await phoneA.getByText('Apple Maps').waitFor();
  await captureScreen(phoneA, 'media-open-in-maps');
});

test('empty sections and recording', async () => {
  const {phoneA, advanceTime} = await openSampleMoment(isEmpty);
  await phoneA.getByText('Record a clip').waitFor();
  await captureScreen(phoneA, 'media-empty');

  await scrollTo(phoneA.getByText(/^Clips/));
  await phoneA.pressButton('Record a clip');
  await phoneA.getByRole('timer').waitFor();
  await advanceTime(2 * SECOND_MS);
  await captureScreen(phoneA, 'media-recording');
});

test('the largest text, with a name of 60 characters', async () => {
  const {phoneA} = await openSampleMoment(isFull);
  await phoneA.dispatch(settingsChanged({textScale: 2}));
  await phoneA.pressButton('Name place');
  await phoneA
    .getByLabel('Or type a name')
    .fill('The little terrace behind the bakery, at the top of the hill');
  await captureScreen(phoneA, 'media-name-place-large-text');

  await phoneA.pressButton('Save');
  await scrollTo(phoneA.getByText(/^Clips/));
  await captureScreen(phoneA, 'media-large-text');
});

test('failures', async () => {
  const {phoneA} = await openSampleMoment(isEmpty);
  await phoneA.pressButton('Add photos from gallery');
  await phoneA.chooseFiles([
    {name: 'good.jpg', mimeType: 'image/jpeg', buffer: createJpeg()},
    {name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged')},
  ]);
  await phoneA.getByText(/^A picture couldn’t be read/).waitFor();
  await captureScreen(phoneA, 'media-unreadable-photo');

  await phoneA.updateSettings({location: 'off'});
  await phoneA.pressButton('Add my location');
  await captureScreen(phoneA, 'media-confirm-location');

  await phoneA.pressButton('Add where I am now');
  await scrollTo(phoneA.getByText(/^Location is turned off/));
  await captureScreen(phoneA, 'media-location-off');
});

test('a refused permission and a missing photo', async () => {
  const {phoneA, moment} = await openSampleMoment(isEmpty);
  await phoneA.setPermission('microphone', 'blocked');
  await phoneA.pressButton('Record a clip');
  await phoneA.getByText('The microphone isn’t allowed').waitFor();
  await captureScreen(phoneA, 'media-permission-refused');

  await phoneA.pressButton('Not now');
  await phoneA.dispatch(momentSaved({moment: {...moment, media: [createPhotoRow()]}}));
  await captureScreen(phoneA, 'media-missing-photo');
});

test('limits and a missing clip', async () => {
  const {phoneA, moment} = await openSampleMoment(isFull);
  const copyRow = (kind, count) =>
    Array.from({length: count}, (unused, index) => ({
      ...moment.media.find(row => row.kind === kind),
      id: `${kind}-${index}`,
    }));
  const media = [...copyRow('photo', 20), createClipRow(), ...copyRow('clip', 4)];
  await phoneA.dispatch(momentSaved({moment: {...moment, media}}));
  await scrollTo(phoneA.getByRole('button', 'Open photo 20 of 20'));
  await captureScreen(phoneA, 'media-limits');
});
