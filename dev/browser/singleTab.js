import { RuleError } from '@rateleaf/core/RuleError.js';

// After a reload, the page before takes a moment to let go.
const WAIT_MS = 2000;
let isClaimed = false;

/** Only one tab can open the database. The claim lasts as long as the page. */
export const claimThisTab = () =>
  new Promise((resolve, reject) => {
    if (isClaimed) return resolve();
    function hold() {
      isClaimed = true;
      resolve();
      return new Promise(() => {});
    }
    return navigator.locks
      .request('rateleaf-database', { signal: AbortSignal.timeout(WAIT_MS) }, hold)
      .catch(() => reject(new RuleError('errors.openElsewhere')));
  });
