import {cloud, flower, forest, pine, ridge, standingPerson, sun} from './figures';
import {band, fill, gradient, rect, scatter, stroke} from './shapes';

export const drawHike = random => [
  band(0, 220, '#6fb1d6', '#cfe6e6', '#fdebc8'),
  sun(318, 58, 15, '#fff8dc'),
  cloud(70, 62, 1.1),
  cloud(275, 100, 0.7),
  gradient('M-20 210L70 112l34 30L190 48l62 76 36-22 132 110Z', '#8197c4', '#c2d3df'),
  fill('M190 48l62 76 36-22 60 108H215l-14-60 8-34-18-28Z', '#56699f55'),
  fill('M190 48l34 42-14-4-7 14-13-15-14 17-5-15-19 6ZM70 112l17 15-12-1-7 8-5-7-8 1Z', '#fff'),
  ridge(random, 186, 16, '#6d9fa5', '#cfe2d0'),
  ridge(random, 214, 12, '#3f8277', '#9cc4a0'),
  forest(random, 70, [0, 236, 400, 256], 26, '#2b6659'),
  gradient('M0 262Q90 256 150 238T262 240Q330 264 400 258V300H0Z', '#9dbb55', '#44753c'),
  fill('M196 238q-26 14 4 26t-30 36h62q24-24-12-38q-24-12-12-24Z', '#ecd7a0'),
  standingPerson(190, 240, 0.85, '#e2542f'),
  rect(185, 203, 10, 15, '#f6c453', 3),
  standingPerson(212, 239, 0.8, '#2f5f9e', {hasLongHair: true}),
  stroke('M221 218l4 21', '#4a3528'),
  pine(22, 304, 120, '#1b4a41'),
  pine(58, 308, 78, '#225748'),
  pine(378, 306, 104, '#1b4a41'),
  scatter(random, 26, [80, 268, 350, 298], (x, y) =>
    x > 160 && x < 245 ? '' : flower(x, y, 0.4, '#fff'),
  ),
];
