import jsQR from 'jsqr';

const IMAGE_SIZE_PX = 480;
const QUIET_ZONE_PX = 24;
const MIN_CODE_SIZE_PX = 80;

const decodeSvg = async svg => {
  const image = new Image();
  const markup = new XMLSerializer().serializeToString(svg);
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  const context = new OffscreenCanvas(IMAGE_SIZE_PX, IMAGE_SIZE_PX).getContext('2d');
  const codeSizePx = IMAGE_SIZE_PX - 2 * QUIET_ZONE_PX;
  context.fillStyle = 'white';
  context.fillRect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  context.drawImage(image, QUIET_ZONE_PX, QUIET_ZONE_PX, codeSizePx, codeSizePx);
  const {data} = context.getImageData(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  return jsQR(data, IMAGE_SIZE_PX, IMAGE_SIZE_PX)?.data;
};

/** Returns the text of the QR code that `frameDocument` draws, or undefined if there is none. */
export const readDisplayedCode = async frameDocument => {
  const svgs = [...frameDocument.querySelectorAll('svg')].filter(
    svg => svg.getBoundingClientRect().width >= MIN_CODE_SIZE_PX,
  );
  return (await Promise.all(svgs.map(decodeSvg))).findLast(Boolean);
};
