import { changedFields } from '@rateleaf/core/fields.js';
import { listTallies } from '../database/catalogueQueries.js';
import { writeDeviceState } from '../database/deviceState.js';
import { storedVersions } from '../database/records.js';
import { createWriter } from '../database/writer.js';
import { recordsStored } from './events.js';

/** Runs `work(sql)`, which gives the changes it stored, as one transaction. The store follows only after the commit. */
export const applyChanges =
  (work) =>
  async (dispatch, getState, { database }) => {
    const stored = await database.transaction(async (sql) => {
      const changes = await work(sql);
      return { changes, tallies: changes.some(({ type }) => type === 'Item') ? await listTallies(sql) : null };
    });
    dispatch(recordsStored(stored));
    return stored.changes;
  };

/**
 * Every change made on this phone goes through here. `work` receives `{sql, save, remove, newId, now}`.
 * Resolves to the object that `work` gives, plus the `changes` that `undoChanges` takes.
 */
export const commit =
  (work) =>
  async (dispatch, getState, { services, deviceId, scheduler }) => {
    let result;
    const changes = await dispatch(
      applyChanges(async (sql) => {
        const now = services.now();
        const writer = createWriter(sql, { deviceId, now });
        result = await work({ ...writer, sql, now, deviceId, newId: services.newId });
        // Work done after an unanswered "Delete my data" must not be erased when the answer comes.
        if (getState().backup.deletionAsked) await writeDeviceState(sql, { deletionAsked: false });
        return writer.changes;
      }),
    );
    scheduler.afterChange();
    return { ...result, changes };
  };

/** Evaluates zod ahead of time. With inline requires, the first commit would otherwise pay for it. */
export const preloadSchemas = () => import('@rateleaf/core/schemas.js');

/** A thunk that only reads. */
export const lookUp =
  (work) =>
  (dispatch, getState, { database }) =>
    database.read(work);

function reversalOf({ before, record }, current) {
  const isGone = !current || current.deleted;
  if (record.deleted) return isGone && before;
  if (isGone) return null;
  if (!before) return { id: record.id, deleted: true };
  const touched = Object.keys(changedFields(before, record));
  return { ...current, ...Object.fromEntries(touched.map((field) => [field, before[field] ?? null])) };
}

/** Puts back only the fields that `changes` touched, so other edits made since then stay. */
export const undoChanges = (changes) =>
  commit(async ({ sql, save }) => {
    for (const type of new Set(changes.map((change) => change.type).reverse())) {
      const ofType = changes.filter((change) => change.type === type);
      const current = await storedVersions(
        sql,
        type,
        ofType.map(({ record }) => record.id),
      );
      await save(type, ofType.map((change) => reversalOf(change, current.get(change.record.id))).filter(Boolean));
    }
  });
