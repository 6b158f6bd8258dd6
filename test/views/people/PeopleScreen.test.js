import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {NavigationContainer} from '@react-navigation/native';

import {MAX_CONNECTION_COUNT} from '../../../src/domain/connections';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../src/domain/time';
import {removeConnection} from '../../../src/redux/connections/thunks';
import PersonRow from '../../../src/views/people/list/PersonRow';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp, renderComponent} from '../renderApp';

let app;

const openScreen = () => renderApp(app, {name: 'People'});

beforeEach(async () => {
  app = await createTestApp();
});

test('shares a plain-text invite from the empty state', async () => {
  await openScreen();
  await press('Invite');
  expect(app.fakes.sharing.sharedItems).toEqual([{text: expect.stringContaining('Nearkeep')}]);
});

test('shows the state, last seen time and total', async () => {
  const connectionId = await app.addConnection('Maya');
  await app.stayTogether(connectionId, 30 * MINUTE_MS);
  await openScreen();
  expect(screen.getByRole('button', {name: /Maya/})).toHaveTextContent(
    /Active.*Together now.*30 min/,
  );

  await advanceTime(app, 15 * MINUTE_MS);
  expect(screen.getByText('Last seen 15 min ago')).toBeVisible();
});

test('lists a removed person whose moments were kept', async () => {
  const connectionId = await app.addConnection('Theo');
  app.addMoment({connectionId, durationMs: 2 * HOUR_MS});
  await app.dispatch(removeConnection(connectionId, {keepMoments: true}));
  await openScreen();

  expect(screen.getByText('Past connections')).toBeVisible();
  expect(screen.getByRole('button', {name: /Theo/})).toHaveTextContent(/Removed.*2 h/);
});

test('disables Add connection at MAX_CONNECTION_COUNT', async () => {
  for (let index = 0; index < MAX_CONNECTION_COUNT; index += 1) {
    await app.addConnection(`Friend ${index}`);
  }
  await openScreen();

  expect(screen.getByText('You have 60 connections')).toBeVisible();
  expect(screen.getByLabelText('Add connection')).toBeDisabled();
});

test('renders no row for a sighting that changes no text', async () => {
  const ids = [await app.addConnection('Maya'), await app.addConnection('Dad')];
  await app.stayTogether(ids[0], 5 * MINUTE_MS);
  const onRender = jest.fn();
  await renderComponent(
    app,
    <NavigationContainer>
      <Profiler id="rows" onRender={onRender}>
        {ids.map(id => (
          <PersonRow key={id} connectionId={id} />
        ))}
      </Profiler>
    </NavigationContainer>,
  );
  await advanceTime(app, 8 * SECOND_MS);
  onRender.mockClear();
  await applyChange(app, () => app.sightPeer(ids[0]));

  expect(onRender).not.toHaveBeenCalled();
});
