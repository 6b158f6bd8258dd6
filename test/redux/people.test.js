import {PNG} from 'pngjs';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {
  choosePicture,
  pauseConnection,
  removeConnection,
  saveNickname,
  savePicture,
} from '../../src/redux/connections/thunks';
import {
  selectFirstMoment,
  selectLongestMoment,
  selectMonthDurationMs,
  selectPeopleSections,
  selectTotalDurationMs,
} from '../../src/redux/people/selectors';
import {createTestApp} from '../factories/createTestApp';

let app;
let connectionId;

const getConnection = () => app.getState().connections[connectionId];

const listMediaFileNames = () =>
  [...app.fakes.fileStore.files.keys()]
    .filter(path => path.includes('/media/'))
    .map(path => path.split('/').at(-1));

const pickPicture = () => {
  app.fakes.photoPicker.nextPhotos = [PNG.sync.write(new PNG({width: 2, height: 2}))];
  return app.dispatch(choosePicture(connectionId, 'gallery'));
};

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
});

describe('selectors', () => {
  const addMoment = (startAt, hourCount, id = connectionId) =>
    app.addMoment({connectionId: id, startAt, durationMs: hourCount * HOUR_MS});

  test('order people by state and list removed ones separately', async () => {
    const removedId = await app.addConnection('Theo');
    const activeId = await app.addConnection('Dad');
    app.dispatch(pauseConnection(connectionId));
    await app.dispatch(removeConnection(removedId, {keepMoments: true}));

    expect(selectPeopleSections(app.getState())).toEqual({
      currentIds: [activeId, connectionId],
      removedIds: [removedId],
    });
  });

  test('total only the moments with one person', async () => {
    addMoment('2026-09-10T12:00:00Z', 2);
    addMoment('2026-10-10T12:00:00Z', 3);
    addMoment('2026-10-10T12:00:00Z', 7, await app.addConnection('Dad'));

    expect(selectTotalDurationMs(app.getState(), connectionId)).toBe(5 * HOUR_MS);
    expect(selectMonthDurationMs(app.getState(), connectionId, '2026-10')).toBe(3 * HOUR_MS);
  });

  test('find the first moment and the earliest of the longest', () => {
    addMoment('2026-10-10T12:00:00Z', 4);
    const longestMoment = addMoment('2026-03-10T12:00:00Z', 4);
    const firstMoment = addMoment('2025-12-10T12:00:00Z', 1);

    expect(selectFirstMoment(app.getState(), connectionId)).toEqual(firstMoment);
    expect(selectLongestMoment(app.getState(), connectionId)).toEqual(longestMoment);
  });
});

describe('nickname', () => {
  test.each([
    ['  My   love\u202e ', 'My love'],
    ['   ', null],
  ])('stores %j as %j', (text, expectedNickname) => {
    app.dispatch(saveNickname(connectionId, 'Previous'));
    app.dispatch(saveNickname(connectionId, text));
    expect(getConnection().nickname).toBe(expectedNickname);
  });

  test('names the person in the moment notification', async () => {
    app.dispatch(saveNickname(connectionId, 'Mimi'));
    await app.stayTogether(connectionId, MINUTE_MS);
    expect(JSON.stringify(app.fakes.notifier.listNotifications())).toContain('Mimi');
  });
});

describe('picture', () => {
  test('deletes the file of a replaced picture', async () => {
    await pickPicture();
    await pickPicture();
    expect(listMediaFileNames()).toEqual([getConnection().picture.fileName]);
  });

  test('deletes the file of a removed picture', async () => {
    await pickPicture();
    await app.dispatch(savePicture(connectionId, null));
    expect(listMediaFileNames()).toEqual([]);
  });

  test('stays when the picker is dismissed', async () => {
    await pickPicture();
    const {picture} = getConnection();
    await app.dispatch(choosePicture(connectionId, 'gallery'));
    expect(getConnection().picture).toBe(picture);
  });

  test('leaves no file if the connection is deleted during the import', async () => {
    await Promise.all([
      pickPicture(),
      app.dispatch(removeConnection(connectionId, {keepMoments: false})),
    ]);
    expect(listMediaFileNames()).toEqual([]);
  });
});

test('the nickname, picture, mute and hide settings survive a restart', async () => {
  app.dispatch(saveNickname(connectionId, 'Mimi'));
  await pickPicture();
  app.dispatch(connectionChanged({connectionId, changes: {isMuted: true, isHidden: true}}));
  const {picture} = getConnection();
  await app.launchApp();

  expect(getConnection()).toMatchObject({nickname: 'Mimi', picture, isMuted: true, isHidden: true});
  expect(listMediaFileNames()).toEqual([picture.fileName]);
});
