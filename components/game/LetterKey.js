import { memo, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { colours, space } from '../../theme';
import AppText from '../AppText';
import Tappable from '../Tappable';

const SHAKE = { inputRange: [0, 1, 2, 3, 4], outputRange: [0, -6, 6, -4, 0] };

function RefusedCap({ shakes, children }) {
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!shakes) return;
    Animated.timing(phase, {
      toValue: 4,
      duration: 260,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [phase, shakes]);
  const transform = [{ translateX: phase.interpolate(SHAKE) }];
  return (
    <Animated.View testID="refused-key" style={[styles.refused, { transform }]}>
      {children}
    </Animated.View>
  );
}

/** `refusal` is set on the key that was just refused, and differs each time, to shake it again. */
function LetterKey({ letter, refusal, shakes, onPress }) {
  const label = (
    <AppText german size="title" bold centred maxScale={1.4}>
      {letter}
    </AppText>
  );
  return (
    <Tappable german onPress={() => onPress(letter)} style={styles.key}>
      {refusal ? (
        <RefusedCap key={refusal} shakes={shakes}>
          {label}
        </RefusedCap>
      ) : (
        label
      )}
    </Tappable>
  );
}

export default memo(LetterKey);

const styles = StyleSheet.create({
  // The gap between keys is a border, so that it counts towards the touch target.
  key: {
    width: '14.28%',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.gameGround,
    borderRadius: space.s,
    backgroundColor: colours.answer,
  },
  refused: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colours.wrong,
  },
});
