import {addPhotos, pickPhoto, savePhotoToGallery} from '../../src/redux/media/photoThunks';
import {selectPhotoImport} from '../../src/redux/media/selectors';
import {removeMedia} from '../../src/redux/media/thunks';
import {deleteMoment} from '../../src/redux/moments/thunks';
import {replaceAllData} from '../../src/redux/session/thunks';
import {createAppWithMoment} from '../factories/createAppWithMoment';
import {createPhotoRow} from '../factories/createClosedMoment';
import {
  createGeotaggedJpeg,
  createJpeg,
  createPng,
  PRIVATE_TEXT,
  readSoleOrientation,
} from '../factories/createImageBytes';
import {moveDocumentsDirectory} from '../fakes/moveDocumentsDirectory';

const createPhotoRows = count => Array.from({length: count}, () => createPhotoRow());

const importPhotos = async ({app, momentId}, photos, source = 'gallery') => {
  app.fakes.photoPicker.nextPhotos = photos;
  const {addedCount, errors} = await app.dispatch(addPhotos(momentId, source));
  return {addedCount, errorCodes: errors.map(error => error.code)};
};

/** Runs `action` once, just after the next write of a file. */
const runAfterNextWrite = ({fileStore}, action) => {
  const {writeBytes} = fileStore;
  fileStore.writeBytes = async (path, bytes) => {
    fileStore.writeBytes = writeBytes;
    await writeBytes(path, bytes);
    await action();
  };
};

test('stores a geotagged photo without GPS data, under a neutral relative name', async () => {
  const context = await createAppWithMoment();
  await importPhotos(context, [createGeotaggedJpeg()], 'camera');
  const [row] = context.getMoment().media;
  expect(row.fileName).toBe(`${row.id}.jpg`);
  expect(context.readMediaFile(row)).toHaveLength(row.byteCount);
  expect(context.readMediaFile(row).includes(PRIVATE_TEXT)).toBe(false);
});

test('keeps EXIF orientation 6 in the stored photo and its gallery copy', async () => {
  const context = await createAppWithMoment();
  await importPhotos(context, [createGeotaggedJpeg({orientation: 6})]);
  const [row] = context.getMoment().media;
  await context.app.dispatch(savePhotoToGallery(row));
  expect(readSoleOrientation(context.readMediaFile(row))).toBe(6);
  expect(readSoleOrientation(context.app.fakes.gallery.savedImages[0])).toBe(6);
});

test('stores a PNG screenshot as .png, whatever the picker calls it', async () => {
  const context = await createAppWithMoment();
  await importPhotos(context, [createPng()]);
  expect(context.getMoment().media[0].fileName).toMatch(/\.png$/);
});

test('finds a photo after the documents directory moves', async () => {
  const context = await createAppWithMoment();
  const {app} = context;
  await importPhotos(context, [createJpeg()]);
  const expectedBytes = context.readMediaFile(context.getMoment().media[0]);
  moveDocumentsDirectory(app.fakes);
  await app.launchApp();
  expect(context.readMediaFile(context.getMoment().media[0])).toEqual(expectedBytes);
});

test('adds the other photos when one is unreadable', async () => {
  const context = await createAppWithMoment();
  const result = await importPhotos(context, [createJpeg(), Buffer.from('text'), createPng()]);
  expect(result).toEqual({addedCount: 2, errorCodes: ['UNREADABLE_PHOTO']});
  expect(context.getMoment().media).toHaveLength(2);
});

test('treats a picked path without a file as unreadable', async () => {
  const context = await createAppWithMoment();
  context.app.fakes.photoPicker.pickFromGallery = async () => [{path: '/absent.jpg'}];
  expect((await importPhotos(context, [])).errorCodes).toEqual(['UNREADABLE_PHOTO']);
});

test('reports progress for each photo, and then ends the import', async () => {
  const context = await createAppWithMoment();
  const {app} = context;
  const states = [selectPhotoImport(app.getState())];
  app.store.subscribe(() => states.push(selectPhotoImport(app.getState())));
  await importPhotos(context, [createJpeg(), createJpeg()]);
  const counts = states
    .filter((state, index) => state !== states[index - 1])
    .map(state => state && `${state.completedCount}/${state.totalCount}`);
  expect(counts).toEqual([null, '0/2', '1/2', null]);
});

test('refuses a second import while the first is storing its photos', async () => {
  const context = await createAppWithMoment();
  const handleError = jest.fn();
  runAfterNextWrite(context.app.fakes, () =>
    context.app.dispatch(pickPhoto('gallery')).catch(handleError),
  );
  expect((await importPhotos(context, [createJpeg(), createJpeg()])).addedCount).toBe(2);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({code: 'IMPORT_RUNNING'}));
});

