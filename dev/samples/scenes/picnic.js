import {drawCloud, drawFlower, drawLeaf, drawLeafyTree, drawRidge, drawSun} from './figures';
import {
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  drawGradient,
  drawGroup,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

export const drawPicnic = random => [
  drawBand(0, 140, '#8ccbea', '#f1f7dc'),
  drawSun(70, 36, 14, '#fffbe0'),
  drawCloud(190, 52, 1),
  drawRidge(random, 108, 8, '#a3cc94', '#cfe5a8'),
  drawBand(128, 300, '#a8cf68', '#4f9444'),
  drawEllipse(336, 158, 62, 8, '#2f6b3533'),
  drawLeafyTree(random, 340, 156, 1.5, ['#4c9450', '#69ad58', '#3a7d48', '#8cc264']),
  drawScattered(random, 120, [0, 140, 400, 300], (x, y) =>
    strokePath(`M${x} ${y}l-1-4M${x + 2} ${y}l1.5-5`, '#3f823d77', 0.7),
  ),
  drawScattered(random, 50, [0, 150, 400, 300], (x, y) => drawFlower(x, y, y / 420, '#fff')),
  `<g transform="matrix(1 .05 -.42 .5 116 168)">${drawRect(0, 0, 260, 220, '#fff8ec')}${drawRepeated(7, i => drawRect(i * 40, 0, 20, 220, '#dd453488'))}${drawRepeated(6, i => drawRect(0, i * 40, 260, 20, '#dd453488'))}</g>`,
  drawEllipse(166, 216, 46, 7, '#00000026'),
  strokePath('M132 172q32-66 64 0', '#96602c', 4.5),
  drawGroup(
    {x: 184, y: 178, angle: 20},
    drawRect(-6, -48, 13, 60, '#e8b264', 6),
    drawRepeated(3, i => strokePath(`M-3 ${-38 + i * 10}l7-3`, '#fbe5b6', 1.6)),
  ),
  drawGroup(
    {x: 148, y: 176, angle: -12},
    drawRect(-7, -26, 14, 36, '#2f6544', 5),
    drawRect(-2.5, -42, 5, 20, '#2f6544'),
    drawRect(-3, -44, 6, 7, '#f0c24e', 1),
  ),
  drawGradient('M122 172h84l-8 44h-68Z', '#dba458', '#b57a38'),
  drawRepeated(4, i =>
    strokePath(`M${126 + i * 1.5} ${182 + i * 9}h${76 - i * 3}`, '#8f5a2877', 1.2),
  ),
  drawRepeated(7, i => strokePath(`M${132 + i * 10.6} 174L${137 + i * 9} 215`, '#8f5a2855')),
  drawRect(119, 168, 90, 7, '#a66c30', 3),
  drawEllipse(256, 228, 40, 12, '#fff'),
  drawGroup(
    {x: 256, y: 200, angle: -6},
    fillPath('M-30 0a30 28 0 0 0 60 0Z', '#3f8f4a'),
    fillPath('M-27 0a27 24 0 0 0 54 0Z', '#eef6d5'),
    fillPath('M-24 0a24 21 0 0 0 48 0Z', '#f0505a'),
    drawRepeated(5, i => drawEllipse(-14 + i * 7, 6 + (i % 2) * 6, 1, 1.7, '#3a2024')),
  ),
  drawEllipse(118, 246, 32, 10, '#fff'),
  fillPath('M100 246v-11l32-8 6 10v10Z', '#f6c94f'),
  fillPath('M100 235l32-8 6 10Z', '#fde28a'),
  ...[
    [186, 250],
    [204, 256],
    [199, 241],
  ].map(
    ([x, y]) =>
      drawCircle(x, y, 9, '#f59426') +
      drawCircle(x - 3, y - 3, 2.5, '#ffc56e') +
      drawLeaf(x, y - 8, 0.3, 60, '#3f8f4a'),
  ),
];
