import { pronounOf } from '../../content/grammar';
import { findVerb } from '../../content/verbs';
import { colours } from '../../theme';
import Headword from '../Headword';
import GameBoard from './GameBoard';
import GlossCard from './GlossCard';
import ItemChoices from './ItemChoices';

export default function ConjugationView({ turn }) {
  const { subject } = turn.item;
  const pronoun = pronounOf(findVerb(subject.verbId), subject.person);
  return (
    <GameBoard
      turn={turn}
      question={
        <GlossCard tense={subject.tense} english={turn.rules.solution(subject).english}>
          <Headword size="sentence" colour={colours.rust}>{`${pronoun} …`}</Headword>
        </GlossCard>
      }
      controls={<ItemChoices german turn={turn} />}
    />
  );
}
