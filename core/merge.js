/** A slow clock must not put an edit behind the version that it changes. */
export const nextUpdatedAt = (now, previous = 0) => Math.max(now, previous + 1);

/** Whether `incoming` replaces `current`. The later edit wins, and the device id breaks a tie. */
export function supersedes(incoming, current) {
  if (!current) return true;
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt;
  return incoming.deviceId > current.deviceId;
}

export const isSameVersion = (one, other) => one.updatedAt === other.updatedAt && one.deviceId === other.deviceId;

export const tombstoneOf = ({ id, updatedAt, deviceId }) => ({ id, updatedAt, deviceId, deleted: true });
