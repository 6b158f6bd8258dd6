import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {toggleFavorite} from '../../src/redux/moments/thunks';
import {findItemIndex} from '../../src/redux/timeline/findItemIndex';
import {
  selectCompanionNames,
  selectMomentCountsByDay,
  selectOngoingItems,
  selectTimelineItems,
} from '../../src/redux/timeline/selectors';
import {createTestApp} from '../factories/createTestApp';

let app;
let mayaId;
let dadId;

beforeEach(async () => {
  app = await createTestApp();
  mayaId = await app.addConnection('Maya');
  dadId = await app.addConnection('Dad');
  app.addMoment({id: 'august', connectionId: mayaId, startAt: '2026-08-20T12:00Z'});
  app.addMoment({id: 'early', connectionId: mayaId, startAt: '2026-10-05T12:00Z'});
  app.addMoment({id: 'morning', connectionId: dadId, startAt: '2026-10-10T08:00Z'});
  app.addMoment({id: 'evening', connectionId: mayaId, startAt: '2026-10-10T18:00Z'});
});

const listItems = (...args) => selectTimelineItems(app.getState(), ...args);
const listKeys = (...args) => listItems(...args).map(item => item.key);

test('lists month headings and cards, newest first', () => {
  expect(listKeys()).toEqual(['2026-10', 'evening', 'morning', 'early', '2026-08', 'august']);
});

test('loads only monthCount months', () => {
  expect(listKeys(null, 1)).toEqual(['2026-10', 'evening', 'morning', 'early']);
});

test('filters by person', () => {
  expect(listKeys(dadId)).toEqual(['2026-10', 'morning']);
});

test('marks the first card of each day', () => {
  const keys = listItems().flatMap(item => (item.isFirstOfDay ? item.key : []));
  expect(keys).toEqual(['evening', 'early', 'august']);
});

test('shows a group as one card, and only the chosen member under a filter', () => {
  app.addMoment({id: 'joined', connectionId: dadId, startAt: '2026-10-10T18:10Z'});
  expect(listItems()[1].moments).toMatchObject([{id: 'evening'}, {id: 'joined'}]);
  expect(listItems(dadId)[1].moments).toMatchObject([{id: 'joined'}]);
});

describe('a group across the last midnight of a month', () => {
  const addPartyMoment = (id, connectionId, startAt) =>
    app.addMoment({id, connectionId, startAt, durationMs: 3 * HOUR_MS});

  beforeEach(() => {
    addPartyMoment('party', mayaId, '2026-08-31T23:30Z');
    addPartyMoment('joined', dadId, '2026-09-01T00:10Z');
  });

  test('is one card in the month in which it started', () => {
    const items = listItems(null, 3).slice(4);
    expect(items.map(item => item.key)).toEqual(['2026-08', 'party', 'august']);
    expect(items[1].moments).toMatchObject([{id: 'party'}, {id: 'joined'}]);
  });

  test('leaves the later moment in its own month under a filter', () => {
    expect(listKeys(dadId)).toEqual(['2026-10', 'morning', '2026-09', 'joined']);
  });

  test('names the companions in both directions', () => {
    expect(selectCompanionNames(app.getState(), 'party')).toEqual({joined: 'Dad'});
    expect(selectCompanionNames(app.getState(), 'joined')).toEqual({party: 'Maya'});
  });

  test('leaves out a moment that overlaps less than half', async () => {
    addPartyMoment('late', await app.addConnection('Priya'), '2026-09-01T02:20Z');
    expect(listKeys(null, 3).slice(4)).toEqual(['2026-09', 'late', '2026-08', 'party', 'august']);
  });
});

test('lists an open moment as ongoing and keeps the identity of every other item', async () => {
  const previousItems = listItems();
  await app.stayTogether(mayaId, 3 * MINUTE_MS);
  expect(selectOngoingItems(app.getState())).toMatchObject([{moments: [{state: 'open'}]}]);
  expect(selectOngoingItems(app.getState(), dadId)).toEqual([]);
  expect(listItems().filter(item => !previousItems.includes(item))).toEqual([]);
});

test('replaces only the item of an edited moment', () => {
  const previousItems = listItems();
  app.dispatch(toggleFavorite('morning'));
  expect(listItems().filter(item => !previousItems.includes(item))).toMatchObject([
    {key: 'morning'},
  ]);
});

test('counts a moment on the day of its stored offset', () => {
  app.addMoment({connectionId: dadId, startAt: '2026-05-31T20:30Z', offsetMinutes: 720});
  expect(selectMomentCountsByDay(app.getState(), '2026-06')).toEqual({'2026-06-01': 1});
});

test.each([
  ['2026-10-05', 'early'],
  ['2026-10-07', 'early'],
  ['2026-10-10', '2026-10'],
  ['2026-08', '2026-08'],
  ['2026-09', '2026-08'],
  ['2026-08-01', 'august'],
])('jumps from %s to the item %s', (dateKey, expectedKey) => {
  const items = listItems();
  expect(items[findItemIndex(items, dateKey)].key).toBe(expectedKey);
});
