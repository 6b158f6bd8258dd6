import {drawCloud, drawForest, drawRidge, drawSun} from './figures';
import {drawBand, fillPath, drawGlow, drawGroup, drawRect, strokePath} from './shapes';

const drawBalloon = (x, y, scale, color, stripeColor) =>
  drawGroup(
    {x, y, scale},
    strokePath('M-9 44l4 14M9 44l-4 14', '#5c3b2e', 0.8),
    drawRect(-6, 56, 12, 9, '#7a4a30', 2),
    fillPath('M-9 45C-22 28-40 14-40-8a40 40 0 0 1 80 0C40 14 22 28 9 45Z', color),
    fillPath('M-6 45C-34 4-34-44 0-48C34-44 34 4 6 45Z', stripeColor),
    fillPath('M-2 45C-13 4-13-42 0-48C13-42 13 4 2 45Z', color),
    fillPath('M9 45C22 28 40 14 40-8A40 40 0 0 0 10-47C36-26 28 16 4 45Z', '#00000018'),
    drawGlow(0, 48, 10, '#ffd27d'),
  );

export const drawBalloons = random => [
  drawBand(0, 240, '#86b6d8', '#f7d3c0', '#ffe3a6'),
  drawSun(110, 198, 17, '#fffbe6'),
  drawCloud(330, 150, 1.1, '#ffffff88'),
  drawCloud(50, 56, 0.9, '#ffffff88'),
  drawRidge(random, 212, 12, '#d9a3a0', '#f6d0ae'),
  drawRidge(random, 238, 13, '#b5767f', '#e2a98f'),
  drawRidge(random, 268, 14, '#7c4c63', '#98596a'),
  drawForest(random, 34, [0, 292, 400, 306], 28, '#4d3350'),
  drawBalloon(278, 184, 0.24, '#7a5aa6', '#fde7d0'),
  drawBalloon(44, 150, 0.28, '#e0664a', '#fde7d0'),
  drawBalloon(108, 98, 0.56, '#2f8d88', '#fdf0d5'),
  drawBalloon(318, 74, 0.66, '#f0ad3a', '#fff6e0'),
  drawBalloon(206, 104, 1.4, '#db4a33', '#ffe9c7'),
];