test('imports again after a picker that never resolved', async () => {
  const context = await createAppWithMoment();
  context.app.fakes.photoPicker.takePhoto = () => new Promise(() => {});
  importPhotos(context, [], 'camera');
  expect((await importPhotos(context, [createJpeg()])).addedCount).toBe(1);
});

test('asks the picker for no more than the free slots', async () => {
  const context = await createAppWithMoment({media: createPhotoRows(18)});
  const result = await importPhotos(context, [createJpeg(), createJpeg(), createJpeg()]);
  expect(result).toEqual({addedCount: 2, errorCodes: []});
});

test('stops at 20 photos when the picker ignores its limit', async () => {
  const context = await createAppWithMoment({media: createPhotoRows(19)});
  const {photoPicker} = context.app.fakes;
  const {pickFromGallery} = photoPicker;
  photoPicker.pickFromGallery = () => pickFromGallery(Infinity);
  const result = await importPhotos(context, [createJpeg(), createJpeg()]);
  expect(result).toEqual({addedCount: 1, errorCodes: ['LIMIT_REACHED']});
  expect(context.listFilePaths()).toHaveLength(20);
});

test('refuses a 21st photo before opening the picker', async () => {
  const context = await createAppWithMoment({media: createPhotoRows(20)});
  await expect(importPhotos(context, [createJpeg()])).rejects.toMatchObject({
    code: 'LIMIT_REACHED',
  });
  expect(context.app.fakes.photoPicker.nextPhotos).toHaveLength(1);
});

test('leaves neither a row nor a partial file when the disk is full', async () => {
  const context = await createAppWithMoment();
  context.app.fakes.fileStore.capacityByteCount = createJpeg().length * 3.5;
  const result = await importPhotos(context, [createJpeg(), createJpeg()]);
  expect(result).toEqual({addedCount: 1, errorCodes: ['DISK_FULL']});
  expect(context.getMoment().media).toHaveLength(1);
  expect(context.listFilePaths()).toHaveLength(1);
});

test('leaves no file when the moment is deleted during the import', async () => {
  const context = await createAppWithMoment();
  const {app, momentId} = context;
  runAfterNextWrite(app.fakes, () => app.dispatch(deleteMoment(momentId)));
  expect((await importPhotos(context, [createJpeg()])).errorCodes).toEqual(['MOMENT_DELETED']);
  expect(context.listFilePaths()).toEqual([]);
});

test('adds no row without a file when a restore replaces the data during the import', async () => {
  const context = await createAppWithMoment();
  const {app} = context;
  runAfterNextWrite(app.fakes, async () =>
    app.dispatch(replaceAllData(await app.services.storage.createGeneration(), app.getState())),
  );
  expect((await importPhotos(context, [createJpeg()])).errorCodes).toEqual(['MOMENT_DELETED']);
  expect(context.getMoment().media).toEqual([]);
  expect(context.listFilePaths()).toEqual([]);
});

test('deletes the file with its row', async () => {
  const media = createPhotoRows(2);
  const {app, momentId, getMoment, listFilePaths} = await createAppWithMoment({media});
  await app.dispatch(removeMedia(momentId, media[0].id));
  expect(getMoment().media).toEqual([media[1]]);
  expect(listFilePaths()).toEqual([app.services.storage.getMediaPath(media[1].fileName)]);
});

test('clears the picker’s cached copies at launch, but not after a failed load', async () => {
  const {app, listFilePaths} = await createAppWithMoment();
  app.fakes.photoPicker.nextPhotos = [createGeotaggedJpeg()];
  await app.fakes.photoPicker.takePhoto();
  jest.spyOn(app.fakes.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('Read failed'));
  await app.launchApp();
  expect(listFilePaths()).toHaveLength(1);
  await app.launchApp();
  expect(listFilePaths()).toEqual([]);
});

test('pickPhoto stores one sanitized photo and returns its row', async () => {
  const {app, listFilePaths, readMediaFile} = await createAppWithMoment();
  app.fakes.photoPicker.nextPhotos = [createGeotaggedJpeg()];
  const row = await app.dispatch(pickPhoto('gallery'));
  expect(readMediaFile(row).includes(PRIVATE_TEXT)).toBe(false);
  expect(listFilePaths()).toHaveLength(1);
});

test('pickPhoto returns null when the picker is dismissed', async () => {
  const {app} = await createAppWithMoment();
  expect(await app.dispatch(pickPhoto('camera'))).toBeNull();
});
