import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../device/accessibility';
import { colours, fontSizes, raised, space } from '../../theme';
import AppText from '../AppText';
import { fittingSize } from '../fittingSize';
import Icon from '../Icon';
import Tappable from '../Tappable';

const MARKS = {
  right: {
    ground: colours.right,
    ink: colours.rightInk,
    icon: 'checkmark-circle',
    words: 'right answer',
  },
  wrong: {
    ground: colours.wrong,
    ink: colours.wrongInk,
    icon: 'close-circle',
    words: 'your answer, wrong',
  },
};

/** `pickedIndex` is undefined until the learner has answered. */
export default function AnswerGrid({ options, correctIndex, pickedIndex, onPick, german }) {
  const { hasLargeText, isShort, width, textScale } = useRoom();
  const isAnswered = pickedIndex !== undefined;
  const rowWidth = width - 2 * space.m;
  const optionWidth = hasLargeText ? rowWidth : (rowWidth - space.s) / 2;
  const wanted = fontSizes[width < 360 ? 'small' : 'body'] * Math.min(textScale, 2);
  const fontSize = fittingSize(options.join(' '), wanted, optionWidth - 2 * space.s);

  function markOf(index) {
    if (isAnswered && index === correctIndex) return MARKS.right;
    return index === pickedIndex ? MARKS.wrong : null;
  }

  return (
    <View style={styles.grid}>
      {options.map((option, index) => {
        const mark = markOf(index);
        return (
          // The mark lies over a corner, so that it moves no text.
          <View key={option} style={hasLargeText ? styles.wholeRow : styles.halfRow}>
            <Tappable
              testID={`option-${index}`}
              german={german}
              aria-label={mark ? `${option}, ${mark.words}` : undefined}
              disabled={isAnswered}
              onPress={() => onPick(index)}
              style={[
                styles.option,
                isShort && styles.short,
                mark && { backgroundColor: mark.ground },
              ]}
            >
              <AppText german={german} exactSize={fontSize} bold centred>
                {option}
              </AppText>
            </Tappable>
            {mark && (
              <Icon
                name={mark.icon}
                size={isShort ? 16 : 22}
                colour={mark.ink}
                style={styles.mark}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  wholeRow: { width: '100%' },
  option: {
    ...raised,
    flexGrow: 1,
    minHeight: 76,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    backgroundColor: colours.answer,
  },
  short: { minHeight: 54 },
  mark: { position: 'absolute', top: 2, left: 3, pointerEvents: 'none' },
});
