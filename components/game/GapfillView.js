import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useReducedMotion } from '../../device/accessibility';
import {
  isSpelt,
  LETTERS,
  NOTHING_TYPED,
  pressKey,
  revealLetter,
  targetOf,
} from '../../games/gapfill';
import { colours, space, touchTarget } from '../../theme';
import AppText, { Span } from '../AppText';
import Button from '../Button';
import { counted } from '../../progress/wording';
import GameBoard from './GameBoard';
import GlossCard from './GlossCard';
import LetterKey from './LetterKey';

export default function GapfillView({ turn }) {
  const { item, answer, respond, isSettled } = turn;
  const reducedMotion = useReducedMotion();
  const [typing, setTyping] = useState(NOTHING_TYPED);
  const [refusedLetter, setRefusedLetter] = useState(null);
  const { length } = targetOf(item, typing.typed);

  function update(next, refused = null) {
    if (!isSettled || answer) return;
    setTyping(next);
    setRefusedLetter(refused);
    AccessibilityInfo.announceForAccessibility(refused ? 'Wrong letter' : next.typed.slice(-1));
    if (isSpelt(item, next)) respond(next);
  }

  // Stable, so that a letter redraws two keys and not thirty.
  const press = useLatestCallback((letter) => {
    const next = pressKey(item, typing, letter);
    update(next, next.errors > typing.errors ? letter : null);
  });

  return (
    <GameBoard
      turn={turn}
      question={
        <GlossCard tense={item.subject.tense} english={item.english} size="small">
          <AppText testID="gap-sentence" german size="title" bold centred maxScale={1.3}>
            {item.before}
            <Span colour={colours.rust}>
              {[typing.typed, ...'_'.repeat(length - typing.typed.length)]
                .filter(Boolean)
                .join('\u00a0')}
            </Span>
            {item.after}
          </AppText>
          <AppText aria-live="polite" size="caption" centred>
            <Span german bold>
              {item.cue}
            </Span>
            {` · ${counted(length, 'letter')} · ${counted(typing.errors, 'error')}`}
          </AppText>
        </GlossCard>
      }
      controls={
        <View role="group" aria-label="Keyboard" style={styles.keyboard}>
          {LETTERS.map((letter) => (
            <LetterKey
              key={letter}
              letter={letter}
              refusal={letter === refusedLetter && typing.errors}
              shakes={!reducedMotion}
              onPress={press}
            />
          ))}
          <Button
            look="quiet"
            label="Reveal"
            disabled={Boolean(answer)}
            onPress={() => update(revealLetter(item, typing))}
            style={styles.reveal}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Into the margins, so that seven keys of 44 points fit a screen of 320.
  keyboard: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.s },
  reveal: { flexGrow: 1, minHeight: touchTarget, margin: 2, marginLeft: space.xl, padding: 0 },
});
