import {MINUTE_MS} from '../../src/domain/time';
import {openPreview} from './harness/openPreview';

const listMoments = async phone => Object.values((await phone.getState()).moments).flat();

test('records a moment and notifies once on each phone while both apps are closed', async () => {
  const {phoneA, phoneB, page} = await openPreview({data: 'paired'});
  for (const phone of [phoneA, phoneB]) {
    await phone.controls.getByRole('button', {name: 'Close the app'}).click();
  }

  await page.getByRole('button', {name: 'Near', exact: true}).click();
  await page.getByRole('button', {name: '+5 min'}).click();

  for (const phone of [phoneA, phoneB]) {
    await phone.controls.getByRole('listitem').waitFor();
    expect(await listMoments(phone)).toHaveLength(1);
    expect(await phone.listNotifications()).toHaveLength(1);
  }
});

test('launches a killed app from its notification', async () => {
  const {phoneA, advanceTime} = await openPreview({data: 'paired', distance: 'near'});
  await advanceTime(5 * MINUTE_MS);
  await phoneA.killProcess();

  await phoneA.pressNotification('Maya');

  await phoneA.getByRole('heading', /min with Maya$/).waitFor();
  expect(await listMoments(phoneA)).toHaveLength(1);
  expect(await phoneA.listNotifications()).toEqual([]);
});

test('keeps the sample history across a reload', async () => {
  const {phoneA, reload} = await openPreview({data: 'sample'});
  const moments = await listMoments(phoneA);

  await reload();

  expect(moments.length).toBeGreaterThan(400);
  expect(await listMoments(phoneA)).toEqual(moments);
});

test('returns to a fresh install on Reset', async () => {
  const {phoneA, page} = await openPreview({data: 'paired'});

  await page.getByRole('button', {name: 'Reset'}).click();

  await phoneA.getByRole('button', 'Get started').waitFor();
  expect((await phoneA.getState()).connections).toEqual({});
});

test('loads a history of 10,000 moments', async () => {
  const {phoneA} = await openPreview({data: 'large'});

  expect(await listMoments(phoneA)).toHaveLength(10_000);
});
