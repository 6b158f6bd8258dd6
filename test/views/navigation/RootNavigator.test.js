import {screen} from '@testing-library/react-native';

import {completeOnboarding, saveDisplayName} from '../../../src/redux/profile/thunks';
import {routeRequested} from '../../../src/redux/session/slice';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp} from '../renderApp';

jest.mock('../../../src/views/backup/routes', () => {
  const Button = require('../../../src/views/components/Button').default;
  const Screen = require('../../../src/views/components/Screen').default;
  const Restore = ({navigation}) => (
    <Screen title="Restore">
      <Button title="Done" onPress={() => navigation.replace('PermissionsAfterRestore')} />
    </Screen>
  );
  return {backupRoutes: {Restore}};
});

const restoreOnFreshInstall = async () => {
  const app = await createTestApp({isOnboarded: false});
  await renderApp(app);
  await press('Restore from a backup');
  await applyChange(app, () => {
    app.dispatch(saveDisplayName('Sam'));
    app.dispatch(completeOnboarding());
  });
};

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

test('keeps the restore screen open when a restore completes onboarding', async () => {
  await restoreOnFreshInstall();

  expect(screen.getByRole('heading', {name: 'Restore'})).toBeVisible();
});

test('returns to Timeline from a restore on a fresh install', async () => {
  await restoreOnFreshInstall();
  await press('Back');

  expect(screen.getByRole('heading', {name: 'Timeline'})).toBeVisible();
});

test('ends on Timeline after the permission steps that follow a restore', async () => {
  await restoreOnFreshInstall();
  await press('Done');
  await press('Continue');
  await press('Continue');
  await press('Continue');

  expect(screen.getByRole('heading', {name: 'Timeline'})).toBeVisible();
});
