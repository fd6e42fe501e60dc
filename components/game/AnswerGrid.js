import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../device/accessibility';
import { colours, fontSizes, maxTextScale, raised, space } from '../../theme';
import AppText from '../AppText';
import { fittingSize } from '../fittingSize';
import Icon from '../Icon';
import Tappable from '../Tappable';

const MARKS = {
  right: { ink: colours.rightInk, icon: 'checkmark-circle', words: 'right answer' },
  wrong: { ink: colours.wrongInk, icon: 'close-circle', words: 'your answer, wrong' },
};

function Option({ index, text, mark, fontSize, german, isLocked, onPick }) {
  const { hasLargeText, isShort } = useRoom();
  const { ink, icon, words } = MARKS[mark] ?? {};
  return (
    <View style={hasLargeText ? styles.wholeRow : styles.halfRow}>
      <Tappable
        testID={`option-${index}`}
        german={german}
        aria-label={mark && `${text}, ${words}`}
        disabled={isLocked}
        onPress={() => onPick(index)}
        style={[styles.option, isShort && styles.short, styles[mark]]}
      >
        <AppText german={german} exactSize={fontSize} bold centred>
          {text}
        </AppText>
      </Tappable>
      {/* Over a corner, so that it moves no text. */}
      {mark && <Icon name={icon} size={isShort ? 16 : 22} colour={ink} style={styles.mark} />}
    </View>
  );
}

/** `pickedIndex` is undefined until the learner has answered. */
export default function AnswerGrid({ options, correctIndex, pickedIndex, ...shared }) {
  const { hasLargeText, width, textScale } = useRoom();
  const rowWidth = width - 2 * space.m;
  const optionWidth = hasLargeText ? rowWidth : (rowWidth - space.s) / 2;
  const wanted = fontSizes[width < 360 ? 'small' : 'body'] * Math.min(textScale, maxTextScale);
  const fontSize = fittingSize(options.join(' '), wanted, optionWidth - 2 * space.s);

  function markOf(index) {
    if (pickedIndex !== undefined && index === correctIndex) return 'right';
    return index === pickedIndex ? 'wrong' : undefined;
  }

  return (
    <View style={styles.grid}>
      {options.map((text, index) => (
        <Option
          key={text}
          index={index}
          text={text}
          mark={markOf(index)}
          fontSize={fontSize}
          {...shared}
        />
      ))}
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
  right: { backgroundColor: colours.right },
  wrong: { backgroundColor: colours.wrong },
  mark: { position: 'absolute', top: 2, left: 3, pointerEvents: 'none' },
});
