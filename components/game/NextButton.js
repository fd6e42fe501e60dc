import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../device/accessibility';
import { colours } from '../../theme';
import Button from '../Button';

function FillingLine({ duration }) {
  const [filled] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(filled, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [filled, duration]);
  return (
    <Animated.View testID="countdown" style={[styles.line, { transform: [{ scaleX: filled }] }]} />
  );
}

/** Presses itself after `delay` milliseconds, unless that is null. */
export default function NextButton({ disabled, delay, onPress }) {
  const reducedMotion = useReducedMotion();
  const moveOn = useEffectEvent(onPress);
  useEffect(() => {
    if (delay === null) return undefined;
    const timer = setTimeout(() => moveOn(), delay);
    return () => clearTimeout(timer);
  }, [delay]);
  return (
    <Button testID="next" label="Next" disabled={disabled} onPress={onPress}>
      {delay !== null && !reducedMotion && <FillingLine duration={delay} />}
    </Button>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 5,
    backgroundColor: colours.right,
    transformOrigin: 'left',
  },
});
