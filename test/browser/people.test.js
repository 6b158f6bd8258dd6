import {MINUTE_MS} from '../../src/domain/time';
import {openPreview} from './harness/openPreview';

const openMaya = async phone => {
  await phone.openTab('People');
  await phone.getByRole('button', /Maya Active/).click();
};

test('a nickname and a picture survive a reload', async () => {
  const {phoneA, reload} = await openPreview({data: 'paired'});
  await openMaya(phoneA);
  await phoneA.pressButton('Edit nickname and picture');
  await phoneA.pressButton('Gallery');
  await phoneA.choosePhotos(['autumnPark']);
  await phoneA.getByText('Picture saved').waitFor();
  await phoneA.getByRole('textbox', 'Nickname').fill('Mimi');
  await phoneA.pressButton('Done');
  await phoneA.getByRole('heading', 'Mimi').waitFor();

  await reload();
  await phoneA.openTab('People');
  const image = phoneA.getByRole('button', /Mimi Active/).locator('img');
  await image.waitFor({state: 'attached'});
  expect(
    await image.evaluate(element => element.decode().then(() => element.naturalWidth)),
  ).toBeGreaterThan(0);
});

test('a muted person’s moment is saved without a notification', async () => {
  const {phoneA, phoneB, setDistance, advanceTime} = await openPreview({data: 'paired'});
  await openMaya(phoneA);
  await phoneA.getByRole('switch', /Mute moments/).click();
  await setDistance('near');
  await advanceTime(5 * MINUTE_MS);

  await phoneA.getByRole('button', /Longest moment/).waitFor();
  expect(await phoneA.listNotifications()).toEqual([]);
  expect(await phoneB.listNotifications()).toHaveLength(1);
});

test('hiding a person replaces their highlight and deletes nothing', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const getHighlightedConnectionId = ({moments, highlight}) =>
    Object.values(moments)
      .flat()
      .find(({id}) => id === highlight.momentId).connectionId;
  const previousState = await phoneA.getState();
  const connectionId = getHighlightedConnectionId(previousState);
  await phoneA.navigate('Person', {connectionId});
  await phoneA.getByRole('switch', /Hide from highlights/).click();

  const state = await phoneA.getState();
  expect(getHighlightedConnectionId(state)).not.toBe(connectionId);
  expect(state.moments).toEqual(previousState.moments);
});

test('Person links to the timeline filtered by that person', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await openMaya(phoneA);
  await phoneA.pressButton('See your timeline together');
  expect(await phoneA.getByRole('radio', 'Maya').isChecked()).toBe(true);
});
