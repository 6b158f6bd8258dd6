import {SECOND_MS} from '../../src/domain/time';
import {openNearbyPair} from './harness/openNearbyPair';

const DELIVERY_MS = 30 * SECOND_MS;

const waitForHeading = (phone, name) => phone.getByRole('heading', {name, exact: true}).waitFor();

test('Say hi reaches a closed app, whose notification opens the sender', async () => {
  const {phoneA, phoneB, advanceTime} = await openNearbyPair();
  await phoneB.closeApp();

  await phoneA.pressButton('Say hi');
  await advanceTime(DELIVERY_MS);
  await phoneA.getByText(/You can say hi again in 4:/).waitFor();
  await phoneB.pressNotification('Sam says hi');
  await phoneB.getByText('Sam said hi').waitFor();
  await phoneB.pressButton('Say hi back');
  await advanceTime(DELIVERY_MS);

  await phoneA.getByText('Maya said hi').waitFor();
  expect(await phoneA.getByRole('button', {name: 'Say hi', exact: true}).isDisabled()).toBe(true);
});

test('Find shows the meter on both phones until one stops it', async () => {
  const {phoneA, phoneB, advanceTime, setDistance} = await openNearbyPair();

  await phoneA.pressButton('Request Find');
  await advanceTime(DELIVERY_MS);
  await phoneB.pressButton('Allow 15 min');
  await setDistance('veryNear');
  await advanceTime(DELIVERY_MS);
  await Promise.all([phoneA, phoneB].map(phone => waitForHeading(phone, 'Very near')));
  await phoneB.pressButton('Stop');
  await advanceTime(DELIVERY_MS);

  for (const phone of [phoneA, phoneB]) {
    await waitForHeading(phone, 'Stopped');
    expect(await phone.getByRole('progressbar', 'Closeness').count()).toBe(0);
  }
});

test('Find is declined from the notification of a killed app', async () => {
  const {phoneA, phoneB, advanceTime} = await openNearbyPair();
  await phoneA.pressButton('Request Find');
  await advanceTime(DELIVERY_MS);
  await phoneB.killProcess();

  await phoneB.pressNotification('Decline');
  await phoneB.getState();
  await advanceTime(DELIVERY_MS);

  await waitForHeading(phoneA, 'Declined');
  expect(await phoneA.getByText('Maya declined your request.').count()).toBe(1);
});
