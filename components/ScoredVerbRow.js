import { findVerb } from '../content/verbs';
import { colours } from '../theme';
import AppText from './AppText';
import ListRow from './ListRow';
import { answersText, scoreText } from '../progress/wording';

export default function ScoredVerbRow({ standing, ...props }) {
  const verb = findVerb(standing.verbId);
  const score = (
    <>
      <AppText size="body" bold colour={colours.navy}>
        {scoreText(standing.score)}
      </AppText>
      <AppText size="caption">{answersText(standing)}</AppText>
    </>
  );
  return (
    <ListRow testID="verb-row" verbId={verb.id} aside={score} {...props}>
      <AppText german size="body" bold maxScale={1.5}>
        {verb.infinitive}
      </AppText>
      <AppText>{verb.english}</AppText>
    </ListRow>
  );
}
