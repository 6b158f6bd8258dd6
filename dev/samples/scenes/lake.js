import {drawBird, drawCloud, drawForest, drawRipples, drawSeatedPerson, drawSun} from './figures';
import {drawBand, drawEllipse, fillPath, drawGradient, strokePath} from './shapes';

export const drawLake = random => [
  drawBand(0, 175, '#7d6bb0', '#f29a9a', '#ffdca0'),
  drawSun(205, 128, 24, '#fff4d2'),
  drawCloud(76, 70, 1.2, '#ffd5c880'),
  drawCloud(326, 52, 0.9, '#ffd5c870'),
  drawGradient(
    'M0 92l44 22 30-12 70 52 50 20H0ZM400 84l-50 34-26-8-64 48-44 16h184Z',
    '#9a68a0',
    '#d98f9f',
  ),
  fillPath('M0 138l60 14 84 22H0ZM400 132l-64 24-70 18h134Z', '#61487f'),
  drawBand(173, 300, '#ffcf9e', '#d9879d', '#54498c'),
  fillPath('M0 210l60-16 84-21H0ZM400 214l-64-22-70-19h134Z', '#61487f66'),
  drawForest(random, 22, [0, 170, 96, 176], 30, '#3c3162'),
  drawForest(random, 20, [310, 170, 400, 176], 30, '#3c3162'),
  drawRipples(random, 34, [185, 176, 220, 236], '#fff4d2cc'),
  drawRipples(random, 36, [0, 200, 400, 298], '#ffffff30'),
  drawEllipse(200, 257, 66, 6, '#33285555'),
  drawSeatedPerson(176, 246, 1.1, '#3a2a55'),
  drawSeatedPerson(220, 246, 1.05, '#3a2a55', {hasLongHair: true}),
  drawGradient('M128 234q72 16 144 0q-6 20-28 21h-88q-22-1-28-21Z', '#d2452f', '#8c2a33'),
  strokePath('M182 224l-26 36M226 226l24 32', '#2c2142', 2),
  drawBird(130, 74, '#5a4478'),
  drawBird(148, 84, '#5a4478'),
  drawBird(268, 66, '#5a4478'),
];
