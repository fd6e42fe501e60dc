import { StyleSheet } from 'react-native';
import { colours, space } from '../../theme';
import Announcement from '../Announcement';
import AppText, { Span } from '../AppText';
import Card from '../Card';

/** The words before and after the German. A whole sentence speaks for itself. */
function wordsAround({ german, english }) {
  if (/[.!?]$/.test(german)) return ['', ''];
  return english ? ['', ` means “${english}”.`] : ['It is ', '.'];
}

export default function Verdict({ correct, solution, children, onLayout }) {
  const verdict = correct ? 'Right! ' : 'Not quite. ';
  const colour = correct ? colours.rightInk : colours.rust;
  const [before, after] = wordsAround(solution);
  return (
    <Announcement
      testID="verdict"
      spoken={verdict + before + solution.german + after}
      onLayout={onLayout}
    >
      <Card style={[styles.card, { borderLeftColor: colour }]}>
        <AppText maxScale={1.8}>
          <Span bold colour={colour}>
            {verdict}
          </Span>
          {before}
          <Span german bold>
            {solution.german}
          </Span>
          {after}
        </AppText>
        {children}
      </Card>
    </Announcement>
  );
}

const styles = StyleSheet.create({ card: { borderLeftWidth: 6, gap: space.xs } });
