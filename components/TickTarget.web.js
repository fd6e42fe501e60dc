import { View } from 'react-native';

/** expo-checkbox has no accessible name in a browser; a label gives it one, and a wide target. */
export default function TickTarget({ style, children }) {
  return (
    <label style={{ cursor: 'pointer' }}>
      <View style={style}>{children}</View>
    </label>
  );
}
