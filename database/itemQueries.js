// Reads items. A filter is { searchText, priceFilter, status, tag, itemIds }, all optional.
import { Decimal, ZERO } from '@/domain/money';
import { buildIdentityKey, splitSearchTerms } from '@/domain/searchText';

import { buildWhereClause, IN_JSON_LIST, selectValues } from './sql';

const CARD_COLUMNS = [
  ...['id', 'name', 'thumbPath', 'price', 'currency'],
  ...['quantity', 'includedTaxPct', 'status'],
];
export const ITEM_COLUMNS = [...CARD_COLUMNS, 'imagePath', 'note', 'createdAt', 'updatedAt'];

const PRICE_FRACTION_UNIT = '1e-8';

// The photos of one import share createdAt, so rowid keeps them in the order picked.
const ORDER_SQL = {
  newest: 'createdAt DESC, rowid',
  oldest: 'createdAt, rowid',
  priceAscending: 'price IS NULL, currency, priceWhole, priceFraction, rowid',
  priceDescending: 'price IS NULL, currency, priceWhole DESC, priceFraction DESC, rowid',
  name: 'nameSortKey, rowid',
};

function buildItemWhereClause({ searchText = '', priceFilter, status, tag, itemIds }) {
  return buildWhereClause([
    ...splitSearchTerms(searchText).map((term) => [
      'instr(searchText, ?) OR id IN (SELECT itemId FROM ItemTag WHERE instr(searchText, ?))',
      term,
      term,
    ]),
    priceFilter === 'priced' && ['price IS NOT NULL'],
    priceFilter === 'unpriced' && ['price IS NULL'],
    status && ['status = ?', status],
    tag && ['id IN (SELECT itemId FROM ItemTag WHERE tagKey = ?)', buildIdentityKey(tag)],
    itemIds && [`id ${IN_JSON_LIST}`, JSON.stringify(itemIds)],
  ]);
}

/** Returns the fields that a card or a quote line needs. A limit of −1 returns every match. */
export function listItemCards(connection, { filter, sortOrder, limit = -1 }) {
  const { whereSql, params } = buildItemWhereClause(filter);
  return connection.getAllAsync(
    `SELECT ${CARD_COLUMNS} FROM Item ${whereSql} ORDER BY ${ORDER_SQL[sortOrder]} LIMIT ?`,
    [...params, limit],
  );
}

/** Returns complete items, including their tags. */
export async function listItems(connection, { filter = {}, sortOrder = 'oldest' } = {}) {
  const { whereSql, params } = buildItemWhereClause(filter);
  const rows = await connection.getAllAsync(
    `SELECT ${ITEM_COLUMNS},
       (SELECT json_group_array(tag ORDER BY ItemTag.rowid) FROM ItemTag WHERE itemId = id) AS tags
     FROM Item ${whereSql} ORDER BY ${ORDER_SQL[sortOrder]}`,
    params,
  );
  return rows.map((row) => ({ ...row, tags: JSON.parse(row.tags) }));
}

export async function getItem(connection, itemId) {
  const [item = null] = await listItems(connection, { filter: { itemIds: [itemId] } });
  return item;
}

export async function hasAnyItem(connection) {
  return (await connection.getFirstAsync('SELECT 1 FROM Item LIMIT 1')) !== null;
}

export function listItemIds(connection, filter) {
  const { whereSql, params } = buildItemWhereClause(filter);
  return selectValues(connection, `SELECT id AS value FROM Item ${whereSql}`, params);
}

/** Returns { itemCount, pricedCount, totals: [{ currency, amount }] }. priceFilter is ignored. */
export async function getItemSummary(connection, filter) {
  const { whereSql, params } = buildItemWhereClause({ ...filter, priceFilter: 'all' });
  // wholeSum is TEXT because it can exceed the exact range of a JavaScript number.
  const groups = await connection.getAllAsync(
    `SELECT currency, quantity, count(*) AS itemCount, count(priceWhole) AS pricedCount,
       CAST(sum(priceWhole) AS TEXT) AS wholeSum, sum(priceFraction) AS fractionSum
     FROM Item ${whereSql} GROUP BY currency, quantity`,
    params,
  );

  const amountsByCurrency = new Map();
  for (const { currency, quantity, pricedCount, wholeSum, fractionSum } of groups) {
    if (pricedCount === 0) continue;
    const amount = new Decimal(fractionSum)
      .times(PRICE_FRACTION_UNIT)
      .plus(wholeSum)
      .times(quantity);
    amountsByCurrency.set(currency, (amountsByCurrency.get(currency) ?? ZERO).plus(amount));
  }
  return {
    itemCount: groups.reduce((count, group) => count + group.itemCount, 0),
    pricedCount: groups.reduce((count, group) => count + group.pricedCount, 0),
    totals: [...amountsByCurrency].map(([currency, amount]) => ({ currency, amount })),
  };
}

/** Returns [{ tag, itemCount }], most used first, for itemIds or for all items. */
export function listTags(connection, itemIds) {
  const { whereSql, params } = buildWhereClause([
    itemIds && [`itemId ${IN_JSON_LIST}`, JSON.stringify(itemIds)],
  ]);
  return connection.getAllAsync(
    `SELECT min(tag) AS tag, count(*) AS itemCount FROM ItemTag ${whereSql}
     GROUP BY tagKey ORDER BY itemCount DESC, tagKey`,
    params,
  );
}
