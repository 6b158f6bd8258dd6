import {bird, cloud, ripples} from './figures';
import {band, circle, ellipse, fill, rect, repeat, stroke} from './shapes';

const HOUSE_COLORS = ['#e76f51', '#f4c05a', '#4f9d9a', '#f6e7d0', '#d9534f', '#6c93c4', '#f0a07c'];

const harborHouses = random =>
  repeat(9, i => {
    const [x, top] = [i * 46 - 7, random(84, 122)];
    const drawWindow = j => {
      const [left, y] = [x + 7 + (j % 3) * 12, top + 9 + Math.floor(j / 3) * 19];
      return rect(left - 1, y - 1, 9, 13, '#fffaf0') + rect(left, y, 7, 11, '#38506b');
    };
    return (
      rect(x, top, 45, 196 - top, HOUSE_COLORS[i % 7]) +
      fill(
        i % 2 ? `M${x - 1} ${top}l23.5-22 23.5 22Z` : `M${x - 1} ${top}l7-14h33l7 14Z`,
        i % 3 ? '#a3452f' : '#4a4455',
      ) +
      repeat(3 * Math.floor((172 - top) / 19), drawWindow) +
      rect(x + 17, 180, 11, 16, '#4a3434', 3)
    );
  });

export const drawHarbor = random => {
  const houses = harborHouses(random);
  return [
    band(0, 200, '#6db9e4', '#e6f4f1'),
    cloud(80, 48, 1.2),
    cloud(300, 40, 0.9),
    bird(180, 34, '#35607a'),
    bird(200, 44, '#35607a'),
    houses,
    band(200, 300, '#3d93ad', '#1c5c80'),
    `<g transform="matrix(1 0 0 -.75 0 350)" opacity=".32">${houses}</g>`,
    rect(0, 195, 400, 10, '#8c7d72'),
    ripples(random, 110, [0, 208, 400, 298], '#9fd6e066'),
    ellipse(204, 272, 62, 5, '#0f3c5866'),
    stroke('M200 252V140', '#54382a', 2),
    fill('M203 144q40 50 50 100h-50Z', '#fffaf0'),
    fill('M197 158q-16 50-44 86h44Z', '#f8e3c2'),
    fill('M201 138l14 4-14 4Z', '#d9452f'),
    fill('M140 250h126q-8 18-24 21h-84q-14-5-18-21Z', '#b5352a'),
    stroke('M141 251h124', '#fffaf0', 3),
    circle(74, 250, 5, '#f59426'),
    circle(336, 232, 4, '#f59426'),
  ];
};
