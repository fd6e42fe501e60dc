// Every function takes its random source, so that tests can seed it.

export const pickOne = (list, random) => list[Math.floor(random() * list.length)];

export function pickWeighted(list, weightOf, random) {
  const weights = list.map(weightOf);
  let ticket = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return list.find((_, index) => (ticket -= weights[index]) < 0) ?? list[list.length - 1];
}

export function shuffled(list, random) {
  const result = [...list];
  for (let last = result.length - 1; last > 0; last -= 1) {
    const other = Math.floor(random() * (last + 1));
    [result[last], result[other]] = [result[other], result[last]];
  }
  return result;
}

/** The members that pass the test, or all of them where none does. */
export function preferring(list, test) {
  const passing = list.filter(test);
  return passing.length > 0 ? passing : list;
}
