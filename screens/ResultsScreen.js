import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AnswerRow from '../components/AnswerRow';
import AppText, { Span } from '../components/AppText';
import Badges from '../components/Badges';
import Button from '../components/Button';
import Card from '../components/Card';
import Heading from '../components/Heading';
import Icon from '../components/Icon';
import Screen, { Footer, ScrollingBody } from '../components/Screen';
import Tappable from '../components/Tappable';
import { useIsSettled } from '../components/useIsSettled';
import WithProgress from '../components/WithProgress';
import { findVerb } from '../content/verbs';
import { rulesOf } from '../games/catalogue';
import { closingLine } from '../games/closingLine';
import { countRight } from '../games/round';
import { missedSetup } from '../games/setup';
import { standingOf } from '../progress/scores';
import { colours, raised, row, space } from '../theme';

function ScoreCard({ outcome: { answers, scoresBefore, addedVerbIds }, summary }) {
  const right = countRight(answers);
  const newlyScored = Object.keys(scoresBefore).filter(
    (verbId) => scoresBefore[verbId] === null && standingOf(summary, verbId).score !== null,
  );
  const news = [
    addedVerbIds.length > 0 && `${addedVerbIds.length} added to Word Bank`,
    newlyScored.length > 0 && `${newlyScored.length} newly scored`,
  ];
  return (
    <Card style={styles.scoreCard}>
      <Heading centred>Round complete</Heading>
      <AppText size="score" bold centred colour={colours.rust} maxScale={1.2}>
        {right} / {answers.length}
      </AppText>
      <AppText bold centred colour={colours.navy}>
        {closingLine(right, answers.length)}
      </AppText>
      <Badges centred labels={news.filter(Boolean)} />
    </Card>
  );
}

function Review({ outcome, summary }) {
  const { setup, answers, scoresBefore, addedVerbIds } = outcome;
  const [showsRight, setShowsRight] = useState(false);
  const right = countRight(answers);
  const rows = (correct) =>
    answers
      .filter((answer) => answer.correct === correct)
      .map((answer, index) => (
        <AnswerRow
          key={index}
          rules={rulesOf(setup.game)}
          answer={answer}
          scoresBefore={scoresBefore}
          summary={summary}
        />
      ));
  return (
    <ScrollingBody>
      <ScoreCard outcome={outcome} summary={summary} />
      {right < answers.length && <Heading centred>Missed</Heading>}
      {rows(false)}
      {right > 0 && (
        <Tappable
          aria-expanded={showsRight}
          style={styles.fold}
          onPress={() => setShowsRight(!showsRight)}
        >
          <AppText bold style={styles.fill}>
            {right} answered correctly
          </AppText>
          <Icon name={showsRight ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tappable>
      )}
      {showsRight && rows(true)}
      {addedVerbIds.length > 0 && (
        <Card>
          <AppText maxScale={1.8}>
            <Span bold>New in your Word Bank: </Span>
            <Span german>{addedVerbIds.map((id) => findVerb(id).infinitive).join(', ')}</Span>
          </AppText>
        </Card>
      )}
    </ScrollingBody>
  );
}

export default function ResultsScreen({ navigation, route: { params: outcome } }) {
  // These buttons lie where Next was a moment ago.
  const isSettled = useIsSettled();
  const misses = outcome.answers.filter((answer) => !answer.correct);
  const play = (setup) => navigation.replace('Game', { setup });
  return (
    <Screen testID="results" title="Results" exit={null} ground={colours.gameGround}>
      <WithProgress>{({ summary }) => <Review outcome={outcome} summary={summary} />}</WithProgress>
      <Footer style={!isSettled && styles.untouchable}>
        {misses.length > 0 && (
          <Button
            label="Practise Missed"
            onPress={() => play(missedSetup(outcome.setup, misses))}
          />
        )}
        <View style={row}>
          <Button
            look="quiet"
            label="Replay"
            style={styles.fill}
            onPress={() => play(outcome.setup)}
          />
          <Button
            look="quiet"
            label="Home"
            style={styles.fill}
            onPress={() => navigation.popToTop()}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  scoreCard: { paddingVertical: space.l, gap: 6 },
  fold: { ...raised, ...row, paddingHorizontal: space.m, backgroundColor: colours.paper },
});
