/** Presses Save in the poster editor, and returns the PNG file that reached the gallery. */
export const savePoster = async phone => {
  const outputCount = (await phone.listOutputs()).length;
  await phone.pressButton('Save');
  await phone.controls.getByRole('link').nth(outputCount).waitFor({state: 'attached'});
  return phone.downloadLastFile();
};
