import {awardFirstPosterBadge} from '../badges/thunks';

/** Moves the capture to a neutral name in the scratch directory, replacing the previous one. */
const capturePoster = async ({viewRef, size}, {fileStore, storage, viewCapture}) => {
  const path = `${await storage.getScratchDirectory()}/poster.png`;
  await fileStore.move(await viewCapture.captureView(viewRef, size), path);
  return path;
};

/** `capture` is `{viewRef, size: {widthPx, heightPx}}`. The caller obtains the permission. */
export const savePoster = capture => async (dispatch, getState, services) => {
  const path = await capturePoster(capture, services);
  try {
    await services.gallery.saveImage(path);
  } finally {
    await services.fileStore.remove(path);
  }
  dispatch(awardFirstPosterBadge());
};

/**
 * Resolves to whether the poster was shared. The file stays until the next launch, because the
 * receiving app can read it after the share sheet has closed.
 */
export const sharePoster = capture => async (dispatch, getState, services) => {
  const path = await capturePoster(capture, services);
  const isShared = await services.sharing.shareFile({path, mimeType: 'image/png'});
  if (isShared) {
    dispatch(awardFirstPosterBadge());
  }
  return isShared;
};
