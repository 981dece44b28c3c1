import { addHistoryEntries, listHistory } from '@/database/historyRepository';

import { openTestStorage } from '../support/builders';

test('prunes the oldest entry beyond 200', async () => {
  const { database } = await openTestStorage();
  const entries = Array.from({ length: 201 }, (_, index) => ({
    id: String(index),
    expression: '1+1',
    result: '2',
    unroundedResult: '2',
    createdAt: '2027-01-10T00:00:00.000Z',
  }));

  await database.write([], (connection) => addHistoryEntries(connection, entries));

  expect(await database.read(listHistory)).toEqual(entries.slice(1));
});
