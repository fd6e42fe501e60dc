import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { colours, row, space, touchTarget } from '../theme';
import AppText from './AppText';
import TickTarget from './TickTarget';

export default function TickRow({ label, detail, isTicked, disabled, onToggle }) {
  return (
    <TickTarget
      label={detail ? `${label}. ${detail}` : label}
      isTicked={isTicked}
      disabled={disabled}
      onToggle={onToggle}
      style={styles.row}
    >
      <Checkbox
        value={isTicked}
        disabled={disabled}
        onValueChange={onToggle}
        color={colours.navy}
        style={styles.box}
      />
      <View style={styles.words}>
        <AppText bold colour={disabled ? colours.disabledInk : colours.text} maxScale={1.8}>
          {label}
        </AppText>
        {detail && <AppText size="caption">{detail}</AppText>}
      </View>
    </TickTarget>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.m, minHeight: touchTarget, paddingVertical: space.xs },
  box: { width: 24, height: 24 },
  words: { flex: 1 },
});
