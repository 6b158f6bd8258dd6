import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {pauseConnection, resumeConnection} from '../../src/redux/connections/thunks';
import {deleteMoment, saveNote, toggleFavorite, updateMoment} from '../../src/redux/moments/thunks';
import {selectIsNearby} from '../../src/redux/presence/selectors';
import {setDetectionEnabled} from '../../src/redux/profile/thunks';
import {viewedMomentChanged} from '../../src/redux/session/slice';
import {createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp, TEST_START_TIME_MS} from '../factories/createTestApp';

let app;
let maya;

const startWithConnection = async options => {
  app = await createTestApp(options);
  maya = await app.addConnection('Maya');
};

const listIntervalsInMinutes = () =>
  app
    .listMoments()
    .map(moment =>
      [moment.startAt, moment.lastSeenAt].map(time => (time - TEST_START_TIME_MS) / MINUTE_MS),
    );

beforeEach(() => startWithConnection());

afterEach(() => expect(app.fakes.reportedErrors).toEqual([]));

describe('opening and closing', () => {
  test('opens a moment at the first sighting', () => {
    app.sightPeer(maya);
    expect(app.listMoments()).toMatchObject([
      {connectionId: maya, startAt: TEST_START_TIME_MS, endAt: null, state: 'open'},
    ]);
  });

  test('keeps a moment open during a gap under 10 minutes', async () => {
    await app.stayTogether(maya, 5 * MINUTE_MS);
    await app.advanceTime(10 * MINUTE_MS - 1);
    expect(app.listMoments()[0].state).toBe('open');
  });

  test('closes a moment at lastSeenAt after 10 minutes without a sighting', async () => {
    await app.stayTogether(maya, 5 * MINUTE_MS);
    await app.advanceTime(10 * MINUTE_MS);
    expect(app.listMoments()).toMatchObject([
      {state: 'closed', endAt: TEST_START_TIME_MS + 5 * MINUTE_MS},
    ]);
  });

  test('reopens a moment 20 minutes after lastSeenAt', async () => {
    await app.stayTogether(maya, 5 * MINUTE_MS);
    await app.advanceTime(20 * MINUTE_MS);
    app.sightPeer(maya);
    expect(app.listMoments()).toMatchObject([{state: 'open', endAt: null}]);
  });

  test('starts a new moment more than 20 minutes after lastSeenAt', async () => {
    await app.stayTogether(maya, 5 * MINUTE_MS);
    await app.advanceTime(20 * MINUTE_MS + 1);
    app.sightPeer(maya);
    expect(app.listMoments().map(moment => moment.state)).toEqual(['closed', 'open']);
  });

  test('invents no time while the process is dead', async () => {
    await app.stayTogether(maya, 20 * MINUTE_MS);
    await app.advanceTime(0);
    app.phone.killProcess();
    await app.advanceTime(8 * HOUR_MS - 20 * MINUTE_MS);
    await app.launchApp();
    app.sightPeer(maya);
    expect(listIntervalsInMinutes()).toEqual([
      [0, 20],
      [480, 480],
    ]);
  });

  test.each([
    [2 * MINUTE_MS, true],
    [2 * MINUTE_MS + 1, false],
  ])('reports nearby %i ms after a sighting as %s', (elapsedMs, expected) => {
    app.sightPeer(maya);
    expect(selectIsNearby(app.getState(), maya, TEST_START_TIME_MS + elapsedMs)).toBe(expected);
  });
});

describe('short moments', () => {
  test('discards a closed moment shorter than 2 minutes', async () => {
    await app.stayTogether(maya, MINUTE_MS);
    await app.advanceTime(10 * MINUTE_MS);
    expect(app.listMoments()).toEqual([]);
  });

  test('keeps a moment of exactly 2 minutes', async () => {
    await app.stayTogether(maya, 2 * MINUTE_MS);
    await app.advanceTime(10 * MINUTE_MS);
    expect(listIntervalsInMinutes()).toEqual([[0, 2]]);
  });

  test('does not reopen a discarded moment', async () => {
    await app.stayTogether(maya, MINUTE_MS);
    await app.advanceTime(12 * MINUTE_MS);
    app.sightPeer(maya);
    expect(listIntervalsInMinutes()).toEqual([[13, 13]]);
  });

  test.each([
    ['a favorite', toggleFavorite],
    ['a note', id => saveNote(id, 'Quick hug')],
    ['a photo', id => updateMoment(id, () => ({media: [createPhotoRow()]}))],
    ['a location point', id => updateMoment(id, () => ({points: [{id: 'point'}]}))],
    ['its screen open', viewedMomentChanged],
  ])('keeps a short moment with %s', async (description, createAction) => {
    app.sightPeer(maya);
    app.dispatch(createAction(app.listMoments()[0].id));
    await app.advanceTime(HOUR_MS);
    expect(app.listMoments()).toMatchObject([{state: 'closed'}]);
  });
});

