import {MINUTE_MS} from '../../src/domain/time';
import {connectionChanged} from '../../src/redux/connections/slice';
import {momentSaved} from '../../src/redux/moments/slice';
import {writeFailureChanged} from '../../src/redux/session/slice';
import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

test('Timeline without a connection', async () => {
  const {phoneA} = await openPreview({data: 'onboarded'});
  await captureScreen(phoneA, 'timeline-empty');

  await phoneA.navigate('Moment', {momentId: 'deleted'});
  await captureScreen(phoneA, 'moment-missing');
});

test('Timeline without a moment, and the form for a missed one', async () => {
  const {phoneA} = await openPreview({data: 'paired'});
  await captureScreen(phoneA, 'timeline-no-moments');

  await phoneA.pressButton('Add a missed moment');
  await phoneA.getByRole('button', /^Start date/).click();
  await captureScreen(phoneA, 'correction-date');

  await phoneA.getByRole('button', /^End time/).click();
  await phoneA.getByRole('radio', {name: '6', exact: true}).click();
  await phoneA.pressButton('Save');
  await captureScreen(phoneA, 'correction-time-error');
});

test('Timeline, an ongoing moment and the calendar', async () => {
  const {phoneA, setDistance, advanceTime} = await openPreview({data: 'sample'});
  await setDistance('near');
  await advanceTime(48 * MINUTE_MS);
  await captureScreen(phoneA, 'timeline');

  await phoneA.pressButton('Calendar');
  await captureScreen(phoneA, 'calendar-days');

  await phoneA.getByRole('button', /choose a month/).click();
  await captureScreen(phoneA, 'calendar-months');

  await phoneA.pressButton('Close');
  await phoneA.getByText('Together now').click();
  await captureScreen(phoneA, 'moment-ongoing');
});

test('a group and one of its moments', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.pressButton('Calendar');
  await phoneA.getByRole('button', /October 14/).click();
  await captureScreen(phoneA, 'timeline-group');

  await phoneA.getByText('Maya, Jonas and 2 others').click();
  await captureScreen(phoneA, 'group');

  await phoneA
    .getByRole('button', /Favorite/)
    .first()
    .click();
  await captureScreen(phoneA, 'moment');

  await phoneA.pressButton('Delete moment');
  await captureScreen(phoneA, 'moment-delete');
});

test('a person filter, a failed write and a note at its limit', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.getByRole('radio', 'Dad').click();
  await captureScreen(phoneA, 'timeline-filtered');

  await phoneA.getByRole('button', /^Dad/).first().click();
  await phoneA.getByRole('textbox', {name: 'Note', exact: true}).fill('a'.repeat(501));
  await phoneA.dispatch(writeFailureChanged(true));
  await captureScreen(phoneA, 'moment-errors');
});

test('Search', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.pressButton('Search');
  await captureScreen(phoneA, 'search-prompt');

  await phoneA.getByRole('textbox').fill('coffee');
  await captureScreen(phoneA, 'search-results');

  await phoneA.getByRole('textbox').fill('xylophone');
  await phoneA.getByRole('checkbox', 'Clips').click();
  await captureScreen(phoneA, 'search-no-match');
});

test('a 30-character name and a 500-character note at 200% text', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const latestMoment = (await phoneA.getState()).moments['2026-10'].at(-1);
  const moment = {
    ...latestMoment,
    isManual: true,
    note: 'A long walk and tea. '.repeat(24).slice(0, 500),
  };
  const changes = {nickname: 'Alexandria Wolfeschlegel-Stein'};
  await phoneA.dispatch(momentSaved({moment}));
  await phoneA.dispatch(connectionChanged({connectionId: moment.connectionId, changes}));
  await phoneA.dispatch(settingsChanged({textScale: 2}));
  await captureScreen(phoneA, 'timeline-large-text');

  await phoneA.navigate('Moment', {momentId: moment.id});
  await captureScreen(phoneA, 'moment-large-text');

  await phoneA.pressButton('Edit times');
  await phoneA.getByRole('button', /^Start time/).click();
  await captureScreen(phoneA, 'correction-large-text');
});
