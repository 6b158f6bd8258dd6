import {openPreview} from './harness/openPreview';

const LIGHT_TEXT_COLOR = 'rgb(43, 33, 30)';
const DARK_TEXT_COLOR = 'rgb(246, 238, 234)';

const openAppearance = async phone => {
  await phone.openTab('Settings');
  await phone.pressButton('Appearance');
};

const chooseOption = async (phone, name) => {
  await phone.getByRole('radio', {name, exact: true}).click();
  await phone.getByRole('radio', {name, exact: true, checked: true}).waitFor();
};

const readPreviewStyle = phone =>
  phone.getByText(/Your notes will look like this/).evaluate(element => {
    const {color, fontSize} = getComputedStyle(element);
    return {color, fontSize};
  });

test('the theme and text size apply at once and survive a restart', async () => {
  const {phoneA: phone} = await openPreview({data: 'onboarded'});
  await openAppearance(phone);
  expect(await readPreviewStyle(phone)).toEqual({color: LIGHT_TEXT_COLOR, fontSize: '15px'});

  await chooseOption(phone, 'Dark');
  await chooseOption(phone, 'Largest');
  const expectedStyle = {color: DARK_TEXT_COLOR, fontSize: '22.5px'};
  expect(await readPreviewStyle(phone)).toEqual(expectedStyle);

  await phone.killProcess();
  await phone.openApp();
  await openAppearance(phone);
  expect(await readPreviewStyle(phone)).toEqual(expectedStyle);
});

test('Light overrides a dark phone, and System follows it', async () => {
  const {phoneA: phone} = await openPreview({data: 'onboarded'});
  await phone.updateSettings({isDark: true});
  await openAppearance(phone);
  await chooseOption(phone, 'Light');
  expect((await readPreviewStyle(phone)).color).toBe(LIGHT_TEXT_COLOR);
  await chooseOption(phone, 'System');
  expect((await readPreviewStyle(phone)).color).toBe(DARK_TEXT_COLOR);
});
