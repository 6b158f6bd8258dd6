import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {openPreview} from './harness/openPreview';

const completeOnboarding = async (phone, name) => {
  await phone.pressButton('Get started');
  await phone.pressButton('Continue');
  await phone.getByRole('textbox', 'Your name').fill(name);
  await phone.pressButton('Continue');
  for (const step of [1, 2, 3]) {
    await phone.getByText(`Step ${step} of 3`).waitFor();
    await phone.pressButton('Continue');
  }
};

const openAddConnection = async phone => {
  await phone.openTab('People');
  await phone.pressButton('Add connection');
};

/** Decodes a screenshot of the phone, and accepts only a dark code on a light background. */
const decodeDisplayedCode = async phone => {
  await phone.getByRole('img', 'Your QR code').waitFor();
  const {data, width, height} = PNG.sync.read(await phone.screen.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, {inversionAttempts: 'dontInvert'}).data;
};

const scanBothWays = async ({phoneA, phoneB, advanceTime}, answerOnB) => {
  await phoneA.scanOtherPhone();
  await phoneA.getByText(/Waiting for/).waitFor();
  await phoneB.scanOtherPhone();
  if (answerOnB) {
    await phoneB.pressButton(answerOnB);
  }
  await phoneB
    .getByText(/Waiting for|are (re)?connected/)
    .first()
    .waitFor();
  await advanceTime(30 * SECOND_MS);
};

const listConnections = async phone => Object.values((await phone.getState()).connections);
const listMoments = async phone => Object.values((await phone.getState()).moments).flat();

test('a newcomer onboards, pairs, and keeps the moment across a reload', async () => {
  const {phoneA, phoneB, advanceTime, reload} = await openPreview();
  const sides = [
    {phone: phoneA, name: 'Sam', peerName: 'Zoë'},
    {phone: phoneB, name: 'Zoë', peerName: 'Sam'},
  ];
  await phoneB.updateSettings({isDark: true});
  for (const {phone, name} of sides) {
    await completeOnboarding(phone, name);
    await openAddConnection(phone);
  }

  const codeB = await decodeDisplayedCode(phoneB);
  expect(JSON.parse(codeB)).toEqual({
    v: 1,
    pid: (await phoneB.getState()).profile.id,
    n: 'Zoë',
    h: expect.stringMatching(/^.{22}==$/),
  });
  await phoneA.getByRole('button', 'Scan the other phone').waitFor();
  await phoneA.scanText(codeB);
  await phoneA.getByText('Waiting for Zoë to scan you').first().waitFor();
  await phoneB.scanText(await decodeDisplayedCode(phoneA));
  await advanceTime(30 * SECOND_MS);
  for (const {phone, peerName} of sides) {
    await phone.getByText(`You and ${peerName} are connected`).waitFor();
    await phone.pressButton('Done');
    await phone.getByRole('button', new RegExp(`${peerName} Active`)).waitFor();
  }

  await advanceTime(5 * MINUTE_MS);
  for (const {phone} of sides) {
    expect(await phone.listNotifications()).toHaveLength(1);
  }

  await reload();
  for (const {phone, peerName} of sides) {
    await phone.getByText('Together now').first().waitFor();
    await phone.getByText(peerName).first().waitFor();
    expect(await listMoments(phone)).toHaveLength(1);
    expect(await phone.listNotifications()).toHaveLength(1);
  }
});

test('Reconnect continues the history of a removed person', async () => {
  const preview = await openPreview({data: 'sample'});
  const {phoneA, phoneB} = preview;
  const previousMomentCount = (await listMoments(phoneA)).length;
  const previousIds = (await listConnections(phoneA)).map(({id}) => id);
  await phoneA.openTab('People');
  await phoneA.getByRole('button', /Maya Active/).click();
  await phoneA.pressButton('Remove connection');
  await phoneA.pressButton('Remove');
  await phoneA.getByRole('button', /Maya Removed/).click();
  await phoneA.getByRole('button', /^Reconnect For a new phone/).click();
  await openAddConnection(phoneB);
  await preview.setDistance('near');
  await scanBothWays(preview, 'Reconnect');

  await phoneA.getByText('You and Maya are reconnected').waitFor();
  await phoneB.getByText('You and Sam are reconnected').waitFor();
  expect((await listConnections(phoneA)).map(({id}) => id)).toEqual(previousIds);
  expect(await listMoments(phoneA)).toHaveLength(previousMomentCount + 1);
});

test('Reconnect works when only one phone lost its data', async () => {
  const preview = await openPreview({data: 'paired', distance: 'near'});
  const {phoneA, phoneB} = preview;
  const [{id}] = await listConnections(phoneB);
  await phoneA.openTab('Settings');
  await phoneA.getByRole('button', /Delete all data/).click();
  await phoneA.pressButton('Delete everything');
  await completeOnboarding(phoneA, 'Sam');
  await openAddConnection(phoneA);
  await openAddConnection(phoneB);
  await scanBothWays(preview, 'Yes, reconnect');

  await phoneA.getByText('You and Maya are connected').waitFor();
  await phoneB.getByText('You and Sam are reconnected').waitFor();
  expect(await listConnections(phoneB)).toMatchObject([{id, state: 'active'}]);
});
