import { useState } from 'react';
import { useAttempt, useExplain } from './useAttempt.js';

/** `call(work)` for work that waits on a server or a file: `isBusy` meanwhile, and a `failure` that stays on screen. */
export function useSlowCall() {
  const attempt = useAttempt();
  const explain = useExplain();
  const [{ isBusy = false, failure }, setState] = useState({});

  const call = (work, failureKey) =>
    attempt(async () => {
      setState({ isBusy: true });
      try {
        await work();
        setState({});
      } catch (error) {
        setState({ failure: explain(error, failureKey) });
      }
    });
  return { call, isBusy, failure };
}
