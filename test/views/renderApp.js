import {act, fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {routeRequested} from '../../src/redux/session/slice';
import AppProviders from '../../src/views/app/AppProviders';

// `app` in this module is the result of createTestApp.

const TRANSITION_DURATION_MS = 100;

// Navigation transitions run on Jest's timers, and the app on its own simulated clock.
beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));

const runAndSettle = async action => {
  await act(async () => {
    await action();
    await new Promise(resolve => setImmediate(resolve));
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
};

/** Advances the simulated clock and applies the renders that result. */
export const advanceTime = (app, durationMs = 0) => runAndSettle(() => app.advanceTime(durationMs));

/** Runs `change`, such as a dispatch or a sighting, and applies the renders that result. */
export const applyChange = (app, change) =>
  runAndSettle(async () => {
    await change();
    await app.advanceTime(0);
  });

/** Renders the whole app, at `route` (`{name, params}`, a tab or a stacked screen) if given. */
export const renderApp = async (app, route) => {
  if (route) {
    app.dispatch(routeRequested(route));
  }
  render(<App app={{store: app.store, services: app.services}} />);
  await advanceTime(app);
};

/** Renders `element` with the app's providers and no navigator. */
export const renderComponent = async (app, element) => {
  render(element, {wrapper: ({children}) => <AppProviders app={app}>{children}</AppProviders>});
  await advanceTime(app);
};

/** Presses the control named `name`, and waits for the promises that this settles. */
export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, {name});
  await runAndSettle(() => void fireEvent.press(control));
};

export const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
