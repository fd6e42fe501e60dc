import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../device/accessibility';
import { colours, raised, row, space } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';

/** A short phrase. Its `english` is left out until it no longer gives the answer away. */
export default function PhraseStrip({ german, english }) {
  const { hasLargeText, isShort } = useRoom();
  const half = [styles.side, !hasLargeText && styles.half];
  return (
    <View testID="phrase" style={[styles.strip, !hasLargeText && row, isShort && styles.tight]}>
      <View style={half}>
        <AppText german bold centred colour={colours.white}>
          {german}
        </AppText>
      </View>
      <View style={half}>
        {english ? (
          <Badge size="small" white>
            {english}
          </Badge>
        ) : (
          <AppText aria-hidden bold colour={colours.white} style={styles.dots}>
            · · ·
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...raised,
    justifyContent: 'center',
    minHeight: 52,
    padding: 6,
    gap: space.xs,
    backgroundColor: colours.strip,
  },
  tight: { minHeight: 36 },
  side: { alignItems: 'center' },
  half: { flex: 1 },
  dots: { paddingVertical: 3 },
});
