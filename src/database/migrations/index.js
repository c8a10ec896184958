import records from './001-records.js';

/** A database's `user_version` counts those it has had. Add to the end, and never edit a released one. */
export const MIGRATIONS = [records];
