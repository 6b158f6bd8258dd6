export const COLUMN_COUNT = 3;

/** Returns the number of columns that each tile spans, such that every row is full. */
export const listColumnSpans = tileCount => {
  if (tileCount === 1) {
    return [COLUMN_COUNT];
  }
  // The first row starts with a wide tile. With two spare columns, so does the second.
  const wideIndexes = [[], [0, 2], [0]][tileCount % COLUMN_COUNT];
  return Array.from({length: tileCount}, (unused, index) => (wideIndexes.includes(index) ? 2 : 1));
};
