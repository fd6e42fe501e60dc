import { memo, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { colours } from '../../theme';
import AppText from '../AppText';
import Tappable from '../Tappable';

const SHAKE = { inputRange: [0, 1, 2, 3, 4], outputRange: [0, -6, 6, -4, 0] };

/** `onPress(letter)` returns whether the letter was refused, which shakes the key. */
function LetterKey({ letter, isRefused, shakes, onPress }) {
  const [shake] = useState(() => new Animated.Value(0));

  function press() {
    if (!onPress(letter) || !shakes) return;
    shake.setValue(0);
    Animated.timing(shake, {
      toValue: 4,
      duration: 260,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <Tappable german onPress={press} style={styles.key}>
      <Animated.View
        style={[
          styles.cap,
          isRefused && styles.refused,
          { transform: [{ translateX: shake.interpolate(SHAKE) }] },
        ]}
      >
        <AppText german size="title" bold maxScale={1.4}>
          {letter}
        </AppText>
      </Animated.View>
    </Tappable>
  );
}

export default memo(LetterKey);

const styles = StyleSheet.create({
  key: { width: '14.28%', padding: 2 },
  cap: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colours.answer,
  },
  refused: { backgroundColor: colours.wrong },
});
