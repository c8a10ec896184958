import { RuleError } from '@rateleaf/core/RuleError.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost.js';
import { useServices } from './useServices.js';
import { useStableCallback } from './useStableCallback.js';

/** Gives a function that puts an error in the owner's words, and reports it if it is a fault of the app's. */
export function useExplain() {
  const { t } = useTranslation();
  const { reportFault } = useServices();
  return (error, otherwise = 'errors.notSaved') => {
    if (error instanceof RuleError) return t(error.code, error.params);
    reportFault(error);
    return t(otherwise);
  };
}

/** `attempt(work)` ignores taps while earlier work is under way, and shows a failure as a toast. */
export function useAttempt() {
  const explain = useExplain();
  const isWorking = useRef(false);
  return useStableCallback(async (work, failureKey) => {
    if (isWorking.current) return;
    isWorking.current = true;
    try {
      await work();
    } catch (error) {
      showToast(explain(error, failureKey), { isError: true });
    } finally {
      isWorking.current = false;
    }
  });
}
