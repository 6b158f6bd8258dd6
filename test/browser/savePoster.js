import {PNG} from 'pngjs';

/** Presses Save in the poster editor, and returns the decoded image that reached the gallery. */
export const savePoster = async phone => {
  const outputCount = (await phone.listOutputs()).length;
  await phone.pressButton('Save');
  await phone.controls.getByRole('link').nth(outputCount).waitFor({state: 'attached'});
  return PNG.sync.read(await phone.downloadLastFile());
};
