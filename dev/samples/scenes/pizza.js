import {drawLeaf, drawPlate, drawWoodenTable} from './figures';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRect,
  drawRepeated,
  strokePath,
} from './shapes';

const drawWineGlass = (x, y) =>
  drawCircle(x + 5, y + 7, 22, '#00000026') +
  drawCircle(x, y, 23, '#ffffff55') +
  drawCircle(x, y, 17, '#7d1730') +
  strokePath(`M${x - 17} ${y - 7}q4-9 13-11`, '#ffffffcc', 2);

export const drawPizza = random => [
  drawWoodenTable(random, '#2c5555', '#1d3c42'),
  drawGlow(200, 140, 240, '#ffd9a0', 0.35),
  drawGroup(
    {x: 200, y: 150, angle: 32},
    drawRect(100, -14, 84, 28, '#c8935a', 13),
    drawCircle(170, 0, 4, '#1d3c42'),
  ),
  drawPlate(200, 150, 118, '#d3a066'),
  drawCircle(200, 150, 102, '#d18a3c'),
  drawCircle(199, 149, 99, '#efbc6e'),
  drawCircle(200, 150, 87, '#cf3f26'),
  drawRepeated(26, i =>
    drawGroup(
      {x: 200, y: 150, angle: i * 14 + random(0, 9)},
      drawEllipse(0, -94, random(2, 5), 1.8, '#96521f77'),
    ),
  ),
  drawRepeated(34, i =>
    drawGroup(
      {x: 200, y: 150, angle: i * 137.5},
      drawEllipse(
        0,
        -12.5 * Math.sqrt(i),
        random(10, 15),
        random(8, 11),
        random.pick(['#fde9b4', '#fbd98a', '#fff3d2']),
      ),
    ),
  ),
  drawRepeated(13, i =>
    drawGroup(
      {x: 200, y: 150, angle: i * 137.5},
      drawGroup(
        {y: -20 * Math.sqrt(i + 0.6)},
        drawCircle(0, 0, 9.5, '#b72b20'),
        drawCircle(0, 0, 7, '#e2503a'),
        drawRepeated(5, j => drawGroup({angle: j * 72}, drawEllipse(0, -4, 0.9, 1.5, '#ffcf8a'))),
      ),
    ),
  ),
  drawRepeated(4, i =>
    drawGroup({x: 200, y: 150, angle: i * 45 + 10}, strokePath('M-100 0H100', '#7a2f1655', 1.3)),
  ),
  drawRepeated(10, i =>
    drawGroup(
      {x: 200, y: 150, angle: i * 137.5 + 60},
      drawLeaf(0, -21 * Math.sqrt(i + 0.5), 0.75, random(0, 360), '#3b8a3f'),
    ),
  ),
  drawWineGlass(46, 70),
  drawWineGlass(354, 62),
  drawPlate(44, 244, 32, '#f5ead8'),
  drawRepeated(9, i =>
    drawGroup(
      {x: 44, y: 244, angle: i * 137.5},
      drawEllipse(0, -6.5 * Math.sqrt(i), 6, 4.5, i % 3 ? '#7f9136' : '#3d2b39'),
    ),
  ),
];
