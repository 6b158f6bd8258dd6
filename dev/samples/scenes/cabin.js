import {drawForest, drawPine, drawRidge, drawStars} from './figures';
import {
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  drawGlow,
  drawGradient,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

export const drawCabin = random => [
  drawBand(0, 220, '#101c45', '#1f4f78', '#5b9bb0'),
  drawStars(random, 120, 150),
  drawRepeated(100, i =>
    drawGradient(
      `M${i * 4} ${62 + 26 * Math.sin(i / 11) + random(-5, 5)}h4v${random(56, 62)}h-4Z`,
      '#6df2c200',
      '#6df2c230',
      '#8dffd080',
      '#6df2c200',
    ),
  ),
  drawRidge(random, 182, 20, '#b9d4ea', '#4f7aa8'),
  drawForest(random, 50, [0, 222, 400, 232], 42, '#1c3c5c'),
  drawGradient('M0 228q100-14 200-2t200-4V300H0Z', '#dcebf8', '#8fb0d8'),
  drawGlow(200, 244, 90, '#ffd27d', 0.7),
  drawRect(224, 156, 12, 28, '#4a2f30'),
  strokePath('M230 150q-8-10 2-18t2-20', '#ffffff55', 5),
  fillPath('M150 246v-46l50-38 50 38v46Z', '#a23a30'),
  drawRepeated(5, i => strokePath(`M151 ${204 + i * 9}h98`, '#00000022')),
  strokePath('M141 204l59-45 59 45', '#fff', 9),
  drawRect(190, 214, 20, 32, '#4a2624', 2),
  drawCircle(200, 190, 6, '#ffdd8a'),
  [160, 220]
    .map(
      x =>
        drawGlow(x + 10, 220, 26, '#ffd27d') +
        drawRect(x, 210, 20, 19, '#ffe39a', 1) +
        strokePath(`M${x + 10} 210v19M${x} 219h20`, '#7a2c27', 1.3),
    )
    .join(''),
  drawRepeated(8, i => drawEllipse(198 - i * 3 + (i % 2) * 7, 252 + i * 6, 2.4, 1.2, '#7d9cc6')),
  drawPine(44, 284, 140, '#122c47'),
  drawPine(92, 258, 80, '#183753'),
  drawPine(352, 280, 124, '#122c47'),
  drawScattered(random, 110, [0, 0, 400, 300], (x, y) =>
    drawCircle(x, y, random(0.5, 1.5), '#ffffffbb'),
  ),
];
