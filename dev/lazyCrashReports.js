/** Like `startCrashReports`, but loads Sentry as a separate chunk, and only when `dsn` is set. */
export function startLazyCrashReports(dsn) {
  if (!dsn) return () => {};
  // Metro cannot load a web chunk while the entry module is still evaluating.
  const reporter = Promise.resolve()
    .then(() => import('../src/services/crashReports.js'))
    .then(({ startCrashReports }) => startCrashReports(dsn));
  return (error) => {
    reporter.then((reportFault) => reportFault(error));
  };
}
