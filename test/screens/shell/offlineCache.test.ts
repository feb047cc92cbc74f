import {
  MAX_CACHE_CHARACTERS,
  MAX_ENTRIES_PER_ENDPOINT,
  toPersistedQueries,
} from '@/src/store/offlineCache';

function createEntry(fields = {}) {
  return {
    endpointName: 'getZone',
    status: 'fulfilled',
    fulfilledTimeStamp: 1,
    data: {},
    ...fields,
  };
}

test("drops an endpoint's oldest entry past the limit", () => {
  const queries = Object.fromEntries(
    Array.from({ length: MAX_ENTRIES_PER_ENDPOINT + 1 }, (_value, index) => [
      `zone${index}`,
      createEntry({ fulfilledTimeStamp: index }),
    ]),
  );
  const cacheKeys = Object.keys(toPersistedQueries(queries));
  expect(cacheKeys).toHaveLength(MAX_ENTRIES_PER_ENDPOINT);
  expect(cacheKeys).not.toContain('zone0');
});

test('skips an entry that exceeds the size limit and keeps the others', () => {
  const large = createEntry({ data: 'x'.repeat(MAX_CACHE_CHARACTERS), fulfilledTimeStamp: 2 });
  expect(Object.keys(toPersistedQueries({ large, small: createEntry() }))).toEqual(['small']);
});

test.each(['pending', 'rejected'])(
  'stores the earlier data of a %s entry as fulfilled',
  (status) => {
    const { zone } = toPersistedQueries({
      zone: createEntry({ status, error: { code: 'timeout' } }),
    });
    expect(zone).toEqual(createEntry());
  },
);

test('stores only the first page of a paged entry', () => {
  const data = { pages: ['first', 'second'], pageParams: ['', 'cursor'] };
  const { list } = toPersistedQueries({ list: createEntry({ data }) });
  expect(list.data).toEqual({ pages: ['first'], pageParams: [''] });
});
