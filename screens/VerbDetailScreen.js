import { useDeferredValue } from 'react';
import AppText, { Span } from '../components/AppText';
import Card from '../components/Card';
import ConjugationTable from '../components/ConjugationTable';
import MixedText from '../components/MixedText';
import PractiseButton from '../components/PractiseButton';
import ProgressTrouble from '../components/ProgressTrouble';
import Screen, { Footer, ScrollingBody } from '../components/Screen';
import VerbHeadCard from '../components/VerbHeadCard';
import { TENSES } from '../content/grammar';
import { findVerb, topicNames } from '../content/verbs';
import { useProgress, useProgressActions } from '../storage/ProgressProvider';

function Fact({ label, german, children }) {
  return (
    <AppText maxScale={1.8}>
      {label}:{' '}
      <Span bold german={german}>
        {children}
      </Span>
    </AppText>
  );
}

export default function VerbDetailScreen({ route }) {
  const verb = findVerb(route.params.verbId);
  const { progress, failure, isReady } = useProgress();
  const { toggleInBank } = useProgressActions();
  // The tables below the fold follow a frame later.
  const tenses = useDeferredValue(TENSES, TENSES.slice(0, 2));
  return (
    <Screen title="Verb Detail">
      <ScrollingBody>
        <VerbHeadCard
          verb={verb}
          meaning={verb.english}
          progress={isReady && progress}
          onToggleBank={toggleInBank}
        />
        {failure && <ProgressTrouble failure={failure} />}
        <Card>
          <Fact german label="Auxiliary">
            {verb.auxiliary}
          </Fact>
          <Fact german label="Past participle">
            {verb.pastParticiple}
          </Fact>
          <Fact label="Topics">{topicNames(verb.topicIds).join(', ')}</Fact>
          {verb.note && <MixedText maxScale={1.8}>{verb.note}</MixedText>}
        </Card>
        {tenses.map((tense) => (
          <ConjugationTable key={tense} verb={verb} tense={tense} />
        ))}
      </ScrollingBody>
      {isReady && (
        <Footer>
          <PractiseButton
            label="Practise this verb"
            game="conjugation"
            verbIds={[verb.id]}
            settings={progress.settings}
          />
        </Footer>
      )}
    </Screen>
  );
}
