import {drawFlower, drawLeaf, drawSkyline} from './figures';
import {
  drawBand,
  drawEllipse,
  fillPath,
  drawGlow,
  drawGradient,
  drawGroup,
  drawRect,
  drawRepeated,
  drawScattered,
  strokePath,
} from './shapes';

const drawMug = (x, color) =>
  strokePath(`M${x + 24} 214q14 0 12 10t-12 6`, color, 3.5) +
  drawRect(x, 208, 26, 30, color, 5) +
  strokePath(`M${x + 9} 202q-5-7 0-13t0-12M${x + 18} 202q-4-6 0-11`, '#ffffff99', 1.6);

export const drawRainyWindow = random => [
  drawBand(0, 300, '#e9c9a2', '#d39e72'),
  drawRect(62, 12, 276, 228, '#fff6e8', 4),
  drawGradient('M72 22h256v214H72Z', '#3f5f86', '#8fa9b8'),
  drawGroup(
    {x: 76, y: 50, scale: 0.62, opacity: 0.75},
    drawSkyline(random, 300, 190, '#39506f', '#ffd479'),
  ),
  drawScattered(random, 90, [76, 24, 326, 220], (x, y) =>
    strokePath(`M${x} ${y}l-1.5 ${random(4, 12)}`, '#ffffff66', 0.8),
  ),
  strokePath('M200 22V236M72 112H328', '#fff6e8', 5),
  ...['M0 0h88q-4 120-42 176q10 50 8 90H0Z', 'M400 0h-88q4 120 42 176q-10 50-8 90h54Z'].map(path =>
    drawGradient(path, '#c9583a', '#a53f2c'),
  ),
  strokePath(
    'M28 0q4 100-4 176v88M58 0q0 110-24 176M372 0q-4 100 4 176v88M342 0q0 110 24 176',
    '#00000020',
    3,
  ),
  drawRect(44, 236, 312, 13, '#fffaf0', 3),
  drawRect(52, 249, 296, 6, '#00000018'),
  drawGlow(200, 210, 150, '#ffd9a0', 0.3),
  drawRepeated(7, i =>
    drawLeaf(104, 210, 2 + (i % 2) * 0.5, -48 + i * 16, i % 2 ? '#3f8250' : '#5fa062'),
  ),
  fillPath('M88 206h32l-4 31H92Z', '#d9774c'),
  drawFlower(96, 160, 1.1, '#fff'),
  drawMug(138, '#f2b134'),
  drawMug(182, '#2f7d78'),
  strokePath('M286 232q22 8 14 30t6 22', '#d9863c', 7),
  fillPath('M244 238q-6-30 12-50h22q20 20 14 50Z', '#e8974a'),
  drawEllipse(267, 180, 17, 14, '#e8974a'),
  fillPath('M251 176l1-19 13 11ZM283 176l-1-19-13 11Z', '#e8974a'),
  strokePath(
    'M256 204q11 4 23 0M252 214q15 5 32 0M251 224q17 5 35 0M262 170v7M267 169v9M272 170v7',
    '#c06c2c',
    2.4,
  ),
];
