import { readDeviceState, writeDeviceState } from '../database/deviceState.js';
import { acceptVersions } from './acceptVersions.js';

/** Each page is committed with its cursor, so an interrupted pull goes on from where it stopped. */
export async function pullChanges({ database, server, apply, onReceived }) {
  const { lastPulledAt = 0, joining } = await database.read(readDeviceState);
  for (let since = lastPulledAt, hasMore = true; hasMore;) {
    const page = await server.pull(since);
    if (page.lastPulledAt === since && !joining) return;
    await apply(async (sql) => {
      const changes = await acceptVersions(sql, page.changes);
      await writeDeviceState(sql, { lastPulledAt: page.lastPulledAt, ...(!page.hasMore && { joining: false }) });
      return changes;
    });
    onReceived(page.changes.length);
    ({ lastPulledAt: since, hasMore } = page);
  }
}
