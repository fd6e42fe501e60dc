import { StyleSheet, View } from 'react-native';
import { space, wrappingRow } from '../theme';
import Badge from './Badge';

export default function Badges({ labels, centred }) {
  if (labels.length === 0) return null;
  return (
    <View style={[styles.badges, centred && styles.centred]}>
      {labels.map((label) => (
        <Badge key={label}>{label}</Badge>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { ...wrappingRow, gap: space.xs },
  centred: { justifyContent: 'center' },
});
