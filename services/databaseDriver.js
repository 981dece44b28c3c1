// Opens SQLite connections. Repositories use expo-sqlite's asynchronous methods on them.
import { openDatabaseAsync } from 'expo-sqlite';

export const databaseDriver = {
  // A cached connection could still be inside a transaction from before a JavaScript reload.
  openConnection: (fileName) => openDatabaseAsync(fileName, { useNewConnection: true }),
};
