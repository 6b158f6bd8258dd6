import {bird, cloud, ripples, seatedPerson} from './figures';
import {band, circle, ellipse, fill, gradient, group, scatter, stroke} from './shapes';

export const drawBeach = random => [
  band(0, 130, '#5cb8e6', '#d9f3f4'),
  cloud(84, 60, 1.3),
  cloud(320, 44, 0.8),
  cloud(250, 104, 0.5),
  bird(190, 48, '#35607a'),
  bird(208, 38, '#35607a'),
  fill('M290 126q30-24 60-20t50-6v26Z', '#69a7a6'),
  band(124, 230, '#1488b4', '#2fc0c6', '#a6eedb'),
  ripples(random, 46, [0, 128, 400, 185], '#ffffff70'),
  fill('M96 128V102l15 26ZM94 128v-20l-10 20ZM83 130h30l-5 5H87Z', '#fff'),
  fill('M0 204q50-18 104-6t108-4 96-8 92-6V300H0Z', '#fff'),
  fill('M0 212q54-14 104-5t108-5 96-7 92-8V300H0Z', '#e6c793'),
  gradient('M0 224q60-10 110-5t110-7 180-12V300H0Z', '#f9e2b4', '#f1cd92'),
  ellipse(214, 268, 78, 13, '#b9854a40'),
  fill('M150 256h98l18 26H132Z', '#2c7fa6'),
  stroke('M147 263h104M141 274h118', '#fff', 2.5),
  group(
    {x: 236, y: 266, angle: -11},
    stroke('M0 0V-128', '#7a5238', 2.4),
    fill('M-76-88Q-62-130 0-130T76-88Z', '#ee5b40'),
    fill('M-48-88Q-36-126 0-130Q36-126 48-88Z', '#fff6e8'),
    fill('M-17-88Q-13-122 0-130Q13-122 17-88Z', '#ee5b40'),
  ),
  seatedPerson(176, 270, 1.35, '#f7c440', {hasLongHair: true, darkColor: '#5b3426'}),
  seatedPerson(207, 270, 1.45, '#fffaf0'),
  circle(308, 264, 11, '#fff'),
  fill('M308 253a11 11 0 0 1 11 11h-22a11 11 0 0 0 11 11Z', '#ee5b40'),
  scatter(random, 60, [0, 228, 400, 300], (x, y) => circle(x, y, 0.6, '#c99c5e88')),
];
