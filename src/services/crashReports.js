/** Builds the report from an allow-list. An error's message is left out, since it can quote a name or a price. */
function withoutShopData({
  event_id,
  timestamp,
  level,
  platform,
  release,
  dist,
  environment,
  sdk,
  debug_meta,
  exception,
  contexts,
}) {
  if (!exception?.values) return null;
  const values = exception.values.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  const phone = { os: contexts?.os, device: { model: contexts?.device?.model } };
  return {
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    exception: { values },
    contexts: phone,
  };
}

/** Gives a function that reports a fault in the app. Without a DSN, Sentry is never loaded. */
export function startCrashReports(dsn) {
  if (!dsn) return () => {};
  const started = import('@sentry/react-native').then((Sentry) => {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      sendClientReports: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableAppHangTracking: false,
      beforeSend: withoutShopData,
    });
    return Sentry;
  });
  return (error) => void started.then((Sentry) => Sentry.captureException(error));
}
