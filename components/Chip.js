import { StyleSheet } from 'react-native';
import { colours, space } from '../theme';
import AppText from './AppText';
import Tappable from './Tappable';

export default function Chip({ label, role, isOn, onPress }) {
  const state = role === 'tab' ? { 'aria-selected': isOn } : { 'aria-checked': isOn };
  return (
    <Tappable role={role} {...state} onPress={onPress} style={[styles.chip, isOn && styles.on]}>
      <AppText bold centred colour={isOn ? colours.white : colours.navy}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: space.s,
    backgroundColor: colours.answer,
  },
  on: { backgroundColor: colours.navy },
});
