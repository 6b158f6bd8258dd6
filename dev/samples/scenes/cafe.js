import {leaf, plate, woodenTable} from './figures';
import {circle, ellipse, fill, glow, group, rect, repeat, scatter, stroke} from './shapes';

const latte = (x, y, angle, color) =>
  plate(x, y, 56, color) +
  circle(x + 3, y + 4, 39, '#00000026') +
  group(
    {x, y, angle},
    rect(32, -7, 24, 14, '#fffaf2', 7),
    circle(0, 0, 39, '#fffaf2'),
    circle(0, 0, 33, '#8a4b24'),
    circle(0, 0, 29, '#c07f42'),
    fill('M0 21C-34-2-16-28 0-12C16-28 34-2 0 21Z', '#fdf0d9'),
    stroke('M0 13C-21-2-11-17 0-5C11-17 21-2 0 13V20', '#d9a46c', 1.4),
  );

const croissant = (x, y) =>
  group(
    {x, y, angle: -18},
    ...[
      [-62, 9, 12],
      [62, 9, 12],
      [-34, 12, 18],
      [34, 12, 18],
      [0, 14, 23],
    ].map(([angle, width, height]) =>
      group(
        {y: 30, angle},
        ellipse(0, -33, width + 1, height + 1, '#b5651f'),
        ellipse(0, -33, width, height, '#e29a3e'),
        ellipse(-2, -37, width / 2, height / 1.8, '#f3bf68'),
      ),
    ),
  );

export const drawCafe = random => [
  woodenTable(random, '#d9a873', '#bd8450'),
  glow(60, 20, 300, '#fff2d0', 0.55),
  group(
    {x: 310, y: 226, angle: 12},
    rect(-62, -58, 130, 130, '#f4e7d4', 3),
    repeat(3, i => rect(-54 + i * 5, -58, 2, 130, '#c2452a')),
  ),
  plate(298, 226, 58, '#fffdf8'),
  croissant(298, 224),
  latte(134, 168, -16, '#2f7d78'),
  latte(252, 90, 20, '#d4573a'),
  stroke('M70 232l52 34', '#e9e4dc', 3.5),
  group({x: 64, y: 228, angle: 33}, ellipse(0, 0, 11, 7, '#f3efe8')),
  plate(44, 44, 30, '#f1e3d0'),
  repeat(11, i => leaf(44, 44, 1.9, i * 33, i % 2 ? '#4c8a55' : '#366e48')),
  repeat(6, i => leaf(44, 44, 1.1, i * 60 + 15, '#7db56c')),
  scatter(random, 9, [330, 30, 385, 110], (x, y) =>
    group(
      {x, y, angle: random(0, 180)},
      ellipse(0, 0, 5, 3.5, '#55301c'),
      stroke('M-4 0h8', '#2f190e', 0.7),
    ),
  ),
];
