import {DAY_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {selectHighlightMoment} from '../../src/redux/highlight/selectors';
import {repairHighlight} from '../../src/redux/highlight/thunks';
import {deleteMoment, saveNote} from '../../src/redux/moments/thunks';
import {evaluateDeadlines} from '../../src/redux/session/thunks';
import {formatHighlightLabel} from '../../src/views/memories/memoryText';
import {createPhotoRow} from '../factories/createClosedMoment';
import {createTestApp} from '../factories/createTestApp';

let app;
let connectionId;

const addMemory = (day, fields) =>
  app.addMoment({connectionId, startAt: `${day}T12:00Z`, note: 'Picnic', ...fields});

const skipDays = dayCount => {
  app.phone.updateSettings({clockOffsetMs: dayCount * DAY_MS});
  app.dispatch(evaluateDeadlines());
};

/** Starts on the day before `monday`; skipDays(1) begins its week. */
const startBefore = async monday => {
  app = await createTestApp({startTimeMs: Date.parse(`${monday}T10:00Z`) - DAY_MS});
  connectionId = await app.addConnection();
};

const getHighlight = () => selectHighlightMoment(app.getState());

const getLabel = () => formatHighlightLabel(getHighlight(), app.getState().highlight.weekKey);

test.each([
  ['2024-02-29', '2025-02-24', 'One year ago this week'],
  ['2025-01-02', '2025-12-29', 'One year ago this week'],
  ['2023-10-25', '2026-10-19', '3 years ago this week'],
  ['2026-09-19', '2026-10-19', 'One month ago this week'],
  ['2026-02-28', '2026-03-30', 'One month ago this week'],
  ['2025-07-22', '2026-10-19', '15 months ago this week'],
  ['2025-10-18', '2026-10-19', 'From your memories'],
  ['2025-10-26', '2026-10-19', 'From your memories'],
])('the only memory, from %s, is the highlight on %s: "%s"', async (day, monday, label) => {
  await startBefore(monday);
  const memory = addMemory(day);
  skipDays(1);

  expect(getHighlight()).toEqual(memory);
  expect(getLabel()).toBe(label);
});

describe('in the week of 2026-10-19', () => {
  beforeEach(() => startBefore('2026-10-19'));

  test('prefers the same week of an earlier year to the same days of an earlier month', () => {
    addMemory('2026-08-20', {media: [createPhotoRow()]});
    const expected = addMemory('2024-10-22');
    skipDays(1);

    expect(getHighlight()).toEqual(expected);
  });

  test('prefers the same days of an earlier month to any other day', () => {
    addMemory('2025-10-05', {media: [createPhotoRow()]});
    const expected = addMemory('2026-08-20');
    skipDays(1);

    expect(getHighlight()).toEqual(expected);
  });

  test('uses the date on which the moment was recorded, not its UTC date', () => {
    addMemory('2025-10-18', {offsetMinutes: 13 * 60});
    skipDays(1);

    expect(getLabel()).toBe('One year ago this week');
  });

  test('has none if every moment is plain or at most 28 days old', () => {
    addMemory('2025-10-20', {note: null});
    addMemory('2026-09-21');
    skipDays(1);

    expect(getHighlight()).toBeNull();
  });

  test('stays for the week and across a restart, even if a better one appears', async () => {
    const expected = addMemory('2026-03-03');
    skipDays(1);
    addMemory('2025-10-20');
    skipDays(7);
    await app.launchApp();
    app.dispatch(repairHighlight());

    expect(getHighlight()).toEqual(expected);
  });

  test('stays when Monday turns back into Sunday', () => {
    addMemory('2026-03-03');
    addMemory('2026-03-04');
    skipDays(1);
    const expected = getHighlight();
    skipDays(0);

    expect(getHighlight()).toEqual(expected);
  });

  test("avoids last week's choice, even if it is the better match", () => {
    addMemory('2025-10-27', {media: [createPhotoRow()]});
    const expected = addMemory('2026-03-10');
    skipDays(1);
    skipDays(8);

    expect(getHighlight()).toEqual(expected);
  });

  test("repeats last week's choice if there is no other", () => {
    const expected = addMemory('2026-03-10');
    skipDays(1);
    skipDays(8);

    expect(getHighlight()).toEqual(expected);
  });

  test.each([
    ['is deleted', moment => deleteMoment(moment.id)],
    ['loses its note', moment => saveNote(moment.id, '')],
    [
      'is with a person who is then hidden',
      moment => connectionChanged({connectionId: moment.connectionId, changes: {isHidden: true}}),
    ],
  ])('is replaced when its moment %s', async (title, createAction) => {
    const first = addMemory('2025-10-20');
    const expected = addMemory('2026-03-10', {connectionId: await app.addConnection('Dad')});
    skipDays(1);
    await app.dispatch(createAction(first));

    expect(getHighlight()).toEqual(expected);
  });
});
