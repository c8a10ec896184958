import { ApiError } from '../errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
const SAVE_PHOTO = 'INSERT INTO photos (owner_id, hash, bytes) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING';

export const photoQueries = ({ query }) => ({
  async savePhoto(ownerId, photoHash, bytes) {
    try {
      await query(SAVE_PHOTO, [ownerId, photoHash, bytes]);
    } catch (error) {
      throw error.code === FOREIGN_KEY_VIOLATION ? new ApiError('account_deleted') : error;
    }
  },

  async readPhoto(ownerId, photoHash) {
    const [photo] = await query('SELECT bytes FROM photos WHERE owner_id = $1 AND hash = $2', [ownerId, photoHash]);
    return photo?.bytes;
  },
});
