import { StyleSheet } from 'react-native';
import { colours, space } from '../../theme';
import Announcement from '../Announcement';
import AppText, { Span } from '../AppText';
import Card from '../Card';

export default function Verdict({ correct, solution: { german, english }, children, onLayout }) {
  const word = correct ? 'Right!' : 'Not quite.';
  const colour = correct ? colours.rightInk : colours.rust;
  const isSentence = /[.!?]$/.test(german);
  const meaning = isSentence || !english ? '' : ` means ${english}.`;
  return (
    <Announcement testID="verdict" spoken={`${word} ${german}${meaning}`} onLayout={onLayout}>
      <Card style={[styles.card, { borderLeftColor: colour }]}>
        <AppText maxScale={1.8}>
          <Span bold colour={colour}>
            {word}
          </Span>{' '}
          <Span german bold>
            {german}
          </Span>
          {meaning !== '' && (
            <>
              {' means '}
              <Span bold>{english}</Span>.
            </>
          )}
        </AppText>
        {children}
      </Card>
    </Announcement>
  );
}

const styles = StyleSheet.create({ card: { borderLeftWidth: 6, gap: space.xs } });
