// The grid's search box, sort menu and filter chips.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { IconButton } from '@/components/IconButton';
import { useOptionPicker, useStatusPicker } from '@/components/overlays/OptionSheet';
import { Row } from '@/components/Row';
import { useItemsState, useItemsStore } from '@/context/ItemsStoreContext';
import { ITEM_SORT_ORDERS, ITEM_STATUSES, PRICE_FILTERS } from '@/domain/items';

import { useTagPicker } from './TagPickerSheet';

export function ItemFilters({ priceEntry }) {
  const { t } = useTranslation();
  const store = useItemsStore();
  const filter = useItemsState((state) => state.filter);
  const sortOrder = useItemsState((state) => state.sortOrder);
  const pickOption = useOptionPicker();
  const pickStatus = useStatusPicker();
  const pickTag = useTagPicker();

  const updateFilter = (changes) =>
    store.setState((state) => ({ filter: { ...state.filter, ...changes } }));

  async function changePriceFilter(priceFilter) {
    await priceEntry.closeKeyboard();
    updateFilter({ priceFilter });
  }

  async function changeSortOrder() {
    const pickedOrder = await pickOption({
      title: t('items.sort'),
      options: ITEM_SORT_ORDERS.map((value) => ({ value, label: t(`items.sortOrders.${value}`) })),
      selectedValue: sortOrder,
    });
    if (pickedOrder) store.setState({ sortOrder: pickedOrder });
  }

  async function changeStatus() {
    const status = await pickStatus([null, ...ITEM_STATUSES], filter.status);
    if (status !== undefined) updateFilter({ status });
  }

  async function changeTag() {
    const tag = await pickTag({ title: t('items.tag'), selectedTag: filter.tag });
    if (tag !== undefined) updateFilter({ tag });
  }

  return (
    <View style={styles.container}>
      <Row>
        <SearchField
          label={t('items.search')}
          value={filter.searchText}
          onChangeText={(searchText) => updateFilter({ searchText })}
          style={styles.search}
        />
        <IconButton
          label={`${t('items.sort')}, ${t(`items.sortOrders.${sortOrder}`)}`}
          icon="swap-vertical"
          background="primaryContainer"
          onPress={changeSortOrder}
        />
      </Row>
      <ChipScroller>
        {PRICE_FILTERS.map((priceFilter) => (
          <Chip
            key={priceFilter}
            label={t(`items.priceFilters.${priceFilter}`)}
            isSelected={priceFilter === filter.priceFilter}
            onPress={() => changePriceFilter(priceFilter)}
          />
        ))}
        <Chip
          label={filter.status ? t(`statuses.${filter.status}`) : t('fields.status')}
          icon="chevron-down"
          isSelected={filter.status !== null}
          onPress={changeStatus}
        />
        <Chip
          label={filter.tag ?? t('items.tag')}
          icon="chevron-down"
          isSelected={filter.tag !== null}
          onPress={changeTag}
        />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  search: { flex: 1 },
});
