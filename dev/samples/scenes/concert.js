import {drawSeatedPerson, drawStandingPerson} from './figures';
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

export const drawConcert = random => [
  drawBand(0, 300, '#1a0f3a', '#5b1d68', '#d0446a'),
  drawGlow(200, 170, 190, '#ff9d5c'),
  ...['#62dcd2', '#ff7096', '#ffd479', '#ffd479', '#ff7096', '#62dcd2'].map((color, i) =>
    drawGroup(
      {x: 50 + i * 60, y: 16, angle: (i - 2.5) * 13},
      drawGradient('M-4 0h8l38 220h-84Z', `${color}bb`, `${color}00`),
      drawGlow(0, 0, 22, color),
      drawCircle(0, 0, 5, '#fff'),
    ),
  ),
  strokePath(`M0 2H400M0 10H400M0 10${drawRepeated(40, () => 'l5-8 5 8')}`, '#0e0822', 1.2),
  drawRect(0, 204, 400, 96, '#2a1038'),
  drawRect(26, 146, 38, 58, '#1c0c2c', 2),
  drawRect(336, 146, 38, 58, '#1c0c2c', 2),
  ...[
    [200, 1.4],
    [128, 1.25],
    [272, 1.25],
  ].map(([x, scale], i) =>
    drawStandingPerson(x, 205, scale, '#1c0c2c', {darkColor: '#1c0c2c', hasLongHair: i === 0}),
  ),
  ...[128, 272].map(
    x => drawEllipse(x - 5, 173, 11, 8, '#e88a3c') + strokePath(`M${x} 171l28-15`, '#1c0c2c', 3),
  ),
  strokePath('M220 204v-62l-10-6', '#1c0c2c', 1.6),
  ...[
    [262, 1.5, '#4a1a4e'],
    [306, 2.2, '#10081f'],
  ].map(([y, scale, color]) =>
    drawRepeated(15, i => {
      const x = i * 29 + random(-6, 6);
      const arm = strokePath(
        `M${x + 10} ${y - 14 * scale}l8-${12 * scale} -2-${16 * scale}`,
        color,
        3 * scale,
      );
      return (
        (random.chance(0.4) ? arm : '') +
        drawSeatedPerson(x, y + random(0, 10), scale, color, {
          darkColor: color,
          hasLongHair: random.chance(0.4),
        })
      );
    }),
  ),
  drawScattered(random, 70, [0, 20, 400, 210], (x, y) =>
    drawGroup({x, y, angle: random(0, 180)}, drawRect(0, 0, 3, 1.4, '#ffe9b8cc')),
  ),
];
