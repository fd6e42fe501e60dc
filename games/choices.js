import { shuffled } from './random';

/** Four options in a random order, and where the right one went. */
export function dealOptions(right, wrong, random) {
  const options = shuffled([right, ...wrong], random);
  return { options, correctIndex: options.indexOf(right) };
}

export const countChoiceErrors = (item, pickedIndex) => (pickedIndex === item.correctIndex ? 0 : 1);

export const describeChoice = (item, pickedIndex) => `You chose “${item.options[pickedIndex]}”`;
