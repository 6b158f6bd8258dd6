import {drawFlame, drawGarland} from './figures';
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

const PARTY_COLORS = ['#ee5b40', '#f6c453', '#4db6ac', '#f8a5b8', '#fff3dd'];

export const drawBirthday = random => [
  drawBand(0, 240, '#2b2450', '#6b3560'),
  drawScattered(random, 30, [0, 20, 400, 220], (x, y) =>
    drawGroup(
      {opacity: random(0.08, 0.25)},
      drawCircle(x, y, random(5, 16), random.pick(PARTY_COLORS)),
    ),
  ),
  drawGarland(4, 30, 13, '#ffffff88', (x, y, i) =>
    drawGroup({x, y, angle: (200 - x) / 12}, fillPath('M-11 0h22L0 24Z', PARTY_COLORS[i % 5])),
  ),
  ...[
    [48, 128, 0],
    [84, 104, 1],
    [346, 118, 2],
  ].map(
    ([x, y, i]) =>
      strokePath(`M${x} ${y}q-10 70 4 120`, '#ffffff66', 0.7) +
      drawEllipse(x, y, 23, 28, PARTY_COLORS[i]) +
      drawEllipse(x - 8, y - 11, 4, 7, '#ffffff66'),
  ),
  drawBand(236, 300, '#f3d7c0', '#d9a590'),
  drawGlow(200, 120, 150, '#ffc46b', 0.65),
  drawEllipse(200, 270, 84, 9, '#00000022'),
  fillPath('M188 246h24l14 24h-52Z', '#e9e0dc'),
  drawEllipse(200, 243, 98, 12, '#fffaf4'),
  drawGradient('M124 162v72q76 20 152 0v-72Z', '#f9b4bd', '#ea8499'),
  strokePath('M125 212q75 19 150 0', '#fff3e4', 4),
  fillPath(
    'M124 162v22q6 12 12 0t12 4 13 2 13 6 13-4 13 4 13-2 13 2 13-6 13 2 12-8 12-2v-20Z',
    '#6a3527',
  ),
  drawEllipse(200, 162, 76, 14, '#80432f'),
  drawRepeated(5, i => {
    const [x, y] = [160 + i * 20, 126 + (i % 2) * 5];
    return (
      drawRect(x - 2.5, y, 5, 34, PARTY_COLORS[(i + 1) % 5], 1.5) +
      drawGlow(x, y - 9, 22, '#ffdf8e') +
      drawFlame(x, y - 2, 0.7, '#ffb63d') +
      drawFlame(x, y - 2, 0.4, '#fffbe2')
    );
  }),
  drawRepeated(
    8,
    i =>
      drawCircle(134 + i * 19, 163 + 9 * Math.sin(i / 2.25), 5.5, '#dc2f3e') +
      drawCircle(132 + i * 19, 161 + 9 * Math.sin(i / 2.25), 1.4, '#ffffff99'),
  ),
  drawScattered(random, 46, [0, 262, 400, 298], (x, y) =>
    drawGroup({x, y, angle: random(0, 180)}, drawRect(0, 0, 5, 2.2, random.pick(PARTY_COLORS))),
  ),
];