describe('interruptions by the user', () => {
  test.each([
    ['a pause', () => [pauseConnection(maya), resumeConnection(maya)]],
    ['detection switched off', () => [setDetectionEnabled(false), setDetectionEnabled(true)]],
  ])('does not reopen a moment across %s', async (description, createActions) => {
    await app.stayTogether(maya, 5 * MINUTE_MS);
    createActions().forEach(app.dispatch);
    await app.advanceTime(MINUTE_MS);
    app.sightPeer(maya);
    expect(listIntervalsInMinutes()).toEqual([
      [0, 5],
      [6, 6],
    ]);
  });

  test('ignores a sighting of a paused connection', () => {
    app.dispatch(pauseConnection(maya));
    app.sightPeer(maya);
    expect(app.listMoments()).toEqual([]);
  });

  describe('after deleting an ongoing moment', () => {
    beforeEach(async () => {
      await app.stayTogether(maya, 5 * MINUTE_MS);
      await app.dispatch(deleteMoment(app.listMoments()[0].id));
    });

    test('starts no moment while the two stay together', async () => {
      await app.stayTogether(maya, HOUR_MS);
      expect(app.listMoments()).toEqual([]);
    });

    test('starts a moment after 10 minutes apart', async () => {
      await app.advanceTime(10 * MINUTE_MS);
      app.sightPeer(maya);
      expect(listIntervalsInMinutes()).toEqual([[15, 15]]);
    });

    test('starts a moment at 04:00', async () => {
      await app.stayTogether(maya, 19 * HOUR_MS, 5 * MINUTE_MS);
      expect(app.listMoments()).toMatchObject([{startAt: Date.parse('2026-10-18T04:00:00Z')}]);
    });
  });
});

describe('stays of several days', () => {
  beforeEach(async () => {
    await startWithConnection({getUtcOffsetMinutes: () => 120});
    await app.stayTogether(maya, 4 * DAY_MS, 7 * MINUTE_MS);
  });

  test('splits at the first sighting after each 04:00 once 24 hours have passed', () => {
    expect(app.listMoments().map(moment => new Date(moment.startAt).toISOString())).toEqual([
      '2026-10-17T10:00:00.000Z',
      '2026-10-19T02:01:00.000Z',
      '2026-10-20T02:03:00.000Z',
      '2026-10-21T02:05:00.000Z',
    ]);
  });

  test('leaves no gap at a split', () => {
    const [first, second] = app.listMoments();
    expect(first.endAt).toBe(second.startAt);
  });

  test('posts no notification at a split', () => {
    expect(app.fakes.notifier.listNotifications()).toHaveLength(1);
  });
});

describe('clock changes', () => {
  test('continues the moment when the clock is set back into it', async () => {
    await app.stayTogether(maya, HOUR_MS);
    app.phone.updateSettings({clockOffsetMs: -30 * MINUTE_MS});
    await app.stayTogether(maya, 40 * MINUTE_MS);
    expect(listIntervalsInMinutes()).toEqual([[0, 70]]);
  });

  test('closes the moment 10 minutes after parting although the clock was set back', async () => {
    await app.stayTogether(maya, HOUR_MS);
    app.phone.updateSettings({clockOffsetMs: -30 * MINUTE_MS});
    app.sightPeer(maya);
    await app.advanceTime(10 * MINUTE_MS);
    expect(app.listMoments()[0].state).toBe('closed');
  });

  test('does not extend a moment into a later one', async () => {
    await app.stayTogether(maya, 30 * MINUTE_MS);
    app.phone.updateSettings({clockOffsetMs: -2 * HOUR_MS});
    await app.stayTogether(maya, 130 * MINUTE_MS);
    expect(listIntervalsInMinutes()).toEqual([
      [-90, 0],
      [0, 30],
      [30, 40],
    ]);
  });
});

describe('time zones', () => {
  test('keeps a moment in the month of its start after the time zone changes', async () => {
    let offsetMinutes = 12 * 60;
    await startWithConnection({
      startTimeMs: Date.parse('2026-05-31T20:30:00Z'),
      getUtcOffsetMinutes: () => offsetMinutes,
    });
    await app.stayTogether(maya, 30 * MINUTE_MS);
    await app.advanceTime(HOUR_MS);
    offsetMinutes = -7 * 60;
    await app.launchApp();
    expect(app.getState().moments).toEqual({
      '2026-06': [expect.objectContaining({startOffsetMinutes: 720, endOffsetMinutes: 720})],
    });
  });

  test('stores both offsets of a moment that spans the end of summer time', async () => {
    const changeAt = Date.parse('2024-10-27T01:00:00Z');
    await startWithConnection({
      startTimeMs: Date.parse('2024-10-26T23:30:00Z'),
      getUtcOffsetMinutes: timeMs => (timeMs < changeAt ? 120 : 60),
    });
    await app.stayTogether(maya, 3 * HOUR_MS);
    expect(app.listMoments()).toMatchObject([
      {
        startOffsetMinutes: 120,
        endOffsetMinutes: 60,
        lastSeenAt: Date.parse('2024-10-27T02:30:00Z'),
      },
    ]);
  });
});
