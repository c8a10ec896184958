import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 15_000;

/** A mail server on loopback. `codeFor(email)` waits for the next unread sign-in code sent to that address. */
export async function startSmtpInbox() {
  const messages = [];
  const read = new Set();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then((source) => {
        messages.push({ from: envelope.mailFrom.address, to: envelope.rcptTo.map(({ address }) => address), source });
        arrivals.emit('message');
        done();
      }, done);
    },
  });
  // A sender that is stopped in the middle of a message resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function codeFor(email) {
    const signal = AbortSignal.timeout(WAIT_MS);
    const isUnread = (message) => !read.has(message) && message.to.includes(email.trim().toLowerCase());
    while (!messages.some(isUnread)) {
      await once(arrivals, 'message', { signal }).catch(() => {
        throw new Error(`No sign-in code reached ${email}.`);
      });
    }
    const message = messages.find(isUnread);
    read.add(message);
    return /code is (\d{6})/.exec(message.source)[1];
  }

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    codeFor,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
