// Each function returns SVG markup for a canvas of 400 × 300 units.

export const drawRepeated = (count, draw) =>
  Array.from({length: count}, (_, i) => draw(i)).join('');

export const drawRect = (x, y, width, height, color, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, color) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;

export const drawCircle = (x, y, radius, color) => drawEllipse(x, y, radius, radius, color);

export const fillPath = (path, color) => `<path d="${path}" fill="${color}"/>`;

export const strokePath = (path, color, width = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const drawGroup = ({x = 0, y = 0, scale = 1, angle = 0, opacity = 1}, ...children) =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})" opacity="${opacity}">${children.join('')}</g>`;

const getColorsId = colors => colors.join('').replaceAll('#', '');

/** Fills `path` with a vertical gradient. */
export const drawGradient = (path, ...colors) => {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const id = `linear${getColorsId(colors)}`;
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${fillPath(path, `url(#${id})`)}`;
};

export const drawBand = (top, bottom, ...colors) =>
  drawGradient(`M0 ${top}H400V${bottom}H0Z`, ...colors);

export const drawGlow = (x, y, radius, color, opacity = 0.8) => {
  const id = `radial${getColorsId([color])}`;
  const stops = [1, 0.45, 0.14, 0].map(
    (alpha, index) => `<stop offset="${index / 3}" stop-color="${color}" stop-opacity="${alpha}"/>`,
  );
  return `<radialGradient id="${id}">${stops.join('')}</radialGradient>${drawGroup({opacity}, drawCircle(x, y, radius, `url(#${id})`))}`;
};

/** Draws `count` items at random positions within `[left, top, right, bottom]`. */
export const drawScattered = (random, count, [left, top, right, bottom], draw) =>
  drawRepeated(count, () => draw(random(left, right), random(top, bottom)));
