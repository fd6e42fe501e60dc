import { Pressable, StyleSheet } from 'react-native';
import { touchTarget } from '../theme';

/** Every control: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({ style, german, ...props }) {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={german ? 'de' : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchTarget, minHeight: touchTarget },
  pressed: { opacity: 0.7 },
});
