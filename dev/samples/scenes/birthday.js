import {flame, garland} from './figures';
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

const PARTY_COLORS = ['#ee5b40', '#f6c453', '#4db6ac', '#f8a5b8', '#fff3dd'];

export const drawBirthday = random => [
  band(0, 240, '#2b2450', '#6b3560'),
  scatter(random, 30, [0, 20, 400, 220], (x, y) =>
    group({opacity: random(0.08, 0.25)}, circle(x, y, random(5, 16), random.pick(PARTY_COLORS))),
  ),
  garland(4, 30, 13, '#ffffff88', (x, y, i) =>
    group({x, y, angle: (200 - x) / 12}, fill('M-11 0h22L0 24Z', PARTY_COLORS[i % 5])),
  ),
  ...[
    [48, 128, 0],
    [84, 104, 1],
    [346, 118, 2],
  ].map(
    ([x, y, i]) =>
      stroke(`M${x} ${y}q-10 70 4 120`, '#ffffff66', 0.7) +
      ellipse(x, y, 23, 28, PARTY_COLORS[i]) +
      ellipse(x - 8, y - 11, 4, 7, '#ffffff66'),
  ),
  band(236, 300, '#f3d7c0', '#d9a590'),
  glow(200, 120, 150, '#ffc46b', 0.65),
  ellipse(200, 270, 84, 9, '#00000022'),
  fill('M188 246h24l14 24h-52Z', '#e9e0dc'),
  ellipse(200, 243, 98, 12, '#fffaf4'),
  gradient('M124 162v72q76 20 152 0v-72Z', '#f9b4bd', '#ea8499'),
  stroke('M125 212q75 19 150 0', '#fff3e4', 4),
  fill(
    'M124 162v22q6 12 12 0t12 4 13 2 13 6 13-4 13 4 13-2 13 2 13-6 13 2 12-8 12-2v-20Z',
    '#6a3527',
  ),
  ellipse(200, 162, 76, 14, '#80432f'),
  repeat(5, i => {
    const [x, y] = [160 + i * 20, 126 + (i % 2) * 5];
    return (
      rect(x - 2.5, y, 5, 34, PARTY_COLORS[(i + 1) % 5], 1.5) +
      glow(x, y - 9, 22, '#ffdf8e') +
      flame(x, y - 2, 0.7, '#ffb63d') +
      flame(x, y - 2, 0.4, '#fffbe2')
    );
  }),
  repeat(
    8,
    i =>
      circle(134 + i * 19, 163 + 9 * Math.sin(i / 2.25), 5.5, '#dc2f3e') +
      circle(132 + i * 19, 161 + 9 * Math.sin(i / 2.25), 1.4, '#ffffff99'),
  ),
  scatter(random, 46, [0, 262, 400, 298], (x, y) =>
    group({x, y, angle: random(0, 180)}, rect(0, 0, 5, 2.2, random.pick(PARTY_COLORS))),
  ),
];
