import {openZipFiles} from '../export/openZipFiles';
import {openPreview} from './harness/openPreview';

test('the sample history exports as a ZIP file with every moment and photo', async () => {
  const {phoneA: phone} = await openPreview({data: 'sample'});
  await phone.openTab('Settings');
  await phone.pressButton('Export');
  await phone.getByText('An export is not encrypted').waitFor();
  await phone.pressButton('Export without encryption');
  await phone.pressButton('Save ZIP file');
  await phone.answerSystemDialog('Save');
  await phone.getByText('Export saved').waitFor();

  const files = openZipFiles(await phone.downloadLastFile());
  const {moments} = await phone.getState();
  expect(Object.keys(moments).length).toBeGreaterThan(12);
  for (const [monthKey, storedMoments] of Object.entries(moments)) {
    const records = JSON.parse(files[`Nearkeep/${monthKey}/${monthKey}.json`]).moments;
    const exportedMedia = records.flatMap(({photos, clips}) => [...photos, ...clips]);
    const storedMedia = storedMoments.flatMap(moment => moment.media);
    expect(records.map(record => record.note)).toEqual(storedMoments.map(moment => moment.note));
    expect(
      new Map(exportedMedia.map(({id, file}) => [id, files[`Nearkeep/${file}`].length])),
    ).toEqual(new Map(storedMedia.map(({id, byteCount}) => [id, byteCount])));
  }
});
