import {drawBird, drawCloud, drawRipples} from './figures';
import {
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  drawRect,
  drawRepeated,
  strokePath,
} from './shapes';

const HOUSE_COLORS = ['#e76f51', '#f4c05a', '#4f9d9a', '#f6e7d0', '#d9534f', '#6c93c4', '#f0a07c'];

const drawHarborHouses = random =>
  drawRepeated(9, i => {
    const [x, top] = [i * 46 - 7, random(84, 122)];
    const drawWindow = j => {
      const [left, y] = [x + 7 + (j % 3) * 12, top + 9 + Math.floor(j / 3) * 19];
      return drawRect(left - 1, y - 1, 9, 13, '#fffaf0') + drawRect(left, y, 7, 11, '#38506b');
    };
    return (
      drawRect(x, top, 45, 196 - top, HOUSE_COLORS[i % 7]) +
      fillPath(
        i % 2 ? `M${x - 1} ${top}l23.5-22 23.5 22Z` : `M${x - 1} ${top}l7-14h33l7 14Z`,
        i % 3 ? '#a3452f' : '#4a4455',
      ) +
      drawRepeated(3 * Math.floor((172 - top) / 19), drawWindow) +
      drawRect(x + 17, 180, 11, 16, '#4a3434', 3)
    );
  });

export const drawHarbor = random => {
  const houses = drawHarborHouses(random);
  return [
    drawBand(0, 200, '#6db9e4', '#e6f4f1'),
    drawCloud(80, 48, 1.2),
    drawCloud(300, 40, 0.9),
    drawBird(180, 34, '#35607a'),
    drawBird(200, 44, '#35607a'),
    houses,
    drawBand(200, 300, '#3d93ad', '#1c5c80'),
    `<g transform="matrix(1 0 0 -.75 0 350)" opacity=".32">${houses}</g>`,
    drawRect(0, 195, 400, 10, '#8c7d72'),
    drawRipples(random, 110, [0, 208, 400, 298], '#9fd6e066'),
    drawEllipse(204, 272, 62, 5, '#0f3c5866'),
    strokePath('M200 252V140', '#54382a', 2),
    fillPath('M203 144q40 50 50 100h-50Z', '#fffaf0'),
    fillPath('M197 158q-16 50-44 86h44Z', '#f8e3c2'),
    fillPath('M201 138l14 4-14 4Z', '#d9452f'),
    fillPath('M140 250h126q-8 18-24 21h-84q-14-5-18-21Z', '#b5352a'),
    strokePath('M141 251h124', '#fffaf0', 3),
    drawCircle(74, 250, 5, '#f59426'),
    drawCircle(336, 232, 4, '#f59426'),
  ];
};
