import {screen} from '@testing-library/react-native';

import {routeRequested} from '../../../src/redux/session/slice';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp} from '../renderApp';

test.each(['Memories', 'Books', 'People', 'Settings'])('opens the %s tab', async name => {
  await renderApp(await createTestApp());
  await press(name, 'tab');

  expect(screen.getByRole('heading', {name})).toBeVisible();
  expect(screen.getByRole('tab', {name})).toBeSelected();
});

test('opens a route that was requested before the first render, and clears it', async () => {
  const app = await createTestApp();
  await renderApp(app, {name: 'Restore'});

  expect(screen.getByRole('heading', {name: 'Restore'})).toBeVisible();
  expect(app.getState().session.pendingRoute).toBeNull();
});

test('opens a requested tab from a stacked screen', async () => {
  const app = await createTestApp();
  await renderApp(app, {name: 'Restore'});
  await applyChange(app, () => app.dispatch(routeRequested({name: 'People'})));

  expect(screen.getByRole('heading', {name: 'People'})).toBeVisible();
});
