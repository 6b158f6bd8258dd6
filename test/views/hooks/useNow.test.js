import {screen} from '@testing-library/react-native';

import {MINUTE_MS, SECOND_MS} from '../../../src/domain/time';
import Text from '../../../src/views/components/Text';
import {useNow} from '../../../src/views/hooks/useNow';
import {createTestApp, TEST_START_TIME_MS} from '../../factories/createTestApp';
import {advanceTime, renderComponent} from '../renderApp';

const ElapsedTime = ({name, intervalMs}) => (
  <Text>{`${name} ${useNow(intervalMs) - TEST_START_TIME_MS}`}</Text>
);

const renderSubscribers = app =>
  renderComponent(
    app,
    <>
      <ElapsedTime name="fast" intervalMs={SECOND_MS} />
      <ElapsedTime name="slow" intervalMs={MINUTE_MS} />
    </>,
  );

test('renders each subscriber at its own interval', async () => {
  const app = await createTestApp();
  await renderSubscribers(app);
  await advanceTime(app, 2 * SECOND_MS);

  expect(screen.getByText('fast 2000')).toBeVisible();
  expect(screen.getByText('slow 0')).toBeVisible();
});

test('uses one timer for all subscribers', async () => {
  const app = await createTestApp();
  await renderSubscribers(app);
  const setTimer = jest.spyOn(app.services.clock, 'setTimer');
  await advanceTime(app, SECOND_MS);

  expect(setTimer).toHaveBeenCalledTimes(1);
});

test('cancels the timer when the last subscriber unmounts', async () => {
  const app = await createTestApp();
  await renderSubscribers(app);
  screen.unmount();
  const setTimer = jest.spyOn(app.services.clock, 'setTimer');
  await app.advanceTime(5 * SECOND_MS);

  expect(setTimer).not.toHaveBeenCalled();
});
