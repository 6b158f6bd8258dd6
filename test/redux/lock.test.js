import {MINUTE_MS} from '../../src/domain/time';
import {selectIsCovered, selectIsLocked} from '../../src/redux/lock/selectors';
import {disableAppLock, enableAppLock, unlockApp} from '../../src/redux/lock/thunks';
import {evaluateDeadlines} from '../../src/redux/session/thunks';
import {startApp} from '../../src/startApp';
import {createTestApp} from '../factories/createTestApp';

const isLocked = app => selectIsLocked(app.getState());
const isLockEnabled = app => app.getState().settings.appLockEnabled;

const createProtectedApp = async options => {
  const app = await createTestApp(options);
  await app.dispatch(enableAppLock());
  return app;
};

const leaveAndReturn = async (app, durationMs = 0) => {
  app.phone.setAppState('background');
  await app.advanceTime(durationMs);
  app.phone.setAppState('active');
  await app.advanceTime(0);
};

const createLockedApp = async () => {
  const app = await createProtectedApp();
  await leaveAndReturn(app);
  return app;
};

/** Calls a service method that runs `onOpen` while its system dialog is open. */
const showSystemDialog = (app, [serviceName, methodName], onOpen) => {
  app.fakes[serviceName][methodName] = onOpen;
  return app.services[serviceName][methodName]();
};

const GALLERY = ['photoPicker', 'pickFromGallery'];

describe('the setting', () => {
  test('turns on after authentication, without locking the owner out', async () => {
    const app = await createProtectedApp();
    expect([isLockEnabled(app), isLocked(app)]).toEqual([true, false]);
  });

  test('stays off if authentication is refused', async () => {
    const app = await createTestApp();
    app.fakes.authenticator.isUserAccepted = false;
    await app.dispatch(enableAppLock());
    expect(isLockEnabled(app)).toBe(false);
  });

  test('stays off on a phone without a passcode', async () => {
    const app = await createTestApp();
    app.fakes.authenticator.hasPasscode = false;
    expect(await app.dispatch(enableAppLock())).toBe('unavailable');
    expect(isLockEnabled(app)).toBe(false);
  });

  test('stays on if authentication is refused', async () => {
    const app = await createProtectedApp();
    app.fakes.authenticator.isUserAccepted = false;
    await app.dispatch(disableAppLock());
    expect(isLockEnabled(app)).toBe(true);
  });

  test.each([true, false])('turns off when hasPasscode is %s', async hasPasscode => {
    const app = await createProtectedApp();
    app.fakes.authenticator.hasPasscode = hasPasscode;
    await app.dispatch(disableAppLock());
    expect(isLockEnabled(app)).toBe(false);
  });

  test('withdraws the notifications that name people', async () => {
    const app = await createTestApp();
    app.sightPeer(await app.addConnection('Maya'));
    await app.dispatch(enableAppLock());
    expect(app.fakes.notifier.listNotifications()).toMatchObject([{isWithdrawn: true}]);
  });
});

describe('locking', () => {
  test('is locked in every loaded state of a new process', async () => {
    const app = await createProtectedApp();
    await app.advanceTime(0);
    const {store, ready} = startApp({...app.phone.startProcess(), ...app.fakes});
    const lockStates = new Set();
    store.subscribe(
      () => store.getState().profile && lockStates.add(selectIsLocked(store.getState())),
    );
    await ready;
    expect([...lockStates]).toEqual([true]);
  });

  test('locks on backgrounding', async () => {
    expect(isLocked(await createLockedApp())).toBe(true);
  });

  test('neither locks nor covers with the setting off', async () => {
    const app = await createTestApp();
    app.phone.setAppState('background');
    expect([isLocked(app), selectIsCovered(app.getState())]).toEqual([false, false]);
  });

  test('covers an inactive app without locking it', async () => {
    const app = await createProtectedApp({os: 'ios'});
    app.phone.setAppState('inactive');
    expect([isLocked(app), selectIsCovered(app.getState())]).toEqual([false, true]);
  });

  test('records moments while locked, with a nameless notification', async () => {
    const app = await createLockedApp();
    await app.stayTogether(await app.addConnection('Maya'), 5 * MINUTE_MS);
    expect(app.listMoments()).toHaveLength(1);
    expect(JSON.stringify(app.fakes.notifier.listNotifications())).toMatch(/^(?!.*Maya).*moment/);
  });
});

