import { nextUpdatedAt, tombstoneOf } from '@rateleaf/core/merge.js';
import { RuleError } from '@rateleaf/core/RuleError.js';
import { recordFault } from '@rateleaf/core/schemas.js';
import { readDeviceState } from './deviceState.js';
import { putRecords, storedVersions } from './records.js';
import { enqueue } from './syncQueue.js';

/**
 * The one path for a change made on this phone, inside a transaction: stamp it, check it, store it and queue it.
 * `changes` collects `{type, before, record}`, where `before` is null for a new record.
 */
export function createWriter(sql, { deviceId, now }) {
  const changes = [];

  async function save(type, edits, onProgress) {
    const ids = edits.map((edit) => edit.id);
    const stored = await storedVersions(sql, type, ids);
    // A record brought back after its tombstone was purged must still be later than that tombstone.
    const isRevived = (edit) => edit.updatedAt !== undefined && !stored.has(edit.id);
    const { purgedUpTo = 0 } = edits.some(isRevived) ? await readDeviceState(sql) : {};

    const records = edits.map((edit) => {
      const before = stored.get(edit.id);
      const updatedAt = nextUpdatedAt(now, isRevived(edit) ? purgedUpTo : before?.updatedAt);
      const record = edit.deleted
        ? tombstoneOf({ id: edit.id, updatedAt, deviceId })
        : { ...edit, updatedAt, deviceId, deleted: false };
      const fault = recordFault(type, record);
      if (fault)
        throw new RuleError('errors.invalidRecord', { field: fault.field, name: record.name ?? record.number ?? '' });
      changes.push({ type, before: before && !before.deleted ? before : null, record });
      return record;
    });
    await putRecords(sql, type, records, onProgress);
    await enqueue(sql, type, ids);
    return records;
  }

  const remove = (type, records) =>
    save(
      type,
      records.map(({ id }) => ({ id, deleted: true })),
    );

  return { save, remove, changes };
}
