import { useRef, useState } from 'react';
import { afterPaint } from '../../device/afterPaint';
import { signalVerdict } from '../../device/chimes';
import { advanced, countRight, currentAnswer, startRound, withResponse } from '../../games/round';
import { standingOf } from '../../progress/scores';
import { isInBank } from '../../progress/wordBank';
import { useProgressActions } from '../../storage/ProgressProvider';

/** A running round, and what each of its answers does to the learner's progress. */
export function useRound(setup) {
  const actions = useProgressActions();
  const [atStart] = useState(actions.current);
  const [round, setRound] = useState(() => startRound(setup, atStart.summary, Math.random));
  const [answer, setAnswer] = useState();
  // Two taps can arrive before one render, so the second must not see the rendered round.
  const latest = useRef(round);
  const keptOutOfBank = useRef(new Set());

  function advance() {
    latest.current = advanced(latest.current);
    setRound(latest.current);
    setAnswer(undefined);
  }

  function recordAttempt({ item, correct, errors }) {
    const { verbId, tense = null } = item.subject;
    const { settings, wordBank } = actions.current();
    actions.recordAttempt({ verbId, game: setup.game, tense, correct, errors });
    const belongsInBank = settings.autoAddWordBank && !keptOutOfBank.current.has(verbId);
    if (belongsInBank && !isInBank(wordBank, verbId)) actions.addToBank(verbId, 'auto');
  }

  function recordQuizResult({ items, answers }) {
    if (setup.only || answers.length < items.length) return;
    actions.recordQuizResult({
      quizId: setup.quizId,
      score: countRight(answers),
      total: items.length,
    });
  }

  function respond(response) {
    const next = withResponse(latest.current, response);
    if (next === latest.current) return;
    latest.current = next;
    const given = currentAnswer(next);
    // The verdict is painted alone; the sound, the scores and the write follow a frame later.
    setAnswer(given);
    afterPaint(() => {
      if (actions.current().settings.soundOn) signalVerdict(given.correct);
      if (setup.quizId) recordQuizResult(next);
      else recordAttempt(given);
      setRound(next);
    });
  }

  function toggleBank(verbId) {
    if (isInBank(actions.current().wordBank, verbId)) keptOutOfBank.current.add(verbId);
    actions.toggleInBank(verbId);
  }

  /** What Results needs. */
  function outcome() {
    const { answers } = latest.current;
    const verbIds = [...new Set(answers.flatMap(({ item }) => item.subject.verbId ?? []))];
    const { wordBank } = actions.current();
    return {
      setup,
      answers,
      scoresBefore: Object.fromEntries(
        verbIds.map((id) => [id, standingOf(atStart.summary, id).score]),
      ),
      addedVerbIds: verbIds.filter(
        (id) => isInBank(wordBank, id) && !isInBank(atStart.wordBank, id),
      ),
    };
  }

  return { round, answer, respond, toggleBank, outcome, advance };
}
