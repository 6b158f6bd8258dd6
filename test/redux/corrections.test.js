import {getMomentRange} from '../../src/domain/corrections';
import {MAX_MOMENT_DURATION_MS} from '../../src/domain/moments';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {selectBookCover, selectBookSummary} from '../../src/redux/books/selectors';
import {addMissedMoment, editMomentTimes} from '../../src/redux/moments/correctionThunks';
import {createClosedMoment, createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp, TEST_START_TIME_MS} from '../factories/createTestApp';

const createRange = (startAt, durationMs = HOUR_MS) =>
  getMomentRange(createClosedMoment({startAt, durationMs}));

const withCode = code => expect.objectContaining({code});

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection();
});

const addMoment = range => app.dispatch(addMissedMoment(connectionId, range));

describe('addMissedMoment', () => {
  test('stores a closed manual moment that survives a restart', async () => {
    const id = addMoment(createRange('2026-10-10T12:00Z'));
    await app.launchApp();
    expect(app.listMoments()).toEqual([createClosedMoment({id, connectionId, isManual: true})]);
  });

  test.each([
    ['FUTURE_TIME', createRange(TEST_START_TIME_MS - HOUR_MS + 1)],
    ['END_NOT_AFTER_START', createRange('2026-10-10T12:00Z', 0)],
    ['END_NOT_AFTER_START', createRange('2026-10-10T12:00Z', -HOUR_MS)],
    ['TOO_LONG', createRange('2026-10-01T12:00Z', MAX_MOMENT_DURATION_MS + 1)],
  ])('throws %s and stores nothing', (code, range) => {
    expect(() => addMoment(range)).toThrow(withCode(code));
    expect(app.listMoments()).toEqual([]);
  });

  test('refuses an overlap with a moment that started in the previous month', () => {
    app.addMoment({connectionId, startAt: '2026-09-30T22:00Z', durationMs: 5 * HOUR_MS});
    expect(() => addMoment(createRange('2026-10-01T02:00Z'))).toThrow(withCode('OVERLAP'));
  });

  test('accepts an overlap with another person', async () => {
    app.addMoment({connectionId: await app.addConnection('Dad'), startAt: '2026-10-10T12:00Z'});
    addMoment(createRange('2026-10-10T12:00Z'));
    expect(app.listMoments()).toHaveLength(2);
  });

  test('starts at the end of a moment that ends within the chosen minute', () => {
    const {endAt} = app.addMoment({connectionId, startAt: '2026-10-10T11:00:40Z'});
    addMoment(createRange('2026-10-10T12:00Z'));
    expect(app.listMoments()[1].startAt).toBe(endAt);
  });

  test('refuses a person who is not connected', () => {
    const action = addMissedMoment('unknown', createRange('2026-10-10T12:00Z'));
    expect(() => app.dispatch(action)).toThrow(withCode('NOT_CONNECTED'));
  });

  test('leaves an ongoing moment open when it adds an earlier one', async () => {
    await app.stayTogether(connectionId, 5 * MINUTE_MS);
    addMoment(createRange('2026-10-10T12:00Z'));
    expect(app.listMoments()[1].state).toBe('open');
  });

  test('ends the current moment when it adds a later one', async () => {
    await app.stayTogether(connectionId, 5 * MINUTE_MS);
    await app.advanceTime(5 * MINUTE_MS);
    addMoment(createRange(TEST_START_TIME_MS + 6 * MINUTE_MS, 3 * MINUTE_MS));
    expect(app.listMoments().map(moment => moment.state)).toEqual(['closed', 'closed']);
  });
});

describe('editMomentTimes', () => {
  test('accepts a range that overlaps only the previous times of the same moment', () => {
    const {id, startAt} = app.addMoment({connectionId});
    app.dispatch(editMomentTimes(id, createRange(startAt, 2 * HOUR_MS)));
    expect(app.listMoments()).toMatchObject([{id, endAt: startAt + 2 * HOUR_MS, isManual: false}]);
  });

  test('moves a moment and its media to another month, also in storage', async () => {
    const media = [createPhotoRow()];
    const {id} = app.addMoment({connectionId, media});
    app.dispatch(editMomentTimes(id, createRange('2026-09-10T12:00Z')));
    await app.launchApp();
    expect(app.getState().moments).toEqual({'2026-09': [expect.objectContaining({id, media})]});
  });

  test('updates the books of both months', () => {
    const photo = createPhotoRow();
    app.addMoment({connectionId, startAt: '2026-10-02T12:00Z'});
    const {id} = app.addMoment({connectionId, favorite: true, media: [photo]});
    const listBooks = () =>
      ['2026-09', '2026-10'].map(monthKey => [
        selectBookSummary(app.getState(), monthKey)?.momentCount,
        selectBookCover(app.getState(), monthKey),
      ]);
    expect(listBooks()).toEqual([
      [undefined, null],
      [2, photo],
    ]);
    app.dispatch(editMomentTimes(id, createRange('2026-09-10T12:00Z')));
    expect(listBooks()).toEqual([
      [1, photo],
      [1, null],
    ]);
  });

  test('refuses an ongoing moment', async () => {
    await app.stayTogether(connectionId, 5 * MINUTE_MS);
    const action = editMomentTimes(app.listMoments()[0].id, createRange('2026-10-10T12:00Z'));
    expect(() => app.dispatch(action)).toThrow(withCode('ONGOING'));
  });

  test('prevents the next sighting from reopening the edited moment', async () => {
    await app.stayTogether(connectionId, 5 * MINUTE_MS);
    await app.advanceTime(11 * MINUTE_MS);
    const [{id, startAt}] = app.listMoments();
    app.dispatch(editMomentTimes(id, createRange(startAt, 8 * MINUTE_MS)));
    app.sightPeer(connectionId);
    expect(app.listMoments()).toMatchObject([{endAt: startAt + 8 * MINUTE_MS}, {state: 'open'}]);
  });
});
