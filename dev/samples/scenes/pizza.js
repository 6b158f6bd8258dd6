import {leaf, plate, woodenTable} from './figures';
import {circle, ellipse, glow, group, rect, repeat, stroke} from './shapes';

const wineGlass = (x, y) =>
  circle(x + 5, y + 7, 22, '#00000026') +
  circle(x, y, 23, '#ffffff55') +
  circle(x, y, 17, '#7d1730') +
  stroke(`M${x - 17} ${y - 7}q4-9 13-11`, '#ffffffcc', 2);

export const drawPizza = random => [
  woodenTable(random, '#2c5555', '#1d3c42'),
  glow(200, 140, 240, '#ffd9a0', 0.35),
  group(
    {x: 200, y: 150, angle: 32},
    rect(100, -14, 84, 28, '#c8935a', 13),
    circle(170, 0, 4, '#1d3c42'),
  ),
  plate(200, 150, 118, '#d3a066'),
  circle(200, 150, 102, '#d18a3c'),
  circle(199, 149, 99, '#efbc6e'),
  circle(200, 150, 87, '#cf3f26'),
  repeat(26, i =>
    group(
      {x: 200, y: 150, angle: i * 14 + random(0, 9)},
      ellipse(0, -94, random(2, 5), 1.8, '#96521f77'),
    ),
  ),
  repeat(34, i =>
    group(
      {x: 200, y: 150, angle: i * 137.5},
      ellipse(
        0,
        -12.5 * Math.sqrt(i),
        random(10, 15),
        random(8, 11),
        random.pick(['#fde9b4', '#fbd98a', '#fff3d2']),
      ),
    ),
  ),
  repeat(13, i =>
    group(
      {x: 200, y: 150, angle: i * 137.5},
      group(
        {y: -20 * Math.sqrt(i + 0.6)},
        circle(0, 0, 9.5, '#b72b20'),
        circle(0, 0, 7, '#e2503a'),
        repeat(5, j => group({angle: j * 72}, ellipse(0, -4, 0.9, 1.5, '#ffcf8a'))),
      ),
    ),
  ),
  repeat(4, i =>
    group({x: 200, y: 150, angle: i * 45 + 10}, stroke('M-100 0H100', '#7a2f1655', 1.3)),
  ),
  repeat(10, i =>
    group(
      {x: 200, y: 150, angle: i * 137.5 + 60},
      leaf(0, -21 * Math.sqrt(i + 0.5), 0.75, random(0, 360), '#3b8a3f'),
    ),
  ),
  wineGlass(46, 70),
  wineGlass(354, 62),
  plate(44, 244, 32, '#f5ead8'),
  repeat(9, i =>
    group(
      {x: 44, y: 244, angle: i * 137.5},
      ellipse(0, -6.5 * Math.sqrt(i), 6, 4.5, i % 3 ? '#7f9136' : '#3d2b39'),
    ),
  ),
];
