import {cloud, flower, leaf, leafyTree, ridge, sun} from './figures';
import {
  band,
  circle,
  ellipse,
  fill,
  gradient,
  group,
  rect,
  repeat,
  scatter,
  stroke,
} from './shapes';

export const drawPicnic = random => [
  band(0, 140, '#8ccbea', '#f1f7dc'),
  sun(70, 36, 14, '#fffbe0'),
  cloud(190, 52, 1),
  ridge(random, 108, 8, '#a3cc94', '#cfe5a8'),
  band(128, 300, '#a8cf68', '#4f9444'),
  ellipse(336, 158, 62, 8, '#2f6b3533'),
  leafyTree(random, 340, 156, 1.5, ['#4c9450', '#69ad58', '#3a7d48', '#8cc264']),
  scatter(random, 120, [0, 140, 400, 300], (x, y) =>
    stroke(`M${x} ${y}l-1-4M${x + 2} ${y}l1.5-5`, '#3f823d77', 0.7),
  ),
  scatter(random, 50, [0, 150, 400, 300], (x, y) => flower(x, y, y / 420, '#fff')),
  `<g transform="matrix(1 .05 -.42 .5 116 168)">${rect(0, 0, 260, 220, '#fff8ec')}${repeat(7, i => rect(i * 40, 0, 20, 220, '#dd453488'))}${repeat(6, i => rect(0, i * 40, 260, 20, '#dd453488'))}</g>`,
  ellipse(166, 216, 46, 7, '#00000026'),
  stroke('M132 172q32-66 64 0', '#96602c', 4.5),
  group(
    {x: 184, y: 178, angle: 20},
    rect(-6, -48, 13, 60, '#e8b264', 6),
    repeat(3, i => stroke(`M-3 ${-38 + i * 10}l7-3`, '#fbe5b6', 1.6)),
  ),
  group(
    {x: 148, y: 176, angle: -12},
    rect(-7, -26, 14, 36, '#2f6544', 5),
    rect(-2.5, -42, 5, 20, '#2f6544'),
    rect(-3, -44, 6, 7, '#f0c24e', 1),
  ),
  gradient('M122 172h84l-8 44h-68Z', '#dba458', '#b57a38'),
  repeat(4, i => stroke(`M${126 + i * 1.5} ${182 + i * 9}h${76 - i * 3}`, '#8f5a2877', 1.2)),
  repeat(7, i => stroke(`M${132 + i * 10.6} 174L${137 + i * 9} 215`, '#8f5a2855')),
  rect(119, 168, 90, 7, '#a66c30', 3),
  ellipse(256, 228, 40, 12, '#fff'),
  group(
    {x: 256, y: 200, angle: -6},
    fill('M-30 0a30 28 0 0 0 60 0Z', '#3f8f4a'),
    fill('M-27 0a27 24 0 0 0 54 0Z', '#eef6d5'),
    fill('M-24 0a24 21 0 0 0 48 0Z', '#f0505a'),
    repeat(5, i => ellipse(-14 + i * 7, 6 + (i % 2) * 6, 1, 1.7, '#3a2024')),
  ),
  ellipse(118, 246, 32, 10, '#fff'),
  fill('M100 246v-11l32-8 6 10v10Z', '#f6c94f'),
  fill('M100 235l32-8 6 10Z', '#fde28a'),
  ...[
    [186, 250],
    [204, 256],
    [199, 241],
  ].map(
    ([x, y]) =>
      circle(x, y, 9, '#f59426') +
      circle(x - 3, y - 3, 2.5, '#ffc56e') +
      leaf(x, y - 8, 0.3, 60, '#3f8f4a'),
  ),
];
