import {garland, leaf, lightBulb, seatedPerson, skyline, stars, sun} from './figures';
import {band, fill, glow, group, rect, repeat, stroke} from './shapes';

export const drawCityNight = random => [
  band(0, 230, '#141a47', '#513a86', '#f08a7a'),
  stars(random, 70, 100),
  sun(296, 84, 13, '#fff1d6'),
  skyline(random, 226, 124, '#59448a', '#ffd9a066'),
  group({x: 11}, skyline(random, 246, 104, '#2a2557', '#ffd479')),
  band(238, 300, '#241c40', '#150f28'),
  stroke(`M0 214H400${repeat(21, i => `M${i * 20} 214v26`)}`, '#150f28', 1.6),
  glow(200, 240, 110, '#ff9f68', 0.45),
  rect(146, 262, 108, 7, '#5b3433', 2),
  stroke('M156 268v20M244 268v20', '#5b3433', 4),
  seatedPerson(182, 264, 2, '#d9603f', {darkColor: '#120d22'}),
  seatedPerson(219, 264, 1.85, '#e8c9a6', {darkColor: '#120d22', hasLongHair: true}),
  ...[44, 356].map(
    x =>
      repeat(7, i => leaf(x, 268, 2.2, -54 + i * 18, i % 2 ? '#1d4a48' : '#27605a')) +
      fill(`M${x - 15} 264h30l-4 28h-22Z`, '#8f4636'),
  ),
  garland(10, 34, 12, '#0d0a20', lightBulb),
];
