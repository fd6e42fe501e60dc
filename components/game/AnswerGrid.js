import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../device/accessibility';
import { colours, raised, space } from '../../theme';
import AppText from '../AppText';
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
  const { hasLargeText, isShort, width } = useRoom();
  const isAnswered = pickedIndex !== undefined;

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
              <AppText german={german} size={width < 360 ? 'small' : 'body'} bold centred>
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
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: colours.answer,
  },
  short: { minHeight: 54 },
  mark: { position: 'absolute', top: 2, left: 3, pointerEvents: 'none' },
});
