import { glossOf } from '../../content/english';
import { phraseOf } from '../../content/german';
import { sentenceOf } from '../../content/sentences';
import { findVerb } from '../../content/verbs';
import { colours } from '../../theme';
import AppText, { Span } from '../AppText';
import VerbHeadCard from '../VerbHeadCard';
import GameBoard from './GameBoard';
import ItemChoices from './ItemChoices';
import PhraseStrip from './PhraseStrip';

function Correction({ verb, picked }) {
  const example = sentenceOf(verb, 'present', verb.aboutThings ? 'er' : 'wir');
  return (
    <>
      <AppText maxScale={1.8}>
        “{picked.english}” is{' '}
        <Span german bold>
          {picked.infinitive}
        </Span>
        .
      </AppText>
      <AppText german colour={colours.navy} maxScale={1.8}>
        {example.german}
      </AppText>
      <AppText colour={colours.navy} maxScale={1.8}>
        {example.english}
      </AppText>
    </>
  );
}

export default function InfinitiveView({ turn }) {
  const { item, answer, isCounted, progress, toggleBank } = turn;
  const verb = findVerb(item.subject.verbId);
  const person = verb.aboutThings ? 'er' : 'ich';
  return (
    <GameBoard
      turn={turn}
      question={
        <>
          <VerbHeadCard
            verb={verb}
            headwordTestID="prompt"
            progress={progress}
            onToggleBank={toggleBank}
          />
          <PhraseStrip
            german={phraseOf(verb, 'present', person)}
            english={isCounted && glossOf(verb, 'present', person)}
          />
        </>
      }
      lesson={
        answer?.correct === false && (
          <Correction verb={verb} picked={findVerb(item.optionVerbIds[answer.response])} />
        )
      }
      controls={<ItemChoices turn={turn} />}
    />
  );
}
