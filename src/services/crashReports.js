import * as Sentry from '@sentry/react-native';

/** Builds the report from an allow-list. An error's message is left out, since it can quote a name or a price. */
function scrubEvent({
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

/** Returns `reportFault(error)`. Without `dsn`, inline requires leave Sentry unevaluated. */
export function startCrashReports(dsn) {
  if (!dsn) return () => {};
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    beforeSend: scrubEvent,
  });
  return (error) => {
    Sentry.captureException(error);
  };
}
