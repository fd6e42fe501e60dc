/** The list with `member` added, or taken out if it was there. */
export const toggled = (list, member) =>
  list.includes(member) ? list.filter((other) => other !== member) : [...list, member];
