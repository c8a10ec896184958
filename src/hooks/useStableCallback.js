import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that always runs the latest `callback`, so memoised rows stay as they are. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
