// Which photo files this phone has, and which of them the server has too.

export const recordPhoto = (sql, { hash, addedAt, remoteUrl = null }) =>
  sql.run('INSERT OR REPLACE INTO photos (hash, added_at, remote_url) VALUES (?, ?, ?)', hash, addedAt, remoteUrl);

export const settleUpload = (sql, hash, { remoteUrl = null, refusal = null }) =>
  sql.run('UPDATE photos SET remote_url = ?, refusal = ? WHERE hash = ?', remoteUrl, refusal, hash);

export const forgetUploads = (sql) => sql.run('UPDATE photos SET remote_url = NULL, refusal = NULL');

/** `[{hash, refusal, itemId}]`. A photo that no item uses is the shop's logo, today's or on an issued invoice. */
export const unsentPhotos = (sql) =>
  sql.all(`
    SELECT hash, refusal, (SELECT id FROM items WHERE photo_hash = hash) AS itemId
    FROM photos WHERE remote_url IS NULL AND hash IN photos_in_use`);

const hashes = (rows) => rows.map((row) => row.hash);

export const missingPhotos = async (sql) =>
  hashes(await sql.all('SELECT hash FROM photos_in_use EXCEPT SELECT hash FROM photos'));

/** Gives the hashes of the files that may now be deleted. */
export const dropUnusedPhotos = async (sql, addedBefore) =>
  hashes(
    await sql.all('DELETE FROM photos WHERE added_at < ? AND hash NOT IN photos_in_use RETURNING hash', addedBefore),
  );
