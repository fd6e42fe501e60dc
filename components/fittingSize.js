// Montserrat Bold's letter widths per point of size, rounded up.
const widthOf = (letter) => {
  if (/[mwMW]/.test(letter)) return 1.1;
  if (/[ilj.,]/.test(letter)) return 0.34;
  return /[ftr]/.test(letter) ? 0.46 : 0.69;
};

/** The wanted font size, or the largest at which no word of the bold text breaks in `room`. */
export function fittingSize(text, wanted, room) {
  const wordWidths = text
    .split(' ')
    .map((word) => [...word].reduce((sum, letter) => sum + widthOf(letter), 0));
  return Math.min(wanted, room / Math.max(...wordWidths));
}
