import { StyleSheet, View } from 'react-native';
import { colours, space } from '../theme';
import AppText from './AppText';

export default function Badge({ size = 'caption', ground = colours.answer, style, ...props }) {
  return (
    <View style={[styles.badge, { backgroundColor: ground }, style]}>
      <AppText size={size} bold centred colour={colours.navy} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: space.s, paddingVertical: 3, maxWidth: '100%' },
});
