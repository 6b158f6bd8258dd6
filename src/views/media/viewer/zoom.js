// A zoom is `{scale, x, y}`: the photo is scaled about the frame's center, then translated.
// Sizes are `{width, height}`.

export const NO_ZOOM = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 4;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns `zoom` at `scale`, with the content under the frame's point `focus` left in place. */
export const zoomAround = (zoom, scale, focus, frameSize) => {
  const ratio = clamp(scale, 1, MAX_SCALE) / zoom.scale;
  const focusX = focus.x - frameSize.width / 2;
  const focusY = focus.y - frameSize.height / 2;
  return {
    scale: clamp(scale, 1, MAX_SCALE),
    x: focusX + (zoom.x - focusX) * ratio,
    y: focusY + (zoom.y - focusY) * ratio,
  };
};

/** Limits the translation, so that no edge of the photo moves inside the frame. */
export const constrainZoom = ({scale, x, y}, photoSize, frameSize) => {
  const fit = Math.min(frameSize.width / photoSize.width, frameSize.height / photoSize.height);
  const maxX = Math.max(0, (photoSize.width * fit * scale - frameSize.width) / 2);
  const maxY = Math.max(0, (photoSize.height * fit * scale - frameSize.height) / 2);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
};
