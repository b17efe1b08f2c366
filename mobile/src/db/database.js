import { Mutex } from 'async-mutex';
import debounce from 'lodash.debounce';
import { MIGRATIONS } from './migrations/index.js';

/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase,
 *   'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync' | 'isInTransactionAsync'>} Connection
 */

const JOB_NOTIFICATION_INTERVAL_MS = 2000;

async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

async function applyMigrations(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(`Schema version ${storedVersion} exceeds the supported ${migrations.length}`);
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * Migrates `connection` and serializes access to it. Overlapping transactions on one connection
 * would roll back each other's work, and a read inside another task's transaction would see
 * uncommitted rows. A task must not call `read` or `write`, or wait for the network.
 * @param {Connection} connection
 */
export async function openDatabase(connection, migrations = MIGRATIONS) {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await applyMigrations(connection, migrations);

  const mutex = new Mutex();
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  const createAccessors = (onCommit) => ({
    /** Runs `task(connection)` and returns its result. */
    read: (task) => mutex.runExclusive(() => task(connection)),

    /** Runs `task(connection)` in a transaction, then notifies subscribers unless `isSilent`. */
    async write(task, { isSilent = false } = {}) {
      const result = await mutex.runExclusive(() => runTransaction(connection, task));
      if (!isSilent) onCommit();
      return result;
    },
  });

  return {
    ...createAccessors(notifyListeners),

    /**
     * Runs `job({ read, write })` for background work with many writes. Each notification refetches
     * every mounted query, so these writes notify once in an interval and when the job ends.
     */
    async runJob(job) {
      let hasUnreportedWrite = false;
      function reportWrites() {
        if (hasUnreportedWrite) notifyListeners();
        hasUnreportedWrite = false;
      }
      const scheduleReport = debounce(reportWrites, JOB_NOTIFICATION_INTERVAL_MS, {
        maxWait: JOB_NOTIFICATION_INTERVAL_MS,
      });
      function handleCommit() {
        hasUnreportedWrite = true;
        scheduleReport();
      }

      try {
        return await job(createAccessors(handleCommit));
      } finally {
        scheduleReport.cancel();
        reportWrites();
      }
    },

    /** Calls `listener` after committed writes and returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
