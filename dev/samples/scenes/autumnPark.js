import {leaf, leafyTree, standingPerson} from './figures';
import {
  band,
  circle,
  ellipse,
  glow,
  gradient,
  group,
  rect,
  repeat,
  scatter,
  stroke,
} from './shapes';

const AUTUMN_COLORS = ['#e8742c', '#f2a035', '#cf4f27', '#f6bd4a'];

export const drawAutumnPark = random => [
  band(0, 210, '#fbe3b6', '#fff6df'),
  glow(200, 130, 170, '#ffffff'),
  group(
    {opacity: 0.35},
    repeat(9, i => leafyTree(random, 10 + i * 48, 198, 0.8, AUTUMN_COLORS)),
  ),
  band(192, 300, '#e4bb68', '#b9682e'),
  gradient('M190 192h20q20 50 110 108H80q90-58 110-108Z', '#fcefd3', '#e7c49a'),
  leafyTree(random, 122, 212, 1.25, AUTUMN_COLORS),
  leafyTree(random, 284, 214, 1.3, AUTUMN_COLORS),
  leafyTree(random, 36, 262, 2.4, AUTUMN_COLORS),
  leafyTree(random, 372, 266, 2.5, AUTUMN_COLORS),
  ellipse(208, 266, 44, 4, '#8a4a2233'),
  standingPerson(182, 265, 1.25, '#27605f'),
  standingPerson(208, 265, 1.17, '#a8322d', {hasLongHair: true}),
  stroke('M221 235q8 18 20 14', '#54332a', 0.7),
  rect(232, 251, 19, 8, '#6b4028', 4),
  stroke('M235 257v8M248 257v8M233 253l-4-6M249 253l3-5h5', '#6b4028', 3),
  circle(253, 247, 4, '#6b4028'),
  scatter(random, 70, [0, 228, 400, 304], (x, y) =>
    leaf(x, y, 0.26, random(50, 130), random.pick(AUTUMN_COLORS)),
  ),
  scatter(random, 18, [70, 40, 330, 200], (x, y) =>
    leaf(x, y, 0.28, random(0, 360), random.pick(AUTUMN_COLORS)),
  ),
];
