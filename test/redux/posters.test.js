import {createPosterContent, DEFAULT_POSTER_OPTIONS} from '../../src/domain/posters';
import {HOUR_MS} from '../../src/domain/time';
import {selectBadge} from '../../src/redux/badges/selectors';
import {connectionChanged} from '../../src/redux/connections/slice';
import {selectPosterConnections, selectPosterSource} from '../../src/redux/posters/selectors';
import {savePoster, sharePoster} from '../../src/redux/posters/thunks';
import {createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp, TEST_START_TIME_MS} from '../factories/createTestApp';

const monthKey = '2026-10';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe('the content', () => {
  const mayaPhotos = Array.from({length: 8}, () => createPhotoRow());
  const dadPhoto = createPhotoRow();
  let mayaId;
  let dadId;

  const getContent = (changes, coverMediaId) => {
    const options = {...DEFAULT_POSTER_OPTIONS, showsNote: true, showsNames: true, ...changes};
    const source = selectPosterSource(app.getState(), monthKey, options.connectionId);
    return createPosterContent({monthKey, source, options, coverMediaId});
  };

  const listMedia = content => content.photos.map(photo => photo.media);

  beforeEach(async () => {
    mayaId = await app.addConnection('Maya');
    dadId = await app.addConnection('Dad');
    app.addMoment({
      connectionId: mayaId,
      durationMs: 3 * HOUR_MS,
      favorite: true,
      note: 'Warm\n\nevening',
      media: mayaPhotos,
    });
    app.addMoment({
      connectionId: dadId,
      startAt: '2026-10-12T12:00Z',
      note: 'Ridge',
      media: [dadPhoto],
    });
  });

  test('for one person has only their figures, photos, note and name', () => {
    expect(getContent({connectionId: dadId})).toMatchObject({
      stats: {momentCount: 1, durationMs: HOUR_MS, dayKeys: ['2026-10-12']},
      photos: [{media: dadPhoto}],
      note: 'Ridge',
      names: ['Dad'],
    });
  });

  test("for one person ignores a choice of another person's photo", () => {
    expect(getContent({connectionId: dadId, photoIds: [mayaPhotos[0].id]}).photos).toEqual([]);
  });

  test('for everyone has nothing of a hidden person', () => {
    app.dispatch(connectionChanged({connectionId: mayaId, changes: {isHidden: true}}));

    expect(getContent()).toEqual(getContent({connectionId: dadId}));
    expect(selectPosterConnections(app.getState(), monthKey).map(({id}) => id)).toEqual([dadId]);
  });

  test('suggests 6 photos: the cover, then one of each moment, then more', () => {
    expect(listMedia(getContent({}, mayaPhotos[7].id))).toEqual([
      mayaPhotos[7],
      mayaPhotos[0],
      dadPhoto,
      ...mayaPhotos.slice(1, 4),
    ]);
  });

  test('has the chosen photos in the order of choice', () => {
    expect(listMedia(getContent({photoIds: [dadPhoto.id, mayaPhotos[2].id]}))).toEqual([
      dadPhoto,
      mayaPhotos[2],
    ]);
  });

  test("suggests a favorite's note, as one paragraph", () => {
    expect(getContent().note).toBe('Warm evening');
  });

  test('with stats off dates no day and no photo', () => {
    const content = getContent({showsStats: false});

    expect(content.stats).toBeNull();
    expect(content.photos.map(photo => photo.dayKey)).toEqual(Array(6).fill(null));
  });
});

describe('exporting', () => {
  const capture = {viewRef: {}, size: {widthPx: 1080, heightPx: 1350}};

  const getBadge = () => selectBadge(app.getState(), 'firstPoster', null);
  const listImagePaths = () =>
    [...app.fakes.fileStore.files.keys()].filter(path => path.endsWith('.png'));

  test.each([savePoster, sharePoster])('%p earns First poster, once', async exportPoster => {
    await app.dispatch(exportPoster(capture));
    await app.advanceTime(1000);
    await app.dispatch(exportPoster(capture));

    expect(app.getState().badges).toMatchObject([
      {id: 'firstPoster', earnedAt: TEST_START_TIME_MS},
    ]);
  });

  test('a dismissed share sheet earns no badge', async () => {
    app.fakes.sharing.shareFile = async () => false;
    await app.dispatch(sharePoster(capture));

    expect(getBadge()).toBeNull();
  });

  test('a failed save earns no badge and leaves no file', async () => {
    app.fakes.gallery.saveImage = () => Promise.reject(new Error('Disk is full'));

    await expect(app.dispatch(savePoster(capture))).rejects.toThrow('Disk is full');
    expect(getBadge()).toBeNull();
    expect(listImagePaths()).toEqual([]);
  });

  test('a shared file stays for the receiving app until the next launch', async () => {
    await app.dispatch(sharePoster(capture));
    await app.dispatch(savePoster(capture));
    expect(listImagePaths()).toHaveLength(1);
    await app.launchApp();

    expect(listImagePaths()).toEqual([]);
  });
});
