import {getDayIndex} from '../../domain/time';

/**
 * Returns the index in the result of selectTimelineItems that a jump to `dateKey` shows first: the
 * heading of a yyyy-mm key or the newest card of a yyyy-mm-dd key. Without one, it is the next
 * older item or, at the end of the history, the last.
 */
export const findItemIndex = (items, dateKey) => {
  const isMonthKey = dateKey.length === 'yyyy-mm'.length;
  const dayIndex = getDayIndex(Date.parse(dateKey), 0);
  const index = items.findIndex(item =>
    isMonthKey
      ? item.type === 'heading' && item.monthKey <= dateKey
      : item.type === 'card' && item.dayIndex <= dayIndex,
  );
  if (index === -1) {
    return items.length - 1;
  }
  return items[index - 1]?.type === 'heading' ? index - 1 : index;
};
