import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useLeavePageWarning } from '../../device/browser';

/** Catches every way out of the screen: the button, the back gesture and the back key. */
export function useQuitGuard(isActive) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setHeldAction(data.action));
  useLeavePageWarning(isActive);
  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    quit() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
