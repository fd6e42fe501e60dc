import { useEffect, useState } from 'react';

const TAP_GUARD_MS = 200;

/** False for a moment after `view` changes: a tap that early was meant for what came before. */
export function useIsSettled(view = 'first') {
  const [settledView, setSettledView] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledView(view), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [view]);
  return settledView === view;
}
