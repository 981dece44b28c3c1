// Serialises access to the one SQLite connection and tells subscribers which topics a write changed.
import { Mutex } from 'async-mutex';

export async function runInTransaction(connection, runStatements) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await runStatements(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/**
 * The callbacks of read and write receive the connection. The mutex is not reentrant, so a
 * callback must not call read or write, and it should do no file work.
 */
export function createDatabase(connection) {
  const mutex = new Mutex();
  const subscriptions = new Set();

  return {
    read: (runQueries) => mutex.runExclusive(() => runQueries(connection)),

    /** Runs runStatements in one transaction, then notifies the subscribers of changedTopics. */
    async write(changedTopics, runStatements) {
      const result = await mutex.runExclusive(() => runInTransaction(connection, runStatements));
      for (const { topics, listener } of [...subscriptions]) {
        if (topics.some((topic) => changedTopics.includes(topic))) listener();
      }
      return result;
    },

    subscribe(topics, listener) {
      const subscription = { topics, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },

    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
