import { StyleSheet } from 'react-native';
import { colours, space } from '../theme';
import AppText from './AppText';

export default function Badge({ size = 'caption', white, style, ...props }) {
  return (
    <AppText
      size={size}
      bold
      centred
      colour={colours.navy}
      style={[styles.badge, white && styles.white, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: 6,
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: 3,
    backgroundColor: colours.answer,
  },
  white: { backgroundColor: colours.white },
});
