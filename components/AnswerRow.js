import { ATTEMPTS_TO_SCORE, standingOf } from '../progress/scores';
import { colours } from '../theme';
import AppText, { Span } from './AppText';
import Badge from './Badge';
import ListRow from './ListRow';

function scoreChange(before, { score, attempts }) {
  if (score === null) return `${attempts} of ${ATTEMPTS_TO_SCORE}`;
  return before === null || before === score ? `${score}%` : `${before}% → ${score}%`;
}

/** One item of a finished round, with what the round did to its verb's score. */
export default function AnswerRow({ rules, answer, scoresBefore, summary }) {
  const { verbId } = answer.item.subject;
  const { german, english } = rules.solution(answer.item.subject);
  const change = verbId && (
    <Badge>{scoreChange(scoresBefore[verbId], standingOf(summary, verbId))}</Badge>
  );
  return (
    <ListRow testID={answer.correct ? 'right-row' : 'missed-row'} verbId={verbId} aside={change}>
      <AppText maxScale={1.8}>
        <Span german bold>
          {german}
        </Span>
        {english && ` · ${english}`}
      </AppText>
      {!answer.correct && (
        <AppText colour={colours.rust} maxScale={1.8}>
          {rules.describeResponse(answer.item, answer.response)}
        </AppText>
      )}
    </ListRow>
  );
}