describe('system dialogs', () => {
  test.each([
    GALLERY,
    ['photoPicker', 'takePhoto'],
    ['documentPicker', 'openFile'],
    ['documentPicker', 'saveFile'],
    ['permissions', 'request'],
    ['sharing', 'shareFile'],
    ['sharing', 'shareText'],
    ['authenticator', 'authenticate'],
  ])('does not lock around %s.%s', async (...method) => {
    const app = await createProtectedApp();
    await showSystemDialog(app, method, () => leaveAndReturn(app, MINUTE_MS));
    expect(isLocked(app)).toBe(false);
  });

  test('locks after more than 2 minutes in a picker', async () => {
    const app = await createProtectedApp();
    await showSystemDialog(app, GALLERY, () => leaveAndReturn(app, 2 * MINUTE_MS + 1));
    expect(isLocked(app)).toBe(true);
  });

  test.each([
    [MINUTE_MS, false],
    [3 * MINUTE_MS, true],
  ])('after %i ms in the app chosen for sharing, isLocked is %s', async (durationMs, expected) => {
    const app = await createProtectedApp();
    await showSystemDialog(app, ['sharing', 'shareText'], () =>
      app.phone.setAppState('background'),
    );
    await leaveAndReturn(app, durationMs);
    expect(isLocked(app)).toBe(expected);
  });

  test('locks after a long absence through a picker, before the user returns', async () => {
    const app = await createProtectedApp();
    await showSystemDialog(app, GALLERY, () => app.phone.setAppState('background'));
    await app.advanceTime(3 * MINUTE_MS);
    app.dispatch(evaluateDeadlines());
    expect(isLocked(app)).toBe(true);
  });

  test('locks if the clock is set back during a picker', async () => {
    const app = await createProtectedApp();
    await showSystemDialog(app, GALLERY, () => {
      app.phone.setAppState('background');
      app.phone.updateSettings({clockOffsetMs: -MINUTE_MS});
      app.phone.setAppState('active');
    });
    expect(isLocked(app)).toBe(true);
  });

  test('locks on backgrounding after a picker has rejected', async () => {
    const app = await createProtectedApp();
    const failure = showSystemDialog(app, GALLERY, () => Promise.reject(new Error('No picker')));
    await expect(failure).rejects.toThrow('No picker');
    await leaveAndReturn(app);
    expect(isLocked(app)).toBe(true);
  });

  test('locks on iOS when the user leaves with a picker open', async () => {
    const app = await createProtectedApp({os: 'ios'});
    await showSystemDialog(app, GALLERY, () => leaveAndReturn(app));
    expect(isLocked(app)).toBe(true);
  });
});

describe('unlocking', () => {
  test('stays locked and keeps all data after 50 refusals', async () => {
    const app = await createLockedApp();
    app.addMoment({connectionId: await app.addConnection()});
    app.fakes.authenticator.isUserAccepted = false;
    for (let attemptCount = 0; attemptCount < 50; attemptCount += 1) {
      await app.dispatch(unlockApp());
    }
    expect(isLocked(app)).toBe(true);
    await app.launchApp();
    expect(app.listMoments()).toHaveLength(1);
  });

  test('stays unlocked after a long passcode entry that ends before the app is active', async () => {
    const app = await createLockedApp();
    app.fakes.authenticator.authenticate = async () => {
      app.phone.setAppState('background');
      await app.advanceTime(5 * MINUTE_MS);
      return true;
    };
    await app.dispatch(unlockApp());
    app.phone.setAppState('active');
    expect(isLocked(app)).toBe(false);
  });

  test('lets the owner in after the passcode is removed, and keeps the setting', async () => {
    const app = await createLockedApp();
    app.fakes.authenticator.hasPasscode = false;
    await app.dispatch(unlockApp());
    expect([isLocked(app), isLockEnabled(app)]).toEqual([false, true]);
  });
});
