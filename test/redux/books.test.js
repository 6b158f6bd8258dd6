import {getMomentRange} from '../../src/domain/corrections';
import {HOUR_MS} from '../../src/domain/time';
import {getHeatLevel} from '../../src/domain/yearReview';
import {selectBook, selectBookCover, selectYearReview} from '../../src/redux/books/selectors';
import {coverChosen, coverReset} from '../../src/redux/books/slice';
import {connectionChanged} from '../../src/redux/connections/slice';
import {removeConnection} from '../../src/redux/connections/thunks';
import {removeMedia} from '../../src/redux/media/thunks';
import {selectMemoryItems} from '../../src/redux/memories/selectors';
import {editMomentTimes} from '../../src/redux/moments/correctionThunks';
import {deleteMoment, saveNote} from '../../src/redux/moments/thunks';
import {addLocationPoint, namePoint} from '../../src/redux/places/thunks';
import {createClipRow, createClosedMoment, createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp} from '../factories/createTestApp';

const monthKey = '2026-09';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection();
});

const addMomentOn = (day, fields) =>
  app.addMoment({connectionId, startAt: `${day}T12:00Z`, ...fields});

const addPlace = async (moment, name) => {
  const point = await app.dispatch(addLocationPoint(moment.id));
  app.dispatch(namePoint(moment.id, point.id, name));
};

const hideConnection = () =>
  app.dispatch(connectionChanged({connectionId, changes: {isHidden: true}}));

const getBook = (key = monthKey) => selectBook(app.getState(), key);

describe('a book', () => {
  test('counts time with two people at once only once', async () => {
    addMomentOn('2026-09-05', {durationMs: 3 * HOUR_MS});
    addMomentOn('2026-09-05', {
      connectionId: await app.addConnection('Dad'),
      durationMs: 2 * HOUR_MS,
    });

    expect(getBook().summary).toMatchObject({momentCount: 2, durationMs: 3 * HOUR_MS});
  });

  test('marks a favorite on the date on which it was recorded', () => {
    app.addMoment({connectionId, startAt: '2026-05-31T20:30Z', offsetMinutes: 720, favorite: true});

    expect(getBook('2026-05')).toBeNull();
    expect(getBook('2026-06').days).toMatchObject({'2026-06-01': {hasFavorite: true}});
  });

  test('counts a moment once for a place at which it has two points', async () => {
    const moment = addMomentOn('2026-09-05');
    await addPlace(moment, 'Pier');
    await addPlace(moment, 'Pier');

    expect(getBook().places).toMatchObject([{name: 'Pier', moments: [{id: moment.id}]}]);
  });

  test('is not computed again when a moment of another month is edited', () => {
    addMomentOn('2026-09-05');
    const {id} = addMomentOn('2026-10-05');
    const book = getBook();
    app.dispatch(saveNote(id, 'Picnic'));

    expect(getBook()).toBe(book);
    expect(getBook('2026-10').noteMoments).toHaveLength(1);
  });
});

