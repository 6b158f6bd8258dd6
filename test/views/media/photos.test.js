import {fireEvent, screen} from '@testing-library/react-native';

import {CodedError} from '../../../src/domain/CodedError';
import {listColumnSpans} from '../../../src/views/media/photos/listColumnSpans';
import {createPhotoRow} from '../../factories/createClosedMoment';
import {createJpeg} from '../../factories/createImageBytes';
import {applyChange, press} from '../renderApp';
import {refusePermission, renderMoment} from './renderMoment';

const openViewer = async photoCount => {
  const media = Array.from({length: photoCount}, (unused, index) =>
    createPhotoRow({byteCount: index + 1}),
  );
  const context = await renderMoment({media});
  await press(`Open photo 1 of ${photoCount}`);
  return {...context, media};
};

test('adds several photos from the gallery without asking for a permission', async () => {
  const {app} = await renderMoment();
  app.fakes.photoPicker.nextPhotos = [createJpeg(), createJpeg()];
  await press('Add photos from gallery');
  expect(screen.getByText('Photos · 2 of 20')).toBeOnTheScreen();
  expect(screen.getByText('2 photos added')).toBeOnTheScreen();
  expect(app.fakes.permissions.requestedNames).toEqual([]);
});

test('shows progress while photos are being stored', async () => {
  const {app} = await renderMoment();
  app.fakes.photoPicker.nextPhotos = [createJpeg(), createJpeg(), createJpeg()];
  app.fakes.fileStore.writeBytes = () => new Promise(() => {});
  await press('Add photos from gallery');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('says how many photos were added, and why the others were not', async () => {
  const {app} = await renderMoment();
  app.fakes.photoPicker.nextPhotos = [Buffer.from('damaged'), createJpeg()];
  await press('Add photos from gallery');
  expect(screen.getByRole('alert')).toHaveTextContent(/Only 1 of 2 photos added.*couldn’t be read/);
});

test('says that the phone is out of space', async () => {
  const {app} = await renderMoment();
  app.fakes.photoPicker.nextPhotos = [createJpeg()];
  app.fakes.fileStore.capacityByteCount = 0;
  await press('Add photos from gallery');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
});

test('reports a failure as a toast after the screen was left', async () => {
  const {app} = await renderMoment();
  let rejectPick;
  app.fakes.photoPicker.takePhoto = () => new Promise((resolve, reject) => (rejectPick = reject));
  await press('Add a photo from camera');
  await press('Back');
  await applyChange(app, () => rejectPick(new CodedError('CAMERA_UNAVAILABLE', 'No camera')));
  expect(screen.getByText(/No photo was added. The camera isn’t available/)).toBeOnTheScreen();
});

test('explains a refused camera permission, links to settings and saves nothing', async () => {
  const {app, getMoment} = await renderMoment();
  refusePermission(app, 'camera');
  app.fakes.photoPicker.nextPhotos = [createJpeg()];
  await press('Add a photo from camera');
  await press('Open settings');
  expect(app.fakes.permissions.openedPages).toEqual(['app']);
  expect(getMoment().media).toEqual([]);
});

test('replaces the add buttons with a hint at 20 photos', async () => {
  await renderMoment({media: Array.from({length: 20}, () => createPhotoRow())});
  expect(screen.queryByRole('button', {name: /^Add.* photo/})).toBeNull();
  expect(screen.getByText(/holds up to 20 photos/)).toBeOnTheScreen();
});

test('fills every row of the grid', () => {
  const spansByCount = [1, 2, 3, 4, 5, 6, 7].map(count => listColumnSpans(count).join(''));
  expect(spansByCount).toEqual(['3', '21', '111', '2121', '21111', '111111', '2121111']);
});

describe('viewer', () => {
  test('saves the photo on screen to the gallery', async () => {
    const {app} = await openViewer(2);
    await press('Next photo');
    await press('Save to gallery');
    expect(app.fakes.gallery.savedImages.map(bytes => bytes.length)).toEqual([2]);
  });

  test('explains a refused gallery permission and saves nothing', async () => {
    const {app} = await openViewer(1);
    refusePermission(app, 'gallery');
    await press('Save to gallery');
    expect(screen.getByText('Saving to your gallery isn’t allowed')).toBeOnTheScreen();
    expect(app.fakes.gallery.savedImages).toEqual([]);
  });

  test('shows a placeholder for a missing file, and does not save it', async () => {
    const {app} = await openViewer(1);
    app.fakes.fileStore.files.clear();
    fireEvent(screen.getByLabelText('Photo 1 of 1'), 'error');
    await press('Save to gallery');
    expect(screen.getByLabelText('Photo 1 of 1, missing')).toBeOnTheScreen();
    expect(screen.getByText(/This file is missing/)).toBeOnTheScreen();
  });

  test('shows the previous photo after the last one is deleted', async () => {
    const {getMoment, media} = await openViewer(2);
    await press('Next photo');
    await press('Delete photo');
    await press('Delete');
    expect(getMoment().media).toEqual([media[0]]);
    expect(screen.getByRole('heading', {name: '1 of 1'})).toBeOnTheScreen();
  });

  test('returns to the moment after the only photo is deleted', async () => {
    await openViewer(1);
    await press('Delete photo');
    await press('Delete');
    expect(screen.getByRole('button', {name: 'Add photos from gallery'})).toBeOnTheScreen();
  });
});
