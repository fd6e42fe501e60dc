import { findVerb } from '../content/verbs';

const SCORE_WINDOW = 20;

// A summary is all that the screens need of the history, so that no answer has to reread it:
// per verb the number of attempts and the last twenty outcomes, and per day the totals.

/** createdAt carries the local offset, so its date is the day the learner saw. */
const dayOf = (attempt) => attempt.createdAt.slice(0, 10);

function tally(summary, attempt) {
  if (!findVerb(attempt.verbId)) return summary;
  const record = (summary.verbs[attempt.verbId] ??= { attempts: 0, recent: [] });
  record.attempts += 1;
  if (record.recent.push(attempt.correct) > SCORE_WINDOW) record.recent.shift();
  for (const totals of [summary, (summary.days[dayOf(attempt)] ??= { right: 0, total: 0 })]) {
    totals.total += 1;
    if (attempt.correct) totals.right += 1;
  }
  return summary;
}

export const summarise = (attempts) =>
  attempts.reduce(tally, { verbs: {}, days: {}, right: 0, total: 0 });

/** The summary after one more attempt. The given one stays as it is. */
export function withAttempt(summary, attempt) {
  const copy = { ...summary, verbs: { ...summary.verbs }, days: { ...summary.days } };
  const record = copy.verbs[attempt.verbId];
  const day = copy.days[dayOf(attempt)];
  if (record) copy.verbs[attempt.verbId] = { ...record, recent: [...record.recent] };
  if (day) copy.days[dayOf(attempt)] = { ...day };
  return tally(copy, attempt);
}
