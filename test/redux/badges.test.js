import {CONNECTION_BADGES, getBadgeProgress} from '../../src/domain/badges';
import {getMomentRange} from '../../src/domain/corrections';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {
  selectAreStylesUnlocked,
  selectBadge,
  selectBadgeMonths,
  selectNewBadges,
} from '../../src/redux/badges/selectors';
import {removeConnection} from '../../src/redux/connections/thunks';
import {editMomentTimes} from '../../src/redux/moments/correctionThunks';
import {deleteMoment, saveNote, toggleFavorite} from '../../src/redux/moments/thunks';
import {replaceAllData} from '../../src/redux/session/thunks';
import {createClosedMoment} from '../factories/createClosedMoment';
import {createTestApp, TEST_START_TIME_MS} from '../factories/createTestApp';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection();
});

const getEarnedAt = badgeId => selectBadge(app.getState(), badgeId, connectionId)?.earnedAt ?? null;

const addMomentOn = (day, fields) =>
  app.addMoment({connectionId, startAt: `${day}T12:00Z`, ...fields});

const addDailyMoments = (length, fields) =>
  Array.from({length}, (_, index) =>
    app.addMoment({
      connectionId,
      startAt: Date.parse('2026-05-25T12:00Z') + index * DAY_MS,
      ...fields,
    }),
  );

const relaunch = async () => {
  await app.launchApp();
  await app.advanceTime(SECOND_MS);
};

describe('First moment', () => {
  test('is earned once an ongoing moment is long enough to keep', async () => {
    await app.stayTogether(connectionId, 2 * MINUTE_MS);

    expect(selectNewBadges(app.getState())).toEqual([
      {id: 'firstMoment', connectionId, earnedAt: TEST_START_TIME_MS, isNew: true},
    ]);
  });

  test('is not earned by a moment that is discarded, though it was briefly a favorite', async () => {
    await app.stayTogether(connectionId, MINUTE_MS);
    const [{id}] = app.listMoments();
    app.dispatch(toggleFavorite(id));
    await relaunch();
    app.dispatch(toggleFavorite(id));
    await app.advanceTime(15 * MINUTE_MS);

    expect(app.getState().badges).toEqual([]);
  });

  test('moves to an earlier moment that is added later', () => {
    addMomentOn('2026-10-10');
    const earlier = addMomentOn('2026-09-01');

    expect(getEarnedAt('firstMoment')).toBe(earlier.startAt);
  });

  test('follows a correction of its moment to a later day', () => {
    const {id} = addMomentOn('2026-10-01');
    const corrected = createClosedMoment({startAt: '2026-10-05T09:00Z'});
    app.dispatch(editMomentTimes(id, getMomentRange(corrected)));

    expect(getEarnedAt('firstMoment')).toBe(corrected.startAt);
  });

  test('keeps its date after its moment is deleted', async () => {
    const [first] = addDailyMoments(2);
    await app.dispatch(deleteMoment(first.id));
    await relaunch();

    expect(getEarnedAt('firstMoment')).toBe(first.startAt);
  });
});

describe('10 moments', () => {
  test('is dated at the tenth moment and unlocks the poster styles', () => {
    const moments = addDailyMoments(11);

    expect(getEarnedAt('moments10')).toBe(moments[9].startAt);
    expect(selectAreStylesUnlocked(app.getState())).toBe(true);
  });

  test('does not add up different people', async () => {
    addDailyMoments(9);
    addDailyMoments(9, {connectionId: await app.addConnection('Dad')});

    expect(selectAreStylesUnlocked(app.getState())).toBe(false);
  });

  test('stays for a removed person whose moments were kept', async () => {
    const moments = addDailyMoments(10);
    await app.dispatch(removeConnection(connectionId, {keepMoments: true}));

    expect(getEarnedAt('moments10')).toBe(moments[9].startAt);
  });

  test('leaves the styles unlocked, and no trace of a person whose history is deleted', async () => {
    addDailyMoments(10);
    await app.dispatch(removeConnection(connectionId, {keepMoments: false}));

    expect(selectAreStylesUnlocked(app.getState())).toBe(true);
    expect(JSON.stringify(app.getState().badges)).not.toContain(connectionId);
  });
});

describe('10 hours', () => {
  test('is dated at the instant when the total reached 10 hours', () => {
    addMomentOn('2026-08-31', {durationMs: 7 * HOUR_MS});
    addMomentOn('2026-09-02', {durationMs: 5 * HOUR_MS});

    expect(getEarnedAt('hours10')).toBe(Date.parse('2026-09-02T15:00Z'));
  });

  test('is earned during an ongoing moment', async () => {
    addMomentOn('2026-10-01', {durationMs: 9.75 * HOUR_MS});
    await app.stayTogether(connectionId, 30 * MINUTE_MS);

    expect(getEarnedAt('hours10')).toBe(TEST_START_TIME_MS + 15 * MINUTE_MS);
  });
});

describe('3 consecutive months', () => {
  const getProgress = () =>
    getBadgeProgress(
      CONNECTION_BADGES.find(badge => badge.id === 'months3'),
      {
        months: selectBadgeMonths(app.getState(), connectionId),
        nowMs: TEST_START_TIME_MS,
        offsetMinutes: 0,
      },
    );

  test('runs across New Year', () => {
    const moments = ['2025-11-30', '2025-12-15', '2026-01-02', '2026-01-20'].map(day =>
      addMomentOn(day),
    );

    expect(getEarnedAt('months3')).toBe(moments[2].startAt);
  });

  test('is not earned across a month without a moment', () => {
    ['2025-11-30', '2025-12-15', '2026-02-02'].forEach(day => addMomentOn(day));

    expect(getEarnedAt('months3')).toBeNull();
  });

  test.each([
    [['2026-08-05', '2026-09-05'], 2],
    [['2026-07-05', '2026-08-05'], 0],
    [['2026-08-05', '2026-10-05'], 1],
  ])('in October, after moments on %j, has progress %d', (days, expected) => {
    days.forEach(day => addMomentOn(day));

    expect(getProgress()).toBe(expected);
  });
});

describe('One year', () => {
  test('is dated at the anniversary, not at the launch that finds it', async () => {
    app.phone.updateSettings({clockOffsetMs: 400 * DAY_MS});
    await relaunch();

    expect(getEarnedAt('year1')).toBe(TEST_START_TIME_MS + 365 * DAY_MS);
  });

  test('is not earned with a removed person', async () => {
    await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
    app.phone.updateSettings({clockOffsetMs: 400 * DAY_MS});
    await relaunch();

    expect(getEarnedAt('year1')).toBeNull();
  });
});

test('a loaded history earns its badges with their own dates, and no celebration', async () => {
  addDailyMoments(12);
  const {badges: expected, ...state} = app.getState();
  await app.dispatch(replaceAllData(await app.services.storage.createGeneration(), state));
  await app.advanceTime(SECOND_MS);

  expect(app.getState().badges).toEqual(expected);
  expect(expected.map(badge => badge.id)).toEqual(['firstMoment', 'moments10', 'hours10']);
  expect(selectNewBadges(app.getState())).toEqual([]);
});

test('an ordinary sighting and a note edit evaluate no badge', async () => {
  const [{id}] = addDailyMoments(3);
  await app.stayTogether(connectionId, 3 * MINUTE_MS);
  selectBadgeMonths.resetRecomputations();
  await app.stayTogether(connectionId, 20 * MINUTE_MS);
  app.dispatch(saveNote(id, 'Picnic'));

  expect(selectBadgeMonths.recomputations()).toBe(0);
});
