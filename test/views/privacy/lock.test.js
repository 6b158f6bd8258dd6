import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Image, Platform} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {SECOND_MS} from '../../../src/domain/time';
import {enableAppLock} from '../../../src/redux/lock/thunks';
import {toastShown} from '../../../src/redux/session/slice';
import {createPhotoRow} from '../../factories/createClosedMoment';
import {createTestApp} from '../../factories/createTestApp';
import {advanceTime, applyChange, press, renderApp, typeText} from '../renderApp';

const LOCK_TEXTS = ['Nearkeep is locked', 'Your moments are for your eyes only.', 'Unlock'];

const listReadableTexts = () => screen.getAllByText(/\w/).map(text => text.props.children);

/** The lock is on, the app is unlocked, and further prompts are refused. */
const createProtectedApp = async options => {
  const app = await createTestApp(options);
  const moment = app.addMoment({connectionId: await app.addConnection('Maya'), note: 'Picnic'});
  await app.dispatch(enableAppLock());
  app.fakes.authenticator.isUserAccepted = false;
  return {app, momentRoute: {name: 'Moment', params: {momentId: moment.id}}};
};

const setAppState = (app, appState) => applyChange(app, () => app.phone.setAppState(appState));

const leaveAndReturn = async app => {
  await setAppState(app, 'background');
  await setAppState(app, 'active');
};

const unlock = app => {
  app.fakes.authenticator.isUserAccepted = true;
  return press('Unlock');
};

afterEach(() => jest.restoreAllMocks());

test('mounts no screen at launch', async () => {
  const {app} = await createProtectedApp();
  await app.launchApp();
  await renderApp(app);
  expect(listReadableTexts()).toEqual(LOCK_TEXTS);
  expect(screen.queryByText(/Timeline|Maya/, {includeHiddenElements: true})).toBeNull();
});

test('hides an open screen and its dialog after backgrounding', async () => {
  const {app} = await createProtectedApp();
  await renderApp(app, {name: 'Settings'});
  await press('Delete all data');
  await leaveAndReturn(app);
  expect(listReadableTexts()).toEqual(LOCK_TEXTS);
});

describe('behind the lock screen', () => {
  const HIDDEN = {includeHiddenElements: true};

  test('no name or note is rendered', async () => {
    const {app, momentRoute} = await createProtectedApp();
    await renderApp(app, momentRoute);
    await leaveAndReturn(app);
    expect(screen.queryAllByText(/Maya|Picnic|^M$/, HIDDEN)).toEqual([]);
    expect(screen.queryByDisplayValue('Picnic', HIDDEN)).toBeNull();
  });

  test('no photo is rendered', async () => {
    const {app} = await createProtectedApp();
    app.addMoment({connectionId: await app.addConnection('Leo'), media: [createPhotoRow()]});
    await renderApp(app, {name: 'Memories'});
    expect(screen.UNSAFE_queryAllByType(Image)).not.toEqual([]);
    await leaveAndReturn(app);
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('the pairing code is not rendered, and is unchanged after unlocking', async () => {
    const {app} = await createProtectedApp();
    await renderApp(app, {name: 'AddConnection'});
    const expectedCode = screen.UNSAFE_getByType(QRCode).props.value;
    await leaveAndReturn(app);
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
    await unlock(app);
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(expectedCode);
  });

  test('a late edit from the keyboard does not change the note', async () => {
    const {app, momentRoute} = await createProtectedApp();
    await renderApp(app, momentRoute);
    await leaveAndReturn(app);
    const input = screen.getByDisplayValue('xxxxxx', HIDDEN);
    await applyChange(app, () => input.props.onChangeText?.(`${input.props.value}!`));
    await unlock(app);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Picnic');
  });
});

test('returns to the same screen with the typed note', async () => {
  const {app, momentRoute} = await createProtectedApp();
  await renderApp(app, momentRoute);
  typeText('Note', 'Picnic by the lake');
  await leaveAndReturn(app);
  await unlock(app);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Picnic by the lake');
});

test('keeps the clip that was being recorded', async () => {
  const {app, momentRoute} = await createProtectedApp();
  await renderApp(app, momentRoute);
  await press(/Record/);
  await advanceTime(app, 3 * SECOND_MS);
  await leaveAndReturn(app);
  expect(listReadableTexts()).toEqual(LOCK_TEXTS);
  expect(app.listMoments()[0].media).toMatchObject([{kind: 'clip', durationMs: 3000}]);
});

test('opens a tapped notification only after unlocking', async () => {
  const {app, momentRoute} = await createProtectedApp();
  await app.launchApp();
  await renderApp(app);
  await applyChange(app, () =>
    app.fakes.notifier.fireAction({kind: 'moment', data: momentRoute.params}),
  );
  expect(listReadableTexts()).toEqual(LOCK_TEXTS);
  await unlock(app);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Picnic');
});

test('announces no toast while locked', async () => {
  const {app} = await createProtectedApp();
  await renderApp(app);
  await leaveAndReturn(app);
  await applyChange(app, () => app.dispatch(toastShown('Maya said hi')));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Maya said hi');
});

test.each([
  ['ios', 'inactive'],
  ['android', 'background'],
])('prompts once for each return on %s, where the prompt makes the app %s', async (os, state) => {
  const {app} = await createProtectedApp({os});
  await renderApp(app);
  app.fakes.authenticator.authenticate = jest.fn(async () => {
    app.phone.setAppState(state);
    app.phone.setAppState('active');
    return false;
  });
  await leaveAndReturn(app);
  await leaveAndReturn(app);
  expect(app.fakes.authenticator.authenticate).toHaveBeenCalledTimes(2);
});

test('covers the screen only while the app is inactive', async () => {
  const {app} = await createProtectedApp({os: 'ios'});
  await renderApp(app);
  await setAppState(app, 'inactive');
  expect(screen.getByLabelText('Nearkeep')).toBeVisible();
  expect(screen.queryByText('Maya')).toBeNull();
  await setAppState(app, 'active');
  expect(screen.queryByLabelText('Nearkeep')).toBeNull();
});

test('leaves the app on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const {app} = await createProtectedApp();
  await app.launchApp();
  await renderApp(app);
  fireEvent(screen.getByText('Nearkeep is locked'), 'requestClose');
  expect(exitApp).toHaveBeenCalled();
});

test('stays locked and says so when the prompt fails', async () => {
  const {app} = await createProtectedApp();
  app.fakes.authenticator.authenticate = () => Promise.reject(new Error('Keystore failure'));
  await app.launchApp();
  await renderApp(app);
  expect(screen.getByText(/couldn’t check that it’s you/)).toBeVisible();
});

test('asks for a screen lock on a phone without one', async () => {
  const app = await createTestApp();
  app.fakes.authenticator.hasPasscode = false;
  await renderApp(app, {name: 'Settings'});
  await press('App lock', 'switch');
  expect(screen.getByText('Set a screen lock first')).toBeVisible();
});
