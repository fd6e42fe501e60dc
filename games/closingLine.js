/** A line for Results that fits the score. */
export function closingLine(right, total) {
  const missed = total - right;
  if (missed === 0) return total === 1 ? 'Got it!' : 'Perfect. Every one right!';
  const rest = `${missed} to look at again.`;
  if (right / total >= 0.9) return `Nearly perfect. Just ${rest}`;
  if (right / total >= 0.7) return `Solid work. ${rest}`;
  if (right / total >= 0.4) return `You are getting there. ${rest}`;
  return `Every miss teaches something. ${rest}`;
}
