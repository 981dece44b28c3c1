// Storage with a row in every table, for the backup tests.
import { addHistoryEntries } from '@/database/historyRepository';
import { listItems } from '@/database/itemQueries';
import { copyItemsToLines } from '@/domain/itemPricing';
import { createBackup } from '@/operations/createBackup';
import { saveItem } from '@/operations/items';
import { replaceLogo } from '@/operations/photos';
import { deleteQuote, saveQuote } from '@/operations/quotes';
import { updateRate } from '@/operations/rates';
import { changeDefaults } from '@/operations/settings';

import { buildQuote, openTestStorage, readStoredData, storePhotoItems } from './builders';
import { writePickedPhoto } from './fakeServices';

/** label appears in the images and text, which tells one storage's data from another's. */
export async function populateStorage(storage, label) {
  await storePhotoItems(storage, [`${label} 1`, `${label} 2`]);
  await replaceLogo(storage, writePickedPhoto(storage, `${label} logo`));
  const [firstItem] = await storage.database.read(listItems);
  const item = { ...firstItem, name: `${label} 抹茶 🍵`, price: '1980.5', tags: ['Tea', '禮物'] };
  await saveItem(storage, item);

  const lines = copyItemsToLines([item], { currency: 'TWD', taxRate: '0' });
  await saveQuote(
    storage,
    buildQuote({ client: label, clientAddress: '台北市\n大安區', taxRate: '5', lines }),
  );
  const deletedQuote = buildQuote({ number: 'Deleted' });
  await saveQuote(storage, deletedQuote);
  await deleteQuote(storage, deletedQuote.id);

  await changeDefaults(storage, { markupPct: '10', businessHeader: label });
  await updateRate(storage, 'JPY', 'TWD');
  const createdAt = storage.clock.getNow().toISOString();
  await storage.database.write([], (connection) =>
    addHistoryEntries(connection, [
      { id: label, expression: '2^10', result: '1024', unroundedResult: '1024', createdAt },
    ]),
  );
  return storage;
}

/** Returns the backup file of a populated storage, and the data that it holds. */
export async function createPopulatedBackup() {
  const storage = await populateStorage(await openTestStorage(), 'backup');
  const { uri } = await createBackup(storage);
  return { backupUri: uri, backupData: await readStoredData(storage) };
}

export const CONFIRMING_OPTIONS = { confirmRestore: async () => true };
