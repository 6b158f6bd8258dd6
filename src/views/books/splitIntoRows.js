export const splitIntoRows = (items, columnCount) =>
  Array.from({length: Math.ceil(items.length / columnCount)}, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
