import { StyleSheet, View } from 'react-native';
import { colours, raised, space } from '../theme';

export default function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...raised, backgroundColor: colours.paper, padding: space.m, gap: space.s },
});
