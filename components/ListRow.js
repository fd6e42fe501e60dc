import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../device/accessibility';
import { colours, raised, row, space } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';

/** A cream row. With `verbId` it opens that verb; `action` is a control of its own at its end. */
export default function ListRow({ verbId, aside, action, children, testID }) {
  const navigation = useNavigation();
  const { hasLargeText } = useRoom();
  const content = (
    <View style={[styles.content, !hasLargeText && row]}>
      <View style={[styles.words, !hasLargeText && styles.fill]}>{children}</View>
      {aside && <View style={hasLargeText ? styles.asideBelow : styles.aside}>{aside}</View>}
    </View>
  );
  return (
    <View testID={testID} style={styles.card}>
      {verbId ? (
        <Tappable
          style={styles.inside}
          onPress={() => navigation.navigate('VerbDetail', { verbId })}
        >
          {content}
          {!action && <Icon name="chevron-forward" size={18} />}
        </Tappable>
      ) : (
        <View style={styles.inside}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...raised, ...row, gap: 0, backgroundColor: colours.paper },
  inside: { ...row, flex: 1, paddingHorizontal: space.m, paddingVertical: 10 },
  content: { flex: 1, gap: space.xs },
  words: { gap: 2 },
  fill: { flex: 1 },
  aside: { alignItems: 'flex-end', gap: 2 },
  asideBelow: { alignItems: 'flex-start' },
});
