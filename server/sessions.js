import { hash, randomBytes, randomUUID } from 'node:crypto';
import { ApiError } from './errors.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const hashToken = (token) => hash('sha256', token);

/** 1 is A, 26 is Z and 27 is AA. */
function letterFor(position) {
  if (position === 0) return '';
  return letterFor(Math.floor((position - 1) / ALPHABET.length)) + ALPHABET[(position - 1) % ALPHABET.length];
}

/** A device that gives no id counts as a new one, since sharing a letter would repeat invoice numbers. */
export async function openSession(store, { email, deviceId }) {
  const token = randomBytes(32).toString('base64url');
  const { ownerId, devicePosition } = await store.openSession({
    email,
    deviceId: deviceId ?? randomUUID(),
    tokenHash: hashToken(token),
  });
  return { token, ownerId, deviceLetter: letterFor(devicePosition) };
}

/** A hook that sets `request.session`. It runs before the body is read, so a stranger's upload costs nothing. */
export const requireSession = (store) => async (request) => {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorised');
  const tokenHash = hashToken(token);
  const session = await store.findSession(tokenHash);
  if (!session) throw new ApiError('unauthorised');
  if (!session.ownerId && !request.routeOptions.config.allowDeletedAccount) throw new ApiError('account_deleted');
  request.session = { tokenHash, ownerId: session.ownerId };
};
