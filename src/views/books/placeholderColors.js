// The same in both schemes, like the photos beside them. `dark` carries white text.
const PLACEHOLDER_COLORS = [
  {light: '#EBB3A9', medium: '#E05E3F', dark: '#B03D24', text: '#4A2117'},
  {light: '#F1D29B', medium: '#D4963A', dark: '#8F5C0E', text: '#45300A'},
  {light: '#B4D3C6', medium: '#55A193', dark: '#286C68', text: '#143A36'},
  {light: '#C9C0E2', medium: '#967BC2', dark: '#674A94', text: '#2F2150'},
  {light: '#B7CDE6', medium: '#6392CE', dark: '#345F99', text: '#172D4D'},
];

/** Returns the colors of a book that has no cover photo. */
export const getPlaceholderColors = monthKey =>
  PLACEHOLDER_COLORS[Number(monthKey.slice(5)) % PLACEHOLDER_COLORS.length];
