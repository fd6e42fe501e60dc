import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, raised, space, touchTarget, wrappingRow } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Tappable from '../Tappable';
import { toggled } from '../toggled';
import GameBoard from './GameBoard';
import GlossCard from './GlossCard';

function Tile({ text, isTaken, disabled, onPress }) {
  return (
    // A taken tile keeps its place, so that the others do not move under the thumb.
    <Tappable
      german
      aria-hidden={isTaken}
      disabled={disabled || isTaken}
      onPress={onPress}
      style={[styles.tile, isTaken && styles.taken]}
    >
      <AppText german size="body" bold maxScale={1.6}>
        {text}
      </AppText>
    </Tappable>
  );
}

export default function WordWallView({ turn }) {
  const { item, answer, rules, respond, isSettled } = turn;
  const [placed, setPlaced] = useState([]);
  const verdictGround = answer && {
    backgroundColor: answer.correct ? colours.right : colours.wrong,
  };

  const tile = (index, isTaken) => (
    <Tile
      key={index}
      text={item.tiles[index]}
      isTaken={isTaken}
      disabled={Boolean(answer)}
      onPress={() => isSettled && setPlaced(toggled(placed, index))}
    />
  );

  return (
    <GameBoard
      turn={turn}
      question={
        <GlossCard
          tense={item.subject.tense}
          english={rules.solution(item.subject).english}
          size="title"
        >
          <View
            role="group"
            aria-label="Your phrase"
            style={[styles.tiles, styles.answerRow, verdictGround]}
          >
            {placed.map((index) => tile(index, false))}
          </View>
        </GlossCard>
      }
      controls={
        <View style={styles.controls}>
          <View role="group" aria-label="Tiles" style={styles.tiles}>
            {item.tiles.map((_, index) => tile(index, placed.includes(index)))}
          </View>
          <Button
            label="Check"
            disabled={placed.length === 0 || Boolean(answer)}
            onPress={() => respond(placed.map((index) => item.tiles[index]))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.s },
  tiles: { ...wrappingRow, gap: 6, justifyContent: 'center' },
  answerRow: {
    minHeight: touchTarget + space.m,
    padding: space.xs,
    borderRadius: radius,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.header,
  },
  tile: {
    ...raised,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    backgroundColor: colours.answer,
  },
  taken: { opacity: 0 },
});
