const MINUTE = 60_000;
const MEGABYTE = 1024 * 1024;

export const DEFAULT_LIMITS = Object.freeze({
  codeLifetimeMs: 10 * MINUTE,
  codeAttempts: 5,
  // Counted from the last wrong code. It outlasts a code, so no code meets more than `codeAttempts` guesses.
  attemptWindowMs: 60 * MINUTE,
  requestWindowMs: 60 * MINUTE,
  requestsPerAddress: 10,
  // A mobile carrier puts many shops behind one IP address.
  requestsPerIp: 300,
  signInBytes: 4096,
  // The largest valid record, an invoice with every line and text at its limit, is about 26 MB of JSON.
  pushBytes: 32 * MEGABYTE,
  pullRows: 2500,
  pullBytes: MEGABYTE,
});
