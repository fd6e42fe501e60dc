import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, maxContentWidth, row, space, touchTarget } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

const BACK = { icon: 'arrow-back', label: 'Back' };

/** The header bar, and a body kept clear of notches and system bars. */
export default function Screen({
  title,
  exit = BACK,
  actions,
  ground = colours.menuGround,
  children,
  ...props
}) {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.fill, { backgroundColor: ground, paddingBottom: bottom }]} {...props}>
      <View role="banner" style={[styles.header, sides, { paddingTop: top }]}>
        <View style={[styles.column, styles.bar]}>
          {exit && <IconButton round {...exit} onPress={() => navigation.goBack()} />}
          <View style={styles.titleSlot}>
            <AppText
              role="heading"
              size="body"
              bold
              colour={colours.white}
              maxScale={1.15}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {actions}
        </View>
      </View>
      <View role="main" style={[styles.fill, styles.column, sides]}>
        {children}
      </View>
    </View>
  );
}

export function ScrollingBody({ contentStyle, ...props }) {
  // Focusable, so that a keyboard can scroll it too.
  return <ScrollView tabIndex={0} contentContainerStyle={[styles.body, contentStyle]} {...props} />;
}

export function Footer({ style, ...props }) {
  return <View style={[styles.footer, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  header: { backgroundColor: colours.header },
  bar: { ...row, gap: 6, minHeight: touchTarget + space.m, paddingHorizontal: space.m },
  titleSlot: { flex: 1, alignItems: 'flex-start', paddingVertical: space.xs },
  title: {
    maxWidth: '100%',
    backgroundColor: colours.strip,
    borderRadius: space.s,
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  body: { padding: space.m, gap: 10 },
  footer: { padding: space.m, paddingTop: space.s, gap: space.s },
});
