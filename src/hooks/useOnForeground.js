import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from './useStableCallback.js';

export function useOnForeground(listener) {
  const notify = useStableCallback(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && notify());
    return () => subscription.remove();
  }, [notify]);
}
