import {
  drawGarland,
  drawLeaf,
  drawLightBulb,
  drawSeatedPerson,
  drawSkyline,
  drawStars,
  drawSun,
} from './figures';
import {
  drawBand,
  fillPath,
  drawGlow,
  drawGroup,
  drawRect,
  drawRepeated,
  strokePath,
} from './shapes';

export const drawCityNight = random => [
  drawBand(0, 230, '#141a47', '#513a86', '#f08a7a'),
  drawStars(random, 70, 100),
  drawSun(296, 84, 13, '#fff1d6'),
  drawSkyline(random, 226, 124, '#59448a', '#ffd9a066'),
  drawGroup({x: 11}, drawSkyline(random, 246, 104, '#2a2557', '#ffd479')),
  drawBand(238, 300, '#241c40', '#150f28'),
  strokePath(`M0 214H400${drawRepeated(21, i => `M${i * 20} 214v26`)}`, '#150f28', 1.6),
  drawGlow(200, 240, 110, '#ff9f68', 0.45),
  drawRect(146, 262, 108, 7, '#5b3433', 2),
  strokePath('M156 268v20M244 268v20', '#5b3433', 4),
  drawSeatedPerson(182, 264, 2, '#d9603f', {darkColor: '#120d22'}),
  drawSeatedPerson(219, 264, 1.85, '#e8c9a6', {darkColor: '#120d22', hasLongHair: true}),
  ...[44, 356].map(
    x =>
      drawRepeated(7, i => drawLeaf(x, 268, 2.2, -54 + i * 18, i % 2 ? '#1d4a48' : '#27605a')) +
      fillPath(`M${x - 15} 264h30l-4 28h-22Z`, '#8f4636'),
  ),
  drawGarland(10, 34, 12, '#0d0a20', drawLightBulb),
];
