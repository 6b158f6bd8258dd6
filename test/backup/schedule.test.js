import {DAY_MS, HOUR_MS} from '../../src/domain/time';
import {selectFailure, selectLastBackup, selectOfferReason} from '../../src/redux/backup/selectors';
import {dismissOffer} from '../../src/redux/backup/setupThunks';
import {dailyBackupChanged} from '../../src/redux/backup/slice';
import {TEST_START_TIME_MS} from '../factories/createTestApp';
import {
  addPhoto,
  backUp,
  changeMoment,
  createAppWithHistory,
  createBackupApp,
  listCommitNames,
} from './backupApp';

describe('the daily backup', () => {
  const waitUntilIdle = async app => {
    while (app.getState().backupActivity.operation !== null) {
      await app.advanceTime(0);
    }
  };

  const reopenApp = async (app, elapsedMs = 0) => {
    app.phone.setAppState('background');
    await app.advanceTime(elapsedMs);
    app.phone.setAppState('active');
    await waitUntilIdle(app);
  };

  const createDailyApp = async () => {
    const history = await createAppWithHistory();
    history.app.dispatch(dailyBackupChanged(true));
    return history;
  };

  test('does not run unless it is switched on', async () => {
    const {app, drive} = await createAppWithHistory();
    await reopenApp(app);
    expect(listCommitNames(drive)).toEqual([]);
  });

  test('runs at launch', async () => {
    const {app, drive} = await createDailyApp();
    await app.launchApp();
    await waitUntilIdle(app);
    expect(listCommitNames(drive)).toHaveLength(1);
  });

  test('runs once a day, when the app is opened', async () => {
    const {app} = await createDailyApp();
    await reopenApp(app);
    await reopenApp(app, HOUR_MS);
    expect(selectLastBackup(app.getState()).createdAt).toBe(TEST_START_TIME_MS);
    await reopenApp(app, 20 * HOUR_MS);
    expect(selectLastBackup(app.getState()).createdAt).toBe(TEST_START_TIME_MS + 21 * HOUR_MS);
  });

  test('does not repeat a login that the drive refused', async () => {
    const {app, drive} = await createDailyApp();
    drive.login.password = 'revoked';
    await reopenApp(app);
    drive.requests.length = 0;
    await reopenApp(app);
    expect(drive.requests).toEqual([]);
  });

  test('keeps its failure for the Backup screen, and tries again at the next opening', async () => {
    const {app, drive} = await createDailyApp();
    drive.isOffline = true;
    await reopenApp(app);
    expect(selectFailure(app.getState(), 'drive').code).toBe('OFFLINE');
    drive.isOffline = false;
    await reopenApp(app);
    expect(selectFailure(app.getState(), 'drive')).toBeNull();
    expect(listCommitNames(drive)).toHaveLength(1);
  });
});

describe('the offer on the Timeline', () => {
  const getReason = (app, elapsedMs = 0) =>
    selectOfferReason(app.getState(), TEST_START_TIME_MS + elapsedMs);

  const createAppWithMoment = async () => {
    const app = await createBackupApp();
    return {app, moment: app.addMoment({connectionId: await app.addConnection()})};
  };

  test.each([
    ['note', (app, moment) => changeMoment(app, moment, {note: 'Picnic'})],
    ['photo', addPhoto],
  ])('appears after the first %s', async (title, enrichMoment) => {
    const {app, moment} = await createAppWithMoment();
    expect(getReason(app)).toBeNull();
    await enrichMoment(app, moment);
    expect(getReason(app)).toBe('first');
  });

  test('appears after 30 days of moments without any backup', async () => {
    const {app} = await createAppWithMoment();
    expect(getReason(app, 30 * DAY_MS)).toBe('first');
  });

  test('appears again 30 days after a backup', async () => {
    const {app} = await createAppWithHistory();
    await backUp(app);
    expect([getReason(app, 29 * DAY_MS), getReason(app, 30 * DAY_MS)]).toEqual([null, 'overdue']);
  });

  test('stays away for 30 days after it is dismissed', async () => {
    const {app} = await createAppWithHistory();
    app.dispatch(dismissOffer());
    expect([getReason(app, 29 * DAY_MS), getReason(app, 30 * DAY_MS)]).toEqual([null, 'first']);
  });
});
