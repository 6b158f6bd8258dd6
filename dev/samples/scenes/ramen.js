import {drawLeaf, drawPlate, drawWoodenTable} from './figures';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

const drawRamenBowl = (random, x, y, angle, color) =>
  drawPlate(x, y, 88, color) +
  drawGroup(
    {x, y, angle},
    drawCircle(0, 0, 79, '#fff6e6'),
    drawCircle(0, 0, 71, '#d48f3c'),
    drawCircle(0, 0, 66, '#e5ab55'),
    drawRepeated(30, () =>
      drawGroup(
        {angle: random(0, 360)},
        strokePath(
          `M${random(-44, -20)} ${random(-30, 0)}q18-26 36-4t26 8`,
          random.pick(['#fbe6a6', '#f3d280']),
          3,
        ),
      ),
    ),
    drawGroup({x: 26, y: -50, angle: 24}, drawRect(-18, -24, 36, 44, '#22392c', 2)),
    ...[
      [-38, 22],
      [-16, 40],
    ].map(
      ([left, top]) =>
        drawCircle(left, top, 20, '#a55b38') +
        drawCircle(left, top, 17, '#ecb99a') +
        strokePath(`M${left - 8} ${top}a8 8 0 1 1 10 8`, '#fbe3cf', 2.5),
    ),
    ...[
      [42, 4],
      [30, 34],
    ].map(
      ([left, top]) =>
        drawEllipse(left, top, 18, 14, '#fffdf5') + drawCircle(left + 2, top, 8.5, '#f79a1e'),
    ),
    drawRepeated(4, i => drawLeaf(-24, -18, 1.6, -80 + i * 24, i % 2 ? '#3f8a45' : '#58a552')),
    drawScattered(
      random,
      16,
      [-14, -14, 12, 12],
      (left, top) => drawCircle(left, top, 3.2, '#5aa84a') + drawCircle(left, top, 1.5, '#dff2b8'),
    ),
  );

export const drawRamen = random => [
  drawWoodenTable(random, '#4a3029', '#2e1e1c'),
  drawGlow(200, 130, 260, '#ffb867', 0.4),
  drawRamenBowl(random, 300, 84, 140, '#24507a'),
  drawRamenBowl(random, 150, 178, 0, '#c23a2b'),
  drawRect(262, 262, 26, 9, '#7fb0a4', 4),
  strokePath('M262 292L318 186M273 295L326 190', '#ebcb94', 3.6),
  drawPlate(52, 50, 25, '#7fb0a4'),
  drawCircle(52, 50, 18, '#c9cf7a'),
  drawPlate(360, 238, 25, '#f5ead8'),
  drawCircle(360, 238, 17, '#2c140c'),
];
