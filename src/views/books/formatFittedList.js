import {formatNameList} from '../../domain/format';

const MAX_NAME_COUNT = 6;

// Two lines of the widest type that a poster uses for a list.
const MAX_LENGTH = 60;

/** Lists as many of `names` as fit, and at least one: "Maya, Dad and 3 others". */
export const formatFittedList = names => {
  let maxCount = MAX_NAME_COUNT;
  while (maxCount > 2 && formatNameList(names, maxCount).length > MAX_LENGTH) {
    maxCount -= 1;
  }
  return formatNameList(names, maxCount);
};
