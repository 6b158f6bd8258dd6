import {leaf, plate, woodenTable} from './figures';
import {circle, ellipse, glow, group, rect, repeat, scatter, stroke} from './shapes';

const ramenBowl = (random, x, y, angle, color) =>
  plate(x, y, 88, color) +
  group(
    {x, y, angle},
    circle(0, 0, 79, '#fff6e6'),
    circle(0, 0, 71, '#d48f3c'),
    circle(0, 0, 66, '#e5ab55'),
    repeat(30, () =>
      group(
        {angle: random(0, 360)},
        stroke(
          `M${random(-44, -20)} ${random(-30, 0)}q18-26 36-4t26 8`,
          random.pick(['#fbe6a6', '#f3d280']),
          3,
        ),
      ),
    ),
    group({x: 26, y: -50, angle: 24}, rect(-18, -24, 36, 44, '#22392c', 2)),
    ...[
      [-38, 22],
      [-16, 40],
    ].map(
      ([left, top]) =>
        circle(left, top, 20, '#a55b38') +
        circle(left, top, 17, '#ecb99a') +
        stroke(`M${left - 8} ${top}a8 8 0 1 1 10 8`, '#fbe3cf', 2.5),
    ),
    ...[
      [42, 4],
      [30, 34],
    ].map(
      ([left, top]) =>
        ellipse(left, top, 18, 14, '#fffdf5') + circle(left + 2, top, 8.5, '#f79a1e'),
    ),
    repeat(4, i => leaf(-24, -18, 1.6, -80 + i * 24, i % 2 ? '#3f8a45' : '#58a552')),
    scatter(
      random,
      16,
      [-14, -14, 12, 12],
      (left, top) => circle(left, top, 3.2, '#5aa84a') + circle(left, top, 1.5, '#dff2b8'),
    ),
  );

export const drawRamen = random => [
  woodenTable(random, '#4a3029', '#2e1e1c'),
  glow(200, 130, 260, '#ffb867', 0.4),
  ramenBowl(random, 300, 84, 140, '#24507a'),
  ramenBowl(random, 150, 178, 0, '#c23a2b'),
  rect(262, 262, 26, 9, '#7fb0a4', 4),
  stroke('M262 292L318 186M273 295L326 190', '#ebcb94', 3.6),
  plate(52, 50, 25, '#7fb0a4'),
  circle(52, 50, 18, '#c9cf7a'),
  plate(360, 238, 25, '#f5ead8'),
  circle(360, 238, 17, '#2c140c'),
];
