import {
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  drawGlow,
  drawGradient,
  drawGroup,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

export const drawSun = (x, y, radius, color) =>
  drawGlow(x, y, radius * 5, color, 0.75) + drawCircle(x, y, radius, color);

export const drawStars = (random, count, bottom) =>
  drawScattered(random, count, [0, 0, 400, bottom], (x, y) =>
    drawGroup({opacity: random(0.3, 1)}, drawCircle(x, y, random(0.3, 1), '#fff')),
  );

export const drawCloud = (x, y, scale, color = '#ffffffdd') =>
  drawGroup(
    {x, y, scale},
    fillPath('M-34 0a9 9 0 0 1 8-14a15 15 0 0 1 27-8a12 12 0 0 1 20 7a8 8 0 0 1 9 15Z', color),
  );

export const drawBird = (x, y, color) => strokePath(`M${x} ${y}q3-3 6 1q3-4 6-1`, color, 0.9);

/** A mountain range across the canvas, whose crest varies by `height` around `y`. */
export const drawRidge = (random, y, height, ...colors) => {
  const phase = random(0, 6);
  const getY = x =>
    y +
    height *
      (0.6 * Math.sin(x / 52 + phase) + 0.3 * Math.sin(x / 21 + 2 * phase) + random(-0.1, 0.1));
  return drawGradient(
    `M0 300${drawRepeated(41, i => `L${i * 10} ${getY(i * 10)}`)}V300Z`,
    ...colors,
  );
};

export const drawPine = (x, y, height, color) =>
  drawGroup(
    {x, y, scale: height / 40},
    fillPath('M0-40l6 12h-3l7 11h-4l8 12H1.2V0h-2.4V-5H-14l8-12h-4l7-11h-3Z', color),
  );

export const drawForest = (random, count, bounds, height, color) =>
  drawScattered(random, count, bounds, (x, y) => drawPine(x, y, height * random(0.7, 1.2), color));

export const drawLeafyTree = (random, x, y, scale, colors) =>
  drawGroup(
    {x, y, scale},
    strokePath('M0 0V-60M0-28l-16-24M0-38l15-20', '#54332a', 5),
    drawRepeated(70, () => {
      const [angle, distance] = [random(0, 6.3), random(4, 34)];
      return drawCircle(
        distance * Math.cos(angle),
        -74 + 0.85 * distance * Math.sin(angle),
        random(5, 11),
        random.pick(colors),
      );
    }),
  );

export const drawRipples = (random, count, bounds, color) =>
  drawScattered(random, count, bounds, (x, y) => drawRect(x - 10, y, random(6, 28), 1.1, color, 1));

const drawHead = (y, hairColor, hasLongHair) =>
  drawCircle(0, y, 5.2, hairColor) +
  (hasLongHair ? fillPath(`M-5.2 ${y}q-2 8 0 12q5 2 10.4 0q2-4 0-12Z`, hairColor) : '');

/** A person seen from behind, 58 units high, with the feet at (x, y). */
export const drawStandingPerson = (x, y, scale, color, {darkColor = '#33263a', hasLongHair} = {}) =>
  drawGroup(
    {x, y, scale},
    strokePath('M-3-26L-4-2M3-26L4.5-2', darkColor, 5),
    strokePath('M-6-43L-11-26M6-43L11-26', color, 3.6),
    drawRect(-7, -47, 14, 24, color, 4.5),
    drawHead(-52.5, darkColor, hasLongHair),
  );

/** A person seen from behind, seated at (x, y). */
export const drawSeatedPerson = (x, y, scale, color, {darkColor = '#33263a', hasLongHair} = {}) =>
  drawGroup(
    {x, y, scale},
    drawEllipse(0, -3, 12, 4, darkColor),
    fillPath('M-8-2q-4-9-2-17q1-5 10-6q9 1 10 6q2 8-2 17Z', color),
    drawHead(-30, darkColor, hasLongHair),
  );

/** Draws `count` items along a cord that sags by `sag` across the canvas. */
export const drawGarland = (y, sag, count, cordColor, draw) =>
  strokePath(`M0 ${y}Q200 ${y + 2 * sag} 400 ${y}`, cordColor, 0.8) +
  drawRepeated(count, i => {
    const fraction = (i + 0.5) / count;
    return draw(400 * fraction, y + 4 * sag * fraction * (1 - fraction), i);
  });

export const drawLightBulb = (x, y) =>
  drawGlow(x, y + 3, 15, '#ffcf70') + drawCircle(x, y + 3, 2.4, '#fff3c9');

export const drawFlame = (x, y, scale, color) =>
  drawGroup({x, y, scale}, fillPath('M0 0C-8-1-8-9-3-15Q0-19 0-24C7-16 11-2 0 0Z', color));

export const drawFlower = (x, y, scale, color) =>
  drawGroup(
    {x, y, scale},
    drawRepeated(6, i => drawGroup({angle: i * 60}, drawEllipse(0, -3.4, 2, 3, color))),
    drawCircle(0, 0, 1.9, '#f2b134'),
  );

export const drawLeaf = (x, y, scale, angle, color) =>
  drawGroup(
    {x, y, scale, angle},
    fillPath('M0 0C-8-6-6-17 0-24C6-17 8-6 0 0Z', color),
    strokePath('M0 0V-18', '#ffffff40', 0.6),
  );

/** A plate or saucer seen from above. */
export const drawPlate = (x, y, radius, color) =>
  drawCircle(x + 3, y + 5, radius, '#00000026') +
  drawCircle(x, y, radius, color) +
  drawCircle(x, y, radius * 0.78, '#0000000d');

export const drawWoodenTable = (random, ...colors) =>
  drawBand(0, 300, ...colors) +
  drawRepeated(5, i => drawRect(0, 20 + i * 62, 400, 1.2, '#00000026')) +
  drawScattered(random, 60, [-40, 0, 400, 300], (x, y) =>
    strokePath(`M${x} ${y}q30 ${random(-3, 3)} ${random(50, 110)} 0`, '#0000000e'),
  );

export const drawSkyline = (random, baseY, maxHeight, color, windowColor) =>
  drawRepeated(16, i => {
    const [x, height] = [i * 26 - 6, maxHeight * random(0.35, 1)];
    const top = baseY - height;
    const drawWindow = j =>
      random.chance(0.4)
        ? drawRect(x + 4 + (j % 3) * 6.5, top + 6 + Math.floor(j / 3) * 8, 3, 4, windowColor)
        : '';
    return (
      drawRect(x, top, 24, height, color) +
      (random.chance(0.3)
        ? drawRect(x + 7, top - 6, 10, 7, color) + strokePath(`M${x + 12} ${top}v-18`, color)
        : '') +
      drawRepeated(3 * Math.floor(height / 8 - 1), drawWindow)
    );
  });
