import {
  drawCloud,
  drawFlower,
  drawForest,
  drawPine,
  drawRidge,
  drawStandingPerson,
  drawSun,
} from './figures';
import {drawBand, fillPath, drawGradient, drawRect, drawScattered, strokePath} from './shapes';

export const drawHike = random => [
  drawBand(0, 220, '#6fb1d6', '#cfe6e6', '#fdebc8'),
  drawSun(318, 58, 15, '#fff8dc'),
  drawCloud(70, 62, 1.1),
  drawCloud(275, 100, 0.7),
  drawGradient('M-20 210L70 112l34 30L190 48l62 76 36-22 132 110Z', '#8197c4', '#c2d3df'),
  fillPath('M190 48l62 76 36-22 60 108H215l-14-60 8-34-18-28Z', '#56699f55'),
  fillPath('M190 48l34 42-14-4-7 14-13-15-14 17-5-15-19 6ZM70 112l17 15-12-1-7 8-5-7-8 1Z', '#fff'),
  drawRidge(random, 186, 16, '#6d9fa5', '#cfe2d0'),
  drawRidge(random, 214, 12, '#3f8277', '#9cc4a0'),
  drawForest(random, 70, [0, 236, 400, 256], 26, '#2b6659'),
  drawGradient('M0 262Q90 256 150 238T262 240Q330 264 400 258V300H0Z', '#9dbb55', '#44753c'),
  fillPath('M196 238q-26 14 4 26t-30 36h62q24-24-12-38q-24-12-12-24Z', '#ecd7a0'),
  drawStandingPerson(190, 240, 0.85, '#e2542f'),
  drawRect(185, 203, 10, 15, '#f6c453', 3),
  drawStandingPerson(212, 239, 0.8, '#2f5f9e', {hasLongHair: true}),
  strokePath('M221 218l4 21', '#4a3528'),
  drawPine(22, 304, 120, '#1b4a41'),
  drawPine(58, 308, 78, '#225748'),
  drawPine(378, 306, 104, '#1b4a41'),
  drawScattered(random, 26, [80, 268, 350, 298], (x, y) =>
    x > 160 && x < 245 ? '' : drawFlower(x, y, 0.4, '#fff'),
  ),
];
