// The Screen props that replace the Items header in select mode, or null outside it.
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/Screen';
import { useItemsState, useItemsStore } from '@/context/ItemsStoreContext';
import { useStorage } from '@/context/StorageContext';
import { listItemIds } from '@/database/itemQueries';
import { useActionRunner } from '@/hooks/useActionRunner';

export function useSelectionHeader() {
  const { t } = useTranslation();
  const { database } = useStorage();
  const store = useItemsStore();
  const selectedCount = useItemsState((state) => state.selectedItemIds?.size);
  const { runAction } = useActionRunner('loadFailed');

  /** Selects everything that matches the filter, whether its card is loaded or not. */
  async function selectAll() {
    const { filter } = store.getState();
    const itemIds = await database.read((connection) => listItemIds(connection, filter));
    store.setState({ selectedItemIds: new Set(itemIds) });
  }

  if (selectedCount === undefined) return null;
  return {
    title: t('selection.count', { count: selectedCount }),
    showsSettings: false,
    leading: (
      <HeaderButton
        label={t('selection.exit')}
        icon="close"
        onPress={() => store.setState({ selectedItemIds: null })}
      />
    ),
    actions: (
      <Button
        label={t('selection.selectAll')}
        variant="onHeader"
        isCompact
        onPress={() => runAction('selectAll', selectAll)}
      />
    ),
  };
}
