import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Dialog from '../components/Dialog';
import ConjugationView from '../components/game/ConjugationView';
import GapfillView from '../components/game/GapfillView';
import InfinitiveView from '../components/game/InfinitiveView';
import NextButton from '../components/game/NextButton';
import QuizView from '../components/game/QuizView';
import SnapView from '../components/game/SnapView';
import { useQuitGuard } from '../components/game/useQuitGuard';
import { useRound } from '../components/game/useRound';
import WordWallView from '../components/game/WordWallView';
import IconButton from '../components/IconButton';
import ProgressTrouble from '../components/ProgressTrouble';
import Screen, { Footer, ScrollingBody } from '../components/Screen';
import { useIsSettled } from '../components/useIsSettled';
import { findQuiz } from '../content/quizzes';
import { useScreenReader } from '../device/accessibility';
import { prepareChimes } from '../device/chimes';
import { useForeground } from '../device/useForeground';
import { rulesOf } from '../games/catalogue';
import { currentAnswer, currentItem, isFinished } from '../games/round';
import { useProgress, useProgressActions } from '../storage/ProgressProvider';
import { colours } from '../theme';

const VIEWS = {
  infinitive: InfinitiveView,
  conjugation: ConjugationView,
  snap: SnapView,
  wordwall: WordWallView,
  gapfill: GapfillView,
  quiz: QuizView,
};
const AFTER_RIGHT_MS = 800;
const AFTER_MISS_MS = 6000;
const QUIT = { icon: 'close', label: 'Quit round' };

/** The frame of every game and quiz. */
export default function GameScreen({ navigation, route }) {
  const { setup } = route.params;
  const rules = rulesOf(setup.game);
  const { progress, failure, isReady } = useProgress();
  const { changeSettings } = useProgressActions();
  const { round, answer, respond, advance, toggleBank, outcome } = useRound(setup);
  const finished = isFinished(round);
  const quitGuard = useQuitGuard(!finished);
  const isSettled = useIsSettled(round.position);
  const hasScreenReader = useScreenReader();
  const isInForeground = useForeground();
  const [showsHelp, setShowsHelp] = useState(false);
  const [heldPosition, setHeldPosition] = useState(null);
  const { soundOn } = progress.settings;

  const showResults = useEffectEvent(() => navigation.replace('Results', outcome()));
  useEffect(() => {
    if (finished) showResults();
  }, [finished]);

  useEffect(() => {
    if (soundOn && isSettled) prepareChimes();
  }, [soundOn, isSettled]);

  const isCounted = Boolean(currentAnswer(round));
  const isHeld = heldPosition === round.position || showsHelp || quitGuard.isAsking;
  const movesOn =
    isCounted && isReady && isInForeground && !isHeld && !hasScreenReader && !rules.waitsForNext;
  const delay = answer?.correct ? AFTER_RIGHT_MS : AFTER_MISS_MS;

  const GameView = VIEWS[rules.id];
  const turn = {
    rules,
    round,
    item: currentItem(round),
    answer,
    isCounted,
    progress,
    isSettled,
    hasScreenReader,
    toggleBank: (verbId) => isSettled && toggleBank(verbId),
    respond: (response) => isSettled && respond(response),
    hold: () => answer && setHeldPosition(round.position),
  };

  const actions = (
    <>
      <IconButton
        round
        icon={soundOn ? 'volume-high' : 'volume-mute'}
        label={soundOn ? 'Mute sound' : 'Unmute sound'}
        disabled={!isReady}
        onPress={() => changeSettings({ soundOn: !soundOn })}
      />
      <IconButton round icon="help" label="Help" onPress={() => setShowsHelp(true)} />
    </>
  );

  return (
    <Screen
      title={rules.title ?? findQuiz(setup.quizId).title}
      exit={QUIT}
      actions={actions}
      ground={colours.gameGround}
    >
      {!isReady && (
        <ScrollingBody>
          <ProgressTrouble failure={failure} />
        </ScrollingBody>
      )}
      {/* Hidden, not removed, so that a half-typed word outlasts a failed save. */}
      <View style={isReady ? styles.fill : styles.hidden}>
        {!finished && <GameView key={round.position} turn={turn} />}
        <Footer>
          <NextButton disabled={!isCounted} delay={movesOn ? delay : null} onPress={advance} />
        </Footer>
      </View>
      {showsHelp && (
        <Dialog
          title="How to play"
          message={rules.help}
          closeLabel="Got it"
          onClose={() => setShowsHelp(false)}
        />
      )}
      {quitGuard.isAsking && (
        <Dialog
          title="Quit this round?"
          message={
            setup.quizId
              ? 'Only a finished quiz counts towards your best score.'
              : 'The answers you have given still count.'
          }
          closeLabel="Keep playing"
          onClose={quitGuard.stay}
          confirm={{ label: 'Quit', onPress: quitGuard.quit }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
