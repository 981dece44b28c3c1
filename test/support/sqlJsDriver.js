// A database driver with expo-sqlite's asynchronous methods, on the real SQLite of sql.js.
import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

function isInTransaction(sqlite) {
  try {
    sqlite.exec('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}

function selectRows(sqlite, sql, params = []) {
  // expo-sqlite would silently bind NULL.
  if (params.includes(undefined)) throw new Error(`undefined parameter in: ${sql}`);
  const statement = sqlite.prepare(sql, params);
  try {
    const rows = [];
    const columnNames = statement.getColumnNames();
    while (statement.step()) {
      const row = {};
      statement.get().forEach((value, index) => (row[columnNames[index]] = value));
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Each file name keeps its database for the driver's lifetime, as a file would across restarts. */
export function createSqlJsDriver() {
  const databasesByFileName = new Map();

  async function loadFile(fileName, bytes) {
    const { Database } = await sqlJsPromise;
    databasesByFileName.set(fileName, new Database(bytes && Uint8Array.from(bytes)));
  }

  return {
    loadFile,
    exportFile: (fileName) => Buffer.from(databasesByFileName.get(fileName).export()),

    async openConnection(fileName) {
      if (!databasesByFileName.has(fileName)) await loadFile(fileName);
      const sqlite = databasesByFileName.get(fileName);
      // SQLite discards the transaction of a crashed process when the file is next opened.
      if (isInTransaction(sqlite)) sqlite.exec('ROLLBACK');
      return {
        execAsync: async (sql) => sqlite.exec(sql),
        runAsync: async (sql, params) => selectRows(sqlite, sql, params),
        getAllAsync: async (sql, params) => selectRows(sqlite, sql, params),
        getFirstAsync: async (sql, params) => selectRows(sqlite, sql, params)[0] ?? null,
        isInTransactionAsync: async () => isInTransaction(sqlite),
        closeAsync: async () => {},
      };
    },
  };
}
