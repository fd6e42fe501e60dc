import { View } from 'react-native';
import { wrappingRow } from '../theme';
import Chip from './Chip';

/** One choice out of a few. `options` are [value, label] pairs. */
export default function ChipChoice({ label, options, value, onChange, tabs, style }) {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[wrappingRow, style]}>
      {options.map(([option, optionLabel]) => (
        <Chip
          key={option}
          role={tabs ? 'tab' : 'radio'}
          label={optionLabel}
          isOn={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
