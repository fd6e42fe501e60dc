import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useRoom } from '../../device/accessibility';
import { space } from '../../theme';
import Heading from '../Heading';
import { ScrollingBody } from '../Screen';
import ScoreStrip from './ScoreStrip';
import Verdict from './Verdict';

/**
 * The layout of every game. The controls stay put under the thumb while the part above scrolls;
 * with large text there is no room for that, so all of it scrolls.
 */
export default function GameBoard({ turn, question, lesson, controls }) {
  const { round, rules, item, answer, hold, hasScreenReader } = turn;
  const { hasLargeText, isShort } = useRoom();
  const scroller = useRef(null);
  const start = useRef(null);

  useEffect(() => {
    if (hasScreenReader) AccessibilityInfo.sendAccessibilityEvent(start.current, 'focus');
  }, [hasScreenReader]);

  // Where everything fits, there is nothing to scroll and this does nothing.
  const bringIntoView = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.s, animated: false });

  return (
    <>
      <View style={styles.fill} onTouchStart={hold} onPointerDown={hold}>
        <ScrollingBody ref={scroller} contentStyle={isShort && styles.tight}>
          <ScoreStrip round={round} />
          <Heading ref={start} centred size={isShort ? 'small' : 'body'}>
            {rules.instruction}
          </Heading>
          <View
            style={isShort ? styles.tightQuestion : styles.question}
            onLayout={isShort && !hasLargeText && !answer ? bringIntoView : undefined}
          >
            {question}
          </View>
          {hasLargeText && controls}
          {answer && (
            <Verdict
              correct={answer.correct}
              solution={rules.solution(item.subject)}
              onLayout={bringIntoView}
            >
              {lesson}
            </Verdict>
          )}
        </ScrollingBody>
      </View>
      {!hasLargeText && <View style={styles.controls}>{controls}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tight: { paddingVertical: 6, gap: 6 },
  question: { gap: 10 },
  tightQuestion: { gap: 6 },
  controls: { paddingHorizontal: space.m, paddingTop: space.xs },
});
