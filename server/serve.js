const SHUTDOWN_GRACE_MS = 20_000;
const IDLE_CHECK_MS = 100;

function closeOnSignal(api) {
  const close = () => {
    // A connection that is answering now would otherwise stay open afterwards, for its whole keep-alive time.
    setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    api.log.info('Shutting down');
    return api.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, close);
}

/** Runs `start`, which gives a listening API, until a signal. If it cannot start, prints why and exits. */
export async function serve(start) {
  try {
    closeOnSignal(await start());
  } catch (error) {
    console.error(`The server could not start.\n${error.message || error.code}`);
    process.exit(1);
  }
}
