import pg from 'pg';
import { ApiError } from '../errors.js';

export const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

// SQLSTATE classes that pass by themselves: connection, read-only standby, rollback, resources, shutdown, system.
const PASSING_STATES = /^(08|25006|25P03|40|53|57|58)/;

// Stamps and timestamps are all below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection also fails its next query, which reports it. An 'error' event without a listener ends the process.
const ignoreLostConnection = () => {};

const queryOn = (client) => async (text, values) => {
  try {
    return (await client.query(text, values)).rows;
  } catch (cause) {
    if (cause instanceof pg.DatabaseError && !PASSING_STATES.test(cause.code)) throw cause;
    throw new ApiError('unavailable', { cause });
  }
};

/** A connection pool whose `query` gives rows, and fails as `unavailable` while PostgreSQL is away. */
export function openDatabase(url) {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // An instance that vanishes in the middle of a push must not keep the account locked.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));

  async function withConnection(work) {
    const client = await pool.connect().catch((cause) => {
      throw new ApiError('unavailable', { cause });
    });
    try {
      const result = await work(queryOn(client));
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls its transaction back, even when it no longer answers.
      client.release(true);
      throw error;
    }
  }

  return {
    query: (text, values) => withConnection((query) => query(text, values)),
    transaction: (work) =>
      withConnection(async (query) => {
        await query('BEGIN');
        const result = await work(query);
        await query('COMMIT');
        return result;
      }),
    close: () => pool.end(),
  };
}
