import {awardFirstPosterBadge} from '../badges/thunks';

/** Moves the capture to the scratch directory, which is emptied at launch. */
const capturePoster = async ({viewRef, size}, {crypto, fileStore, storage, viewCapture}) => {
  const path = `${await storage.getScratchDirectory()}/poster-${crypto.randomUuid().slice(0, 8)}.png`;
  await fileStore.move(await viewCapture.captureView(viewRef, size), path);
  return path;
};

// Both thunks take `{viewRef, size: {widthPx, heightPx}}`, and resolve to whether it was exported.

/** The caller obtains the gallery permission. */
export const savePoster = capture => async (dispatch, getState, services) => {
  const path = await capturePoster(capture, services);
  try {
    await services.gallery.saveImage(path);
  } finally {
    await services.fileStore.remove(path);
  }
  dispatch(awardFirstPosterBadge());
  return true;
};

/**
 * The file stays until the next launch, because the receiving app can read it after the
 * share sheet has closed.
 */
export const sharePoster = capture => async (dispatch, getState, services) => {
  const path = await capturePoster(capture, services);
  const isShared = await services.sharing.shareFile({path, mimeType: 'image/png'});
  if (isShared) {
    dispatch(awardFirstPosterBadge());
  }
  return isShared;
};
