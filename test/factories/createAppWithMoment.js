import {HOUR_MS} from '../../src/domain/time';
import {selectMoment} from '../../src/redux/moments/selectors';
import {createTestApp, TEST_START_TIME_MS} from './createTestApp';

/** Returns a test app with one moment, which by default has just ended. `media` get files. */
export const createAppWithMoment = async ({appOptions, ...momentFields} = {}) => {
  const app = await createTestApp(appOptions);
  const connectionId = await app.addConnection();
  const startAt = TEST_START_TIME_MS - HOUR_MS;
  const {id: momentId, media} = app.addMoment({connectionId, startAt, ...momentFields});
  for (const row of media) {
    await app.services.storage.writeMediaFile(row.fileName, new Uint8Array(row.byteCount));
  }

  return {
    app,
    momentId,
    getMoment: () => selectMoment(app.getState(), momentId),
    listFilePaths: () => [...app.fakes.fileStore.files.keys()],
    readMediaFile: ({fileName}) =>
      Buffer.from(app.fakes.fileStore.files.get(app.services.storage.getMediaPath(fileName))),
  };
};
