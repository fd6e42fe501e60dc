import { lastDays } from './calendar';
import { percent } from './scores';

export const TREND_DAYS = 30;

/** One point a day, oldest first. A day without play has the score null. */
export const trendOf = (summary, now) =>
  lastDays(TREND_DAYS, now).map((day) => {
    const { right, total } = summary.days[day] ?? { right: 0, total: 0 };
    return { day, total, score: percent(right, total) };
  });
