import * as Sentry from '@sentry/react-native';

const ALLOWED_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

/** Rebuilds `event` from an allowlist. Exception messages are omitted, because they can contain a name or a price. */
function scrubEvent(event) {
  const { exception, contexts } = event;
  if (!exception?.values) return null;
  const values = exception.values.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  return {
    ...Object.fromEntries(ALLOWED_EVENT_FIELDS.map((field) => [field, event[field]])),
    exception: { values },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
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
