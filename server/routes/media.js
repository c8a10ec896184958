import { hash } from 'node:crypto';
import { LIMITS } from '@rateleaf/core/limits.js';
import { ApiError } from '../errors.js';
import { identifier, readInput } from '../readInput.js';

const JPEG = 'image/jpeg';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const PHOTO_HASH = /^[0-9a-f]{64}$/;

export async function mediaRoutes(api, { store }) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(JPEG, { parseAs: 'buffer' }, async (_request, bytes) => bytes);

  // Photos are kept by content, not by item: copies of an item share one, and an issued invoice keeps its old logo.
  api.put('/media/:itemId', { bodyLimit: LIMITS.photoBytes }, async ({ session, params, body: bytes }) => {
    readInput(identifier, params.itemId, "The address must end in an item's id or in logo.");
    if (!bytes?.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new ApiError('invalid_photo');
    const photoHash = hash('sha256', bytes);
    await store.savePhoto(session.ownerId, photoHash, bytes);
    return { url: `/media/${photoHash}` };
  });

  api.get('/media/:photoHash', async ({ session, params: { photoHash } }, reply) => {
    const bytes = PHOTO_HASH.test(photoHash) && (await store.readPhoto(session.ownerId, photoHash));
    if (!bytes) throw new ApiError('not_found');
    return reply.type(JPEG).send(bytes);
  });
}
