import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {openNearbyPair} from './harness/openNearbyPair';
import {openPreview} from './harness/openPreview';

const pressControl = (phone, name) =>
  phone.controls.getByRole('button', {name, exact: true}).click();

const openOngoingMoment = async () => {
  const {phoneA, advanceTime} = await openPreview({data: 'paired', distance: 'near'});
  await advanceTime(3 * MINUTE_MS);
  await phoneA.pressNotification('Maya');
  await phoneA.controls.getByText('Permissions and location').click();
  return phoneA;
};

test('a phone switched to iOS keeps its data and records a moment', async () => {
  const {phoneA, page} = await openPreview({data: 'paired'});
  await Promise.all([page.waitForEvent('load'), pressControl(phoneA, 'iOS')]);
  await phoneA.controls.getByRole('button', {name: 'iOS', pressed: true}).waitFor();

  await page.getByRole('button', {name: 'Near', exact: true}).click();
  await page.getByRole('button', {name: '+5 min'}).click();

  await phoneA
    .getByText(/together now/i)
    .first()
    .waitFor();
  expect(
    await phoneA.evaluate(async phone => (await phone.waitForApp()).services.platform.os),
  ).toBe('ios');
});

test('the Bluetooth switch shows and removes the banner', async () => {
  const {phoneA} = await openPreview({data: 'paired'});
  const banner = phoneA.getByText('Bluetooth is switched off.');

  await phoneA.controls.getByLabel('Bluetooth', {exact: true}).uncheck();
  await banner.waitFor();
  await phoneA.controls.getByLabel('Bluetooth', {exact: true}).check();
  await banner.waitFor({state: 'hidden'});

  expect(await phoneA.getByText('Automatic moments are off').count()).toBe(0);
});

test("the tray's Allow action opens the app and starts Find", async () => {
  const {phoneA, phoneB, advanceTime} = await openNearbyPair();
  await pressControl(phoneB, 'Home');
  await phoneA.pressButton('Request Find');
  await advanceTime(30 * SECOND_MS);

  await phoneB.pressNotification('Allow 15 min');
  await advanceTime(30 * SECOND_MS);

  for (const phone of [phoneA, phoneB]) {
    await phone.getByRole('progressbar', 'Closeness').waitFor();
  }
  expect(await phoneB.listNotifications()).toMatchObject([{kind: 'moment'}]);
});

test('the camera takes a photo only while its permission is not refused', async () => {
  const phone = await openOngoingMoment();
  await phone.controls.getByLabel('Refuse camera').check();
  await phone.pressButton('Add a photo from camera');
  await phone.pressButton('Open settings');
  await phone.systemDialog.getByLabel('Refuse camera').uncheck();
  await phone.answerSystemDialog('Back');

  await phone.pressButton('Add a photo from camera');
  await phone.choosePhotos(['beach']);

  await phone.getByText('Photos · 1 of 20').waitFor();
  expect((await phone.getState()).moments['2026-10'][0].media).toHaveLength(1);
});

test('a location is added only while Location is On', async () => {
  const phone = await openOngoingMoment();
  await pressControl(phone, 'Off');
  await phone.pressButton('Add my location');
  await phone.getByText(/^Location is turned off/).waitFor();

  await pressControl(phone, 'On');
  await phone.pressButton('Add my location');

  await phone.getByRole('button', 'Name place').waitFor();
  expect((await phone.getState()).moments['2026-10'][0].points).toHaveLength(1);
});

test.each(['android', 'ios'])('a skipped hour in range is one whole moment on %s', async os => {
  const {phoneA, advanceTime} = await openPreview({
    data: 'paired',
    distance: 'near',
    osA: os,
    osB: os,
  });

  await advanceTime(HOUR_MS);

  const moments = (await phoneA.getState()).moments['2026-10'];
  expect(moments).toHaveLength(1);
  expect(moments[0].lastSeenAt - moments[0].startAt).toBeGreaterThan(58 * MINUTE_MS);
});
