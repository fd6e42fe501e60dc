import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../device/accessibility';
import { colours, raised, row, space } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';

/** A cream row. With `verbId` it opens that verb; `action` is a control of its own at its end. */
export default function ListRow({ verbId, aside, action, children, ...props }) {
  const navigation = useNavigation();
  const { hasLargeText } = useRoom();
  const Inside = verbId ? Tappable : View;
  const open = verbId && (() => navigation.navigate('VerbDetail', { verbId }));
  const inside = (
    <Inside style={[styles.inside, action ? styles.fill : styles.card]} onPress={open} {...props}>
      <View style={styles.words}>
        {children}
        {hasLargeText && aside}
      </View>
      {!hasLargeText && aside && <View style={styles.aside}>{aside}</View>}
      {verbId && !action && <Icon name="chevron-forward" size={18} />}
    </Inside>
  );
  if (!action) return inside;
  return (
    <View style={[styles.card, styles.withAction]}>
      {inside}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...raised, backgroundColor: colours.paper },
  withAction: { ...row, gap: 0 },
  inside: { ...row, paddingHorizontal: space.m, paddingVertical: 10 },
  fill: { flex: 1 },
  words: { flex: 1, gap: 2 },
  aside: { alignItems: 'flex-end', gap: 2 },
});
