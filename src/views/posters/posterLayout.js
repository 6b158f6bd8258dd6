// Every poster is laid out at this size, on any screen, and its preview is a scaled view of it.
export const POSTER_WIDTH = 540;
export const POSTER_HEIGHT = 675;
export const POSTER_MARGIN = 34;

const MIN_EXPORT_SCALE = 2;

/** Android draws a capture at the screen's density, so matching it avoids resampling. */
export const getExportSize = pixelRatio => {
  const scale = Math.max(MIN_EXPORT_SCALE, pixelRatio);
  return {widthPx: Math.round(POSTER_WIDTH * scale), heightPx: Math.round(POSTER_HEIGHT * scale)};
};

/** Converts `[left, top, width, height]`, in percent of the parent, to an absolute position. */
export const getFrameStyle = ([left, top, width, height]) => ({
  position: 'absolute',
  left: `${left}%`,
  top: `${top}%`,
  width: `${width}%`,
  height: `${height}%`,
});
