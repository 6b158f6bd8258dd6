import {drawRipples, drawSkyline, drawStandingPerson, drawStars} from './figures';
import {
  drawBand,
  drawCircle,
  fillPath,
  drawGlow,
  drawGroup,
  drawRepeated,
  strokePath,
} from './shapes';

const drawFirework = (x, y, radius, color) =>
  drawGlow(x, y, radius * 1.7, color, 0.4) +
  drawRepeated(28, i => {
    const length = radius * (i % 2 ? 1 : 0.7);
    return drawGroup(
      {x, y, angle: (i * 360) / 28},
      strokePath(`M0 ${length * 0.25}V${length * 0.86}`, color, 1.1),
      drawCircle(0, length, 1.4, '#fff7e0'),
    );
  });

const FIREWORKS = [
  [196, 88, 64, '#ffc857'],
  [92, 70, 40, '#ff7096'],
  [306, 62, 44, '#62dcd2'],
  [284, 138, 24, '#ff8a5c'],
  [116, 142, 20, '#b79bff'],
];

export const drawFireworks = random => [
  drawBand(0, 220, '#090d2c', '#2b1f5a', '#6d3470'),
  drawStars(random, 60, 160),
  ...FIREWORKS.map(values => drawFirework(...values)),
  drawSkyline(random, 216, 44, '#171436', '#ffd479'),
  drawBand(215, 300, '#35235c', '#0e1030'),
  ...FIREWORKS.map(([x, , radius, color]) =>
    drawRipples(random, radius / 2, [x - radius / 3, 218, x + radius / 3, 272], `${color}88`),
  ),
  fillPath('M0 290q200-16 400 0v10H0Z', '#070718'),
  ...[96, 124, 184, 208, 274, 300].map((x, i) =>
    drawStandingPerson(x, 298, 1.15 - (i % 2) * 0.1, '#070718', {
      darkColor: '#070718',
      hasLongHair: i % 2 === 1,
    }),
  ),
];