describe('the cover', () => {
  const [olderPhoto, newerPhoto, plainPhoto] = [1, 2, 3].map(createdAt =>
    createPhotoRow({createdAt}),
  );
  let plainMoment;

  const getCover = () => selectBookCover(app.getState(), monthKey);
  const choosePlainPhoto = () => app.dispatch(coverChosen({monthKey, mediaId: plainPhoto.id}));

  beforeEach(() => {
    addMomentOn('2026-09-01', {favorite: true, media: [olderPhoto]});
    addMomentOn('2026-09-02', {favorite: true, media: [newerPhoto, createClipRow()]});
    plainMoment = addMomentOn('2026-09-03', {media: [plainPhoto]});
  });

  test('is by default the newest photo of a favorite moment', () => {
    expect(getCover()).toEqual(newerPhoto);
  });

  test('is the chosen photo after an edit of its moment and a restart', async () => {
    choosePlainPhoto();
    app.dispatch(saveNote(plainMoment.id, 'Picnic'));
    await app.launchApp();

    expect(getCover()).toEqual(plainPhoto);
  });

  test.each([
    ['it is reset', () => coverReset(monthKey)],
    ['its photo is deleted', () => removeMedia(plainMoment.id, plainPhoto.id)],
    ['its moment is deleted', () => deleteMoment(plainMoment.id)],
    [
      'its moment moves to another month',
      () => editMomentTimes(plainMoment.id, getMomentRange(createClosedMoment())),
    ],
  ])('returns to the default when %s', async (title, createAction) => {
    choosePlainPhoto();
    await app.dispatch(createAction());

    expect(getCover()).toEqual(newerPhoto);
    expect(app.getState().books).toEqual({});
  });

  test("is never by default a hidden person's photo, which stays in the book", () => {
    hideConnection();

    expect(getCover()).toBeNull();
    expect(getBook().photos).toHaveLength(3);
  });

  test('stays when its person is removed and the moments are kept', async () => {
    await app.dispatch(removeConnection(connectionId, {keepMoments: true}));

    expect(getCover()).toEqual(newerPhoto);
  });
});

test('Memories lists enriched moments newest first, under the months that have one', () => {
  const favorite = addMomentOn('2026-07-01', {favorite: true});
  addMomentOn('2026-08-01');
  const withClip = addMomentOn('2026-09-01', {media: [createClipRow()]});
  const withNote = addMomentOn('2026-09-02', {note: 'Picnic'});

  expect(selectMemoryItems(app.getState())).toEqual([
    '2026-09',
    withNote,
    withClip,
    '2026-07',
    favorite,
  ]);
});

describe('the year in review', () => {
  const getReview = () => selectYearReview(app.getState(), '2026');

  test('totals its own months, with shared time counted once', async () => {
    const dadId = await app.addConnection('Dad');
    addMomentOn('2025-12-31');
    addMomentOn('2026-01-01');
    addMomentOn('2026-03-01', {durationMs: 3 * HOUR_MS});
    addMomentOn('2026-03-01', {connectionId: dadId});

    expect(getReview()).toMatchObject({
      totals: {momentCount: 3, durationMs: 4 * HOUR_MS},
      dayCount: 2,
      fullestMonth: {monthKey: '2026-03'},
      people: [
        {connectionId, momentCount: 2, durationMs: 4 * HOUR_MS},
        {connectionId: dadId, momentCount: 1, durationMs: HOUR_MS},
      ],
    });
  });

  test('merges a place across months', async () => {
    await addPlace(addMomentOn('2026-01-01'), 'Market');
    await addPlace(addMomentOn('2026-01-02'), 'Pier');
    await addPlace(addMomentOn('2026-03-01'), 'Pier');

    expect(getReview().places.map(place => [place.name, place.moments.length])).toEqual([
      ['Pier', 2],
      ['Market', 1],
    ]);
  });

  test('gives a longer day a higher heat level', () => {
    [0.5, 1, 3, 6].forEach((hours, index) =>
      addMomentOn(`2026-01-0${index + 2}`, {durationMs: hours * HOUR_MS}),
    );

    expect([1, 2, 3, 4, 5].map(day => getHeatLevel(getReview().days[`2026-01-0${day}`]))).toEqual([
      0, 1, 2, 3, 4,
    ]);
  });

  test('spreads 12 favorite photos over the year', () => {
    for (const month of ['01', '05', '09']) {
      addMomentOn(`2026-${month}-01`, {
        favorite: true,
        media: Array.from({length: 20}, () => createPhotoRow()),
      });
    }
    const {favoritePhotos} = getReview();

    expect(new Set(favoritePhotos.map(photo => photo.media)).size).toBe(12);
    expect(new Set(favoritePhotos.map(photo => photo.moment)).size).toBe(3);
  });

  test("leaves out a hidden person's photos, but not their time", () => {
    addMomentOn('2026-01-01', {favorite: true, media: [createPhotoRow()]});
    hideConnection();

    expect(getReview()).toMatchObject({favoritePhotos: [], totals: {momentCount: 1}});
  });
});
