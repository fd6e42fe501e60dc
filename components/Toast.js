import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenReader } from '../device/accessibility';
import { colours, raised, row, space } from '../theme';
import Announcement from './Announcement';
import AppText from './AppText';
import Tappable from './Tappable';

const SHOWN_MS = 6000;
const SHOWN_TO_SCREEN_READER_MS = 30_000;

/** Floats at the foot of its parent. `toast` is { message, undo? }; `onChange(null)` ends it. */
export default function Toast({ toast, onChange }) {
  const duration = useScreenReader() ? SHOWN_TO_SCREEN_READER_MS : SHOWN_MS;
  useEffect(() => {
    const timer = toast && setTimeout(() => onChange(null), duration);
    return () => clearTimeout(timer);
  }, [toast, onChange, duration]);
  if (!toast) return null;

  function undo() {
    toast.undo();
    onChange(null);
  }

  return (
    <Announcement spoken={toast.message} style={styles.toast}>
      <AppText colour={colours.white} style={styles.message}>
        {toast.message}
      </AppText>
      {toast.undo && (
        <Tappable onPress={undo} style={styles.undo}>
          <AppText bold capitals colour={colours.right}>
            Undo
          </AppText>
        </Tappable>
      )}
    </Announcement>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...raised,
    ...row,
    position: 'absolute',
    left: space.m,
    right: space.m,
    bottom: space.xs,
    paddingHorizontal: space.l,
    backgroundColor: colours.night,
  },
  message: { flex: 1, paddingVertical: space.l },
  undo: { justifyContent: 'center' },
});
