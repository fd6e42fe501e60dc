import { useEffect } from 'react';

/** Phones scale text themselves; react-native-web ignores the browser's font size setting. */
export const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The browser's own Back and Reload leave the page without passing the navigator. */
export function useLeavePageWarning(isActive) {
  useEffect(() => {
    if (!isActive) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isActive]);
}

// Not the lang prop, for which react-native-web builds two Intl.Locale objects on every render.
export const inGerman = { ref: (element) => element?.setAttribute('lang', 'de') };
