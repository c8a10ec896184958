import { createHmac, randomInt } from 'node:crypto';
import { readEmail } from '@rateleaf/core/fields.js';
import * as z from 'zod/mini';
import { ApiError } from '../errors.js';
import { networkOf } from '../networkOf.js';
import { identifier, readInput } from '../readInput.js';
import { openSession } from '../sessions.js';

// A mail header reads these as a comment, a group or a quotation, so the code could reach another mailbox.
const MAIL_SYNTAX = /[()[\]\\:"\p{C}]/u;

const verification = z.object({ code: z.string(), deviceId: z.nullish(identifier) });

function readAddress(body) {
  const email = typeof body?.email === 'string' && readEmail(body.email.toLowerCase()).value;
  if (!email || MAIL_SYNTAX.test(body.email.trim())) throw new ApiError('invalid_email');
  return email;
}

export async function signInRoutes(api, { store, mailer, authSecret, now, limits }) {
  const digest = (...parts) => createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('hex');
  const digestsOf = (email, code) => ({ addressKey: digest('address', email), codeHash: digest('code', email, code) });

  async function countRequest(key, limit) {
    const count = await store.countRequest({ key, now: now(), windowMs: limits.requestWindowMs });
    if (count > limit) throw new ApiError('too_many_requests');
  }

  api.post('/auth/otp/request', async (request, reply) => {
    const email = readAddress(request.body);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const digests = digestsOf(email, code);
    await countRequest(digest('ip', networkOf(request.ip)), limits.requestsPerIp);
    await countRequest(digests.addressKey, limits.requestsPerAddress);
    await store.forgetExpired(now());
    await store.saveCode({ ...digests, expiresAt: now() + limits.codeLifetimeMs });
    try {
      await mailer.sendCode({ email, code, minutes: Math.round(limits.codeLifetimeMs / 60_000) });
    } catch (cause) {
      throw new ApiError('unavailable', { message: 'The code could not be sent. Try again later.', cause });
    }
    return reply.code(202).send({});
  });

  api.post('/auth/otp/verify', async (request) => {
    const email = readAddress(request.body);
    const { code, deviceId } = readInput(
      verification,
      request.body,
      'Send the code as text, and a deviceId of up to 64 letters, digits or _ . : - signs.',
    );
    const outcome = await store.spendCode({
      ...digestsOf(email, code.trim()),
      now: now(),
      attempts: limits.codeAttempts,
      windowMs: limits.attemptWindowMs,
    });
    if (outcome !== 'accepted') throw new ApiError(outcome === 'locked' ? 'too_many_attempts' : 'invalid_code');
    return openSession(store, { email, deviceId });
  });
}
