import {fireEvent, screen} from '@testing-library/react-native';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/domain/time';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp} from '../renderApp';

let app;
let connectionId;

beforeEach(async () => {
  app = await createTestApp();
  connectionId = await app.addConnection('Maya');
});

test('Settings opens the earned badges with dates, and the locked ones with progress', async () => {
  app.addMoment({connectionId, durationMs: 4.5 * HOUR_MS});
  await renderApp(app, {name: 'Settings'});
  await press('Badges');

  expect(screen.getByText('Earned Oct 10, 2026')).toBeVisible();
  expect(screen.getByText('Spend 10 hours together')).toBeVisible();
  expect(screen.getByText('4 of 10 hours')).toBeVisible();
});

test("a person's page opens that person's badges", async () => {
  const dadId = await app.addConnection('Dad');
  await renderApp(app, {name: 'Person', params: {connectionId: dadId}});
  await press(/See all/);

  expect(screen.getByText('Still to come with Dad')).toBeVisible();
});

test('a badge earned in the background is celebrated once, when the app is next open', async () => {
  await renderApp(app);
  await applyChange(app, async () => {
    app.phone.setAppState('background');
    await app.stayTogether(connectionId, 3 * MINUTE_MS);
  });
  await applyChange(app, () => app.phone.setAppState('active'));
  expect(screen.getByText('First moment with Maya')).toBeVisible();
  await advanceTime(app, 5 * SECOND_MS);

  expect(screen.queryByText('First moment with Maya')).toBeNull();
});

test('a tap dismisses the celebration, which covers the header', async () => {
  await renderApp(app);
  await applyChange(app, () => app.stayTogether(connectionId, 2 * MINUTE_MS));
  fireEvent.press(screen.getByText('First moment with Maya'));

  expect(screen.queryByText('First moment with Maya')).toBeNull();
});
