import {drawLeaf, drawPlate, drawWoodenTable} from './figures';
import {
  drawCircle,
  drawEllipse,
  fillPath,
  drawGlow,
  drawGroup,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

const drawLatte = (x, y, angle, color) =>
  drawPlate(x, y, 56, color) +
  drawCircle(x + 3, y + 4, 39, '#00000026') +
  drawGroup(
    {x, y, angle},
    drawRect(32, -7, 24, 14, '#fffaf2', 7),
    drawCircle(0, 0, 39, '#fffaf2'),
    drawCircle(0, 0, 33, '#8a4b24'),
    drawCircle(0, 0, 29, '#c07f42'),
    fillPath('M0 21C-34-2-16-28 0-12C16-28 34-2 0 21Z', '#fdf0d9'),
    strokePath('M0 13C-21-2-11-17 0-5C11-17 21-2 0 13V20', '#d9a46c', 1.4),
  );

const drawCroissant = (x, y) =>
  drawGroup(
    {x, y, angle: -18},
    ...[
      [-62, 9, 12],
      [62, 9, 12],
      [-34, 12, 18],
      [34, 12, 18],
      [0, 14, 23],
    ].map(([angle, width, height]) =>
      drawGroup(
        {y: 30, angle},
        drawEllipse(0, -33, width + 1, height + 1, '#b5651f'),
        drawEllipse(0, -33, width, height, '#e29a3e'),
        drawEllipse(-2, -37, width / 2, height / 1.8, '#f3bf68'),
      ),
    ),
  );

export const drawCafe = random => [
  drawWoodenTable(random, '#d9a873', '#bd8450'),
  drawGlow(60, 20, 300, '#fff2d0', 0.55),
  drawGroup(
    {x: 310, y: 226, angle: 12},
    drawRect(-62, -58, 130, 130, '#f4e7d4', 3),
    drawRepeated(3, i => drawRect(-54 + i * 5, -58, 2, 130, '#c2452a')),
  ),
  drawPlate(298, 226, 58, '#fffdf8'),
  drawCroissant(298, 224),
  drawLatte(134, 168, -16, '#2f7d78'),
  drawLatte(252, 90, 20, '#d4573a'),
  strokePath('M70 232l52 34', '#e9e4dc', 3.5),
  drawGroup({x: 64, y: 228, angle: 33}, drawEllipse(0, 0, 11, 7, '#f3efe8')),
  drawPlate(44, 44, 30, '#f1e3d0'),
  drawRepeated(11, i => drawLeaf(44, 44, 1.9, i * 33, i % 2 ? '#4c8a55' : '#366e48')),
  drawRepeated(6, i => drawLeaf(44, 44, 1.1, i * 60 + 15, '#7db56c')),
  drawScattered(random, 9, [330, 30, 385, 110], (x, y) =>
    drawGroup(
      {x, y, angle: random(0, 180)},
      drawEllipse(0, 0, 5, 3.5, '#55301c'),
      strokePath('M-4 0h8', '#2f190e', 0.7),
    ),
  ),
];
