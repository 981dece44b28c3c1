import { parseField } from '@/domain/fieldSchemas';
import { findNextUnpricedItem, mergeReloadedItems } from '@/domain/items';
import { mergeTags, tagListSchema } from '@/domain/tags';

const [FIRST, SECOND, THIRD] = ['a', 'b', 'c'].map((id) => ({ id, price: null }));

test('skips priced items when finding the next one', () => {
  expect(findNextUnpricedItem([FIRST, { ...SECOND, price: '0' }, THIRD], 'a')).toBe(THIRD);
});

test('wraps around to an earlier unpriced item', () => {
  expect(findNextUnpricedItem([FIRST, SECOND], 'b')).toBe(FIRST);
});

test('keeps the object of an unchanged item across a reload', () => {
  expect(mergeReloadedItems([FIRST], [{ ...FIRST }], null)[0]).toBe(FIRST);
});

test('keeps the index of the pinned item when a reload adds and removes items before it', () => {
  expect(mergeReloadedItems([FIRST, SECOND], [THIRD, SECOND], 'b')).toEqual([FIRST, SECOND, THIRD]);
});

test('splits tags at Western and Chinese commas', () => {
  expect(parseField(tagListSchema, ' tea,禮物，茶、 ,')).toEqual({ value: ['tea', '禮物', '茶'] });
});

test('does not add a tag that differs only in case or width', () => {
  expect(mergeTags(['Tea'], ['ｔｅａ', 'Gift'])).toEqual(['Tea', 'Gift']);
});
