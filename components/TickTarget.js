import { View } from 'react-native';
import Tappable from './Tappable';

/** Makes a whole row the checkbox that it holds. */
export default function TickTarget({ label, isTicked, disabled, onToggle, style, children }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      disabled={disabled}
      onPress={onToggle}
    >
      <View aria-hidden pointerEvents="none" style={style}>
        {children}
      </View>
    </Tappable>
  );
}
