const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const twoDigits = (number) => String(number).padStart(2, '0');

/** ISO with the local offset: 2027-01-06T23:30:00+01:00. */
export function localTimestamp(date) {
  const offset = -date.getTimezoneOffset();
  const wallClock = new Date(date.getTime() + offset * MINUTE).toISOString().slice(0, 19);
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return `${wallClock}${offset < 0 ? '-' : '+'}${twoDigits(hours)}:${twoDigits(minutes)}`;
}

/** The days up to the local today, oldest first. Counted in UTC, where all are equally long. */
export function lastDays(count, now) {
  const today = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  return Array.from({ length: count }, (_, index) =>
    new Date(today - (count - 1 - index) * DAY).toISOString().slice(0, 10),
  );
}

export const shortDate = (day) => `${Number(day.slice(8))} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;
