import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../device/accessibility';
import { countRight } from '../../games/round';
import { percent } from '../../progress/scores';
import { colours, raised, row, space } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import { scoreText } from '../../progress/wording';

export default function ScoreStrip({ round: { items, position, answers } }) {
  const { isShort } = useRoom();
  const right = countRight(answers);
  return (
    <View style={styles.both}>
      <View accessible testID="score-strip" style={[styles.strip, isShort && styles.tight]}>
        <AppText
          size="caption"
          bold
          capitals
          colour={colours.white}
          maxScale={1.3}
          style={styles.tally}
        >
          {`Right ${right}\nWrong ${answers.length - right}`}
        </AppText>
        {[`${position + 1} of ${items.length}`, scoreText(percent(right, answers.length))].map(
          (figure, index) => (
            <Badge key={index} size="body" white maxScale={1.3}>
              {figure}
            </Badge>
          ),
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent(answers.length, items.length)}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { gap: space.s },
  strip: {
    ...raised,
    ...row,
    backgroundColor: colours.strip,
    paddingHorizontal: space.m,
    paddingVertical: 10,
  },
  tight: { paddingVertical: space.xs },
  tally: { flex: 1 },
  track: { height: space.s, borderRadius: space.xs, backgroundColor: colours.answer },
  done: { height: '100%', borderRadius: space.xs, backgroundColor: colours.navy },
});
