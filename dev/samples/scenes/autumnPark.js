import {drawLeaf, drawLeafyTree, drawStandingPerson} from './figures';
import {
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

const AUTUMN_COLORS = ['#e8742c', '#f2a035', '#cf4f27', '#f6bd4a'];

export const drawAutumnPark = random => [
  drawBand(0, 210, '#fbe3b6', '#fff6df'),
  drawGlow(200, 130, 170, '#ffffff'),
  drawGroup(
    {opacity: 0.35},
    drawRepeated(9, i => drawLeafyTree(random, 10 + i * 48, 198, 0.8, AUTUMN_COLORS)),
  ),
  drawBand(192, 300, '#e4bb68', '#b9682e'),
  drawGradient('M190 192h20q20 50 110 108H80q90-58 110-108Z', '#fcefd3', '#e7c49a'),
  drawLeafyTree(random, 122, 212, 1.25, AUTUMN_COLORS),
  drawLeafyTree(random, 284, 214, 1.3, AUTUMN_COLORS),
  drawLeafyTree(random, 36, 262, 2.4, AUTUMN_COLORS),
  drawLeafyTree(random, 372, 266, 2.5, AUTUMN_COLORS),
  drawEllipse(208, 266, 44, 4, '#8a4a2233'),
  drawStandingPerson(182, 265, 1.25, '#27605f'),
  drawStandingPerson(208, 265, 1.17, '#a8322d', {hasLongHair: true}),
  strokePath('M221 235q8 18 20 14', '#54332a', 0.7),
  drawRect(232, 251, 19, 8, '#6b4028', 4),
  strokePath('M235 257v8M248 257v8M233 253l-4-6M249 253l3-5h5', '#6b4028', 3),
  drawCircle(253, 247, 4, '#6b4028'),
  drawScattered(random, 70, [0, 228, 400, 304], (x, y) =>
    drawLeaf(x, y, 0.26, random(50, 130), random.pick(AUTUMN_COLORS)),
  ),
  drawScattered(random, 18, [70, 40, 330, 200], (x, y) =>
    drawLeaf(x, y, 0.28, random(0, 360), random.pick(AUTUMN_COLORS)),
  ),
];
