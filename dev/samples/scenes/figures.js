import {
  band,
  circle,
  ellipse,
  fill,
  glow,
  gradient,
  group,
  rect,
  repeat,
  scatter,
  stroke,
} from './shapes';

export const sun = (x, y, radius, color) =>
  glow(x, y, radius * 5, color, 0.75) + circle(x, y, radius, color);

export const stars = (random, count, bottom) =>
  scatter(random, count, [0, 0, 400, bottom], (x, y) =>
    group({opacity: random(0.3, 1)}, circle(x, y, random(0.3, 1), '#fff')),
  );

export const cloud = (x, y, scale, color = '#ffffffdd') =>
  group(
    {x, y, scale},
    fill('M-34 0a9 9 0 0 1 8-14a15 15 0 0 1 27-8a12 12 0 0 1 20 7a8 8 0 0 1 9 15Z', color),
  );

export const bird = (x, y, color) => stroke(`M${x} ${y}q3-3 6 1q3-4 6-1`, color, 0.9);

/** A mountain range across the canvas, whose crest varies by `height` around `y`. */
export const ridge = (random, y, height, ...colors) => {
  const phase = random(0, 6);
  const getY = x =>
    y +
    height *
      (0.6 * Math.sin(x / 52 + phase) + 0.3 * Math.sin(x / 21 + 2 * phase) + random(-0.1, 0.1));
  return gradient(`M0 300${repeat(41, i => `L${i * 10} ${getY(i * 10)}`)}V300Z`, ...colors);
};

export const pine = (x, y, height, color) =>
  group(
    {x, y, scale: height / 40},
    fill('M0-40l6 12h-3l7 11h-4l8 12H1.2V0h-2.4V-5H-14l8-12h-4l7-11h-3Z', color),
  );

export const forest = (random, count, bounds, height, color) =>
  scatter(random, count, bounds, (x, y) => pine(x, y, height * random(0.7, 1.2), color));

export const leafyTree = (random, x, y, scale, colors) =>
  group(
    {x, y, scale},
    stroke('M0 0V-60M0-28l-16-24M0-38l15-20', '#54332a', 5),
    repeat(70, () => {
      const [angle, distance] = [random(0, 6.3), random(4, 34)];
      return circle(
        distance * Math.cos(angle),
        -74 + 0.85 * distance * Math.sin(angle),
        random(5, 11),
        random.pick(colors),
      );
    }),
  );

export const ripples = (random, count, bounds, color) =>
  scatter(random, count, bounds, (x, y) => rect(x - 10, y, random(6, 28), 1.1, color, 1));

const head = (y, hairColor, hasLongHair) =>
  circle(0, y, 5.2, hairColor) +
  (hasLongHair ? fill(`M-5.2 ${y}q-2 8 0 12q5 2 10.4 0q2-4 0-12Z`, hairColor) : '');

/** A person seen from behind, 58 units high, with the feet at (x, y). */
export const standingPerson = (x, y, scale, color, {darkColor = '#33263a', hasLongHair} = {}) =>
  group(
    {x, y, scale},
    stroke('M-3-26L-4-2M3-26L4.5-2', darkColor, 5),
    stroke('M-6-43L-11-26M6-43L11-26', color, 3.6),
    rect(-7, -47, 14, 24, color, 4.5),
    head(-52.5, darkColor, hasLongHair),
  );

/** A person seen from behind, seated at (x, y). */
export const seatedPerson = (x, y, scale, color, {darkColor = '#33263a', hasLongHair} = {}) =>
  group(
    {x, y, scale},
    ellipse(0, -3, 12, 4, darkColor),
    fill('M-8-2q-4-9-2-17q1-5 10-6q9 1 10 6q2 8-2 17Z', color),
    head(-30, darkColor, hasLongHair),
  );

/** Draws `count` items along a cord that sags by `sag` across the canvas. */
export const garland = (y, sag, count, cordColor, draw) =>
  stroke(`M0 ${y}Q200 ${y + 2 * sag} 400 ${y}`, cordColor, 0.8) +
  repeat(count, i => {
    const fraction = (i + 0.5) / count;
    return draw(400 * fraction, y + 4 * sag * fraction * (1 - fraction), i);
  });

export const lightBulb = (x, y) => glow(x, y + 3, 15, '#ffcf70') + circle(x, y + 3, 2.4, '#fff3c9');

export const flame = (x, y, scale, color) =>
  group({x, y, scale}, fill('M0 0C-8-1-8-9-3-15Q0-19 0-24C7-16 11-2 0 0Z', color));

export const flower = (x, y, scale, color) =>
  group(
    {x, y, scale},
    repeat(6, i => group({angle: i * 60}, ellipse(0, -3.4, 2, 3, color))),
    circle(0, 0, 1.9, '#f2b134'),
  );

export const leaf = (x, y, scale, angle, color) =>
  group(
    {x, y, scale, angle},
    fill('M0 0C-8-6-6-17 0-24C6-17 8-6 0 0Z', color),
    stroke('M0 0V-18', '#ffffff40', 0.6),
  );

/** A plate or saucer seen from above. */
export const plate = (x, y, radius, color) =>
  circle(x + 3, y + 5, radius, '#00000026') +
  circle(x, y, radius, color) +
  circle(x, y, radius * 0.78, '#0000000d');

export const woodenTable = (random, ...colors) =>
  band(0, 300, ...colors) +
  repeat(5, i => rect(0, 20 + i * 62, 400, 1.2, '#00000026')) +
  scatter(random, 60, [-40, 0, 400, 300], (x, y) =>
    stroke(`M${x} ${y}q30 ${random(-3, 3)} ${random(50, 110)} 0`, '#0000000e'),
  );

export const skyline = (random, baseY, maxHeight, color, windowColor) =>
  repeat(16, i => {
    const [x, height] = [i * 26 - 6, maxHeight * random(0.35, 1)];
    const top = baseY - height;
    const drawWindow = j =>
      random.chance(0.4)
        ? rect(x + 4 + (j % 3) * 6.5, top + 6 + Math.floor(j / 3) * 8, 3, 4, windowColor)
        : '';
    return (
      rect(x, top, 24, height, color) +
      (random.chance(0.3)
        ? rect(x + 7, top - 6, 10, 7, color) + stroke(`M${x + 12} ${top}v-18`, color)
        : '') +
      repeat(3 * Math.floor(height / 8 - 1), drawWindow)
    );
  });
