import { useEffect } from 'react';

import { useAppState } from './useAppState';

/** Hides the screens from screen readers while the calling sheet, viewer or dialog is mounted. */
export function useCoveredNavigator(): void {
  const { overlayStore } = useAppState();
  useEffect(() => {
    overlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => overlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, [overlayStore]);
}
