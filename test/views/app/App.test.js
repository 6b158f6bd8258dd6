import {screen} from '@testing-library/react-native';

import {SECOND_MS} from '../../../src/domain/time';
import {saveDisplayName} from '../../../src/redux/profile/thunks';
import {toastShown} from '../../../src/redux/session/slice';
import {settingsChanged} from '../../../src/redux/settings/slice';
import ErrorBoundary from '../../../src/views/app/ErrorBoundary';
import Text from '../../../src/views/components/Text';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp, renderComponent} from '../renderApp';

test('loads the stored data on a retry from the recovery screen', async () => {
  const app = await createTestApp();
  jest.spyOn(app.fakes.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('Read failed'));
  await app.launchApp();
  await renderApp(app);
  expect(screen.getByRole('heading', {name: 'Your moments didn’t open'})).toBeVisible();

  await press('Try again');

  expect(screen.getByRole('heading', {name: 'Timeline'})).toBeVisible();
});

test('asks for an update when the stored format version is newer', async () => {
  const app = await createTestApp();
  const {keyValueStore} = app.fakes;
  const {activeGeneration} = await keyValueStore.getMany(['activeGeneration']);
  await keyValueStore.setMany({[`${activeGeneration}/formatVersion`]: '999'});
  await app.launchApp();
  await renderApp(app);

  expect(screen.getByRole('heading', {name: 'Nearkeep needs an update'})).toBeVisible();
});

test('shows a failed write until a retry succeeds', async () => {
  const app = await createTestApp();
  await renderApp(app);
  const setMany = jest
    .spyOn(app.fakes.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('Write failed'));
  await applyChange(app, () => app.dispatch(saveDisplayName('Samira')));
  expect(screen.getByText('Changes aren’t saved yet')).toBeVisible();

  setMany.mockRestore();
  await press('Retry');

  expect(screen.queryByText('Changes aren’t saved yet')).toBeNull();
});

test('reports a render error and renders again on a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderComponent(
    await createTestApp(),
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledTimes(1);

  Content.mockImplementation(() => <Text>Recovered</Text>);
  await press('Try again');

  expect(screen.getByText('Recovered')).toBeVisible();
  consoleError.mockRestore();
});

test('dismisses a toast after its duration', async () => {
  const app = await createTestApp();
  await renderApp(app);
  await applyChange(app, () => app.dispatch(toastShown('Saved')));
  expect(screen.getByText('Saved')).toBeVisible();

  await advanceTime(app, 3 * SECOND_MS);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('applies the stored color scheme and text scale', async () => {
  const app = await createTestApp();
  app.dispatch(settingsChanged({colorScheme: 'dark', textScale: 1.5}));
  await renderComponent(app, <Text>Picnic</Text>);

  expect(screen.getByText('Picnic')).toHaveStyle({color: '#F6EEEA', fontSize: 22.5});
});
