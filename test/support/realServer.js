import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createThrowawayDatabase } from './postgres.js';
import { startSmtpInbox } from './smtpInbox.js';

const SERVER_ENTRY = new URL('../../server/index.js', import.meta.url);

/**
 * Runs a server's entry point with only these settings, and waits until it listens. If it exits instead, the error
 * holds its exit code and output. `stop()` gives the exit code.
 */
export async function spawnServer(settings, entry = SERVER_ENTRY) {
  const child = spawn(process.execPath, [fileURLToPath(entry)], { env: settings, stdio: ['ignore', 'pipe', 'pipe'] });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([exitCode]) => {
    process.off('exit', kill);
    return exitCode;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (part) => (output += part));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([exited.then(() => true), once(child.stdout, 'data').then(() => false)]);
      if (hasExited) throw new Error(`The server exited with code ${await exited}:\n${output}`);
    }
    return pattern.exec(output);
  }

  const [, url] = await waitForOutput(/listening at (http:\/\/127\.0\.0\.1:\d+)/);
  return {
    url,
    output: () => output,
    waitForOutput,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** The production server on loopback, with a throwaway database and an inbox. `settings` can start a second one. */
export async function startRealServer({ port = 0 } = {}) {
  const database = await createThrowawayDatabase();
  const inbox = await startSmtpInbox();
  const release = () => Promise.all([inbox.stop(), database.drop()]);
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Rateleaf <codes@rateleaf.test>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: '0',
  };
  try {
    const server = await spawnServer({ ...settings, PORT: String(port) });
    return { ...server, settings, inbox, codeFor: inbox.codeFor, stop: () => server.stop().finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}
