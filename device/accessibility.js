import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { maxContentWidth } from '../theme';
import { browserTextScale } from './browser';

const LARGE_TEXT_SCALE = 1.3;
const SHORT_SCREEN_HEIGHT = 700;

function useSystemSetting(read, changeEvent) {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    AccessibilityInfo[read]().then(setOn);
    const subscription = AccessibilityInfo.addEventListener(changeEvent, (value) => setOn(value));
    return () => subscription?.remove();
  }, [read, changeEvent]);
  return isOn;
}

export const useReducedMotion = () =>
  useSystemSetting('isReduceMotionEnabled', 'reduceMotionChanged');

/** A browser cannot tell, and react-native-web always claims that one is running. */
export const useScreenReader = () =>
  useSystemSetting('isScreenReaderEnabled', 'screenReaderChanged') && Platform.OS !== 'web';

export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * browserTextScale;
  return {
    width: Math.min(width, maxContentWidth),
    textScale,
    hasLargeText: textScale > LARGE_TEXT_SCALE || width < 300,
    isShort: height < SHORT_SCREEN_HEIGHT,
  };
}
