import {forest, pine, ridge, stars} from './figures';
import {band, circle, ellipse, fill, glow, gradient, rect, repeat, scatter, stroke} from './shapes';

export const drawCabin = random => [
  band(0, 220, '#101c45', '#1f4f78', '#5b9bb0'),
  stars(random, 120, 150),
  repeat(100, i =>
    gradient(
      `M${i * 4} ${62 + 26 * Math.sin(i / 11) + random(-5, 5)}h4v${random(56, 62)}h-4Z`,
      '#6df2c200',
      '#6df2c230',
      '#8dffd080',
      '#6df2c200',
    ),
  ),
  ridge(random, 182, 20, '#b9d4ea', '#4f7aa8'),
  forest(random, 50, [0, 222, 400, 232], 42, '#1c3c5c'),
  gradient('M0 228q100-14 200-2t200-4V300H0Z', '#dcebf8', '#8fb0d8'),
  glow(200, 244, 90, '#ffd27d', 0.7),
  rect(224, 156, 12, 28, '#4a2f30'),
  stroke('M230 150q-8-10 2-18t2-20', '#ffffff55', 5),
  fill('M150 246v-46l50-38 50 38v46Z', '#a23a30'),
  repeat(5, i => stroke(`M151 ${204 + i * 9}h98`, '#00000022')),
  stroke('M141 204l59-45 59 45', '#fff', 9),
  rect(190, 214, 20, 32, '#4a2624', 2),
  circle(200, 190, 6, '#ffdd8a'),
  [160, 220]
    .map(
      x =>
        glow(x + 10, 220, 26, '#ffd27d') +
        rect(x, 210, 20, 19, '#ffe39a', 1) +
        stroke(`M${x + 10} 210v19M${x} 219h20`, '#7a2c27', 1.3),
    )
    .join(''),
  repeat(8, i => ellipse(198 - i * 3 + (i % 2) * 7, 252 + i * 6, 2.4, 1.2, '#7d9cc6')),
  pine(44, 284, 140, '#122c47'),
  pine(92, 258, 80, '#183753'),
  pine(352, 280, 124, '#122c47'),
  scatter(random, 110, [0, 0, 400, 300], (x, y) => circle(x, y, random(0.5, 1.5), '#ffffffbb')),
];
