import {addMonths} from './time';

const MONTHS_PER_PAGE = 12;

/**
 * Returns the month keys of a chart page, oldest first. Page 0 ends at `currentMonthKey`, or at
 * `lastMonthKey`, the newest month with a moment, if that month would not be on the page.
 */
export const listChartMonthKeys = ({currentMonthKey, lastMonthKey, pageIndex}) => {
  const isLastMonthOnPage =
    lastMonthKey <= currentMonthKey && lastMonthKey > addMonths(currentMonthKey, -MONTHS_PER_PAGE);
  const endMonthKey = isLastMonthOnPage ? currentMonthKey : lastMonthKey;
  const firstOffset = 1 - (pageIndex + 1) * MONTHS_PER_PAGE;
  return Array.from({length: MONTHS_PER_PAGE}, (_, index) =>
    addMonths(endMonthKey, firstOffset + index),
  );
};
