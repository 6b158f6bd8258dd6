import {listChartMonthKeys} from '../../src/domain/monthlyChart';

test.each([
  ['ends at the current month', '2026-03', 0, ['2025-11', '2026-10']],
  ['ends at the last month with a moment after a year apart', '2025-10', 0, ['2024-11', '2025-10']],
  ['includes a moment later than the clock', '2026-12', 0, ['2026-01', '2026-12']],
  ['moves back 12 months for each page', '2026-10', 1, ['2024-11', '2025-10']],
])('%s', (title, lastMonthKey, pageIndex, expectedRange) => {
  const monthKeys = listChartMonthKeys({currentMonthKey: '2026-10', lastMonthKey, pageIndex});
  expect([monthKeys[0], monthKeys.at(-1)]).toEqual(expectedRange);
});
