const MAX_SIDE_PX = 2560;
const JPEG_QUALITY = 0.85;

/** Encodes an Image or ImageBitmap as a JPEG Blob of at most MAX_SIDE_PX on its long side. */
export const encodeJpeg = image => {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  // toBlob waits for idle time, which a busy page does not have.
  return fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY)).then(response => response.blob());
};
