import { describe, expect, test } from 'vitest';
import { createRowLayout } from '@/server/features/feeds/parsing/columns';
import { readRows } from '@/server/features/feeds/parsing/readRows';
import { createBufferSource } from '@/server/features/feeds/parsing/source';

const FORMAT = {
  fields: { name: { aliases: ['vessel'] }, eta: { isInstant: true } },
  requiredFields: [['name'], ['eta']],
};
const EXPECTED_VALUES = [
  { name: 'Ana', eta: 'Mon 8' },
  { name: 'Bo', eta: 'Tue 9' },
];

async function readAllRows(content, columns = {}) {
  const source = createBufferSource(Buffer.from(content));
  const allRows = [];
  for await (const { rows } of readRows(source, createRowLayout(FORMAT, columns)))
    allRows.push(...rows);
  return allRows;
}

async function readValues(content, columns = {}) {
  return (await readAllRows(content, columns)).map(({ values }) => values);
}

describe('tables', () => {
  test.each([
    ['semicolons', 'name;eta\nAna;Mon 8\nBo;Tue 9'],
    ['quoted tabs and CRLF', '"name"\t"eta"\r\n"Ana"\t"Mon 8"\r\n"Bo"\t"Tue 9"\r\n'],
    ['vertical bars and mixed line ends', 'name|eta\rAna|Mon 8\r\nBo|Tue 9\n'],
    ['a byte-order mark', '\ufeff"name",eta\nAna,Mon 8\nBo,Tue 9'],
    ['UTF-16', Buffer.from('\ufeffname\teta\r\nAna\tMon 8\r\nBo\tTue 9\r\n', 'utf16le')],
    ['title rows', 'sep=,\n[Draft] Vessel; ETA list\n\nname,eta\nAna,Mon 8\nBo,Tue 9'],
    ['a quoted title of two lines', '"Port\r\nof X"\r\n\r\nname,eta\r\nAna,Mon 8\r\nBo,Tue 9'],
    ['empty rows', 'name,eta\n\nAna,Mon 8\n  \nBo,Tue 9\n,\n'],
    ['spaces around quotes', 'name, eta\n "Ana" , "Mon 8"\nBo,"Tue 9" '],
    ['other header spellings', ' E.T.A. ,notes,VESSEL\nMon 8,x,Ana\nTue 9,y,Bo'],
    ['trailing separators', 'name,eta\nAna,Mon 8,\nBo,Tue 9,'],
    ['separate date and time columns', 'name,ETA Date,eta_time\nAna,Mon,8\nBo,Tue,9'],
  ])('a table with %s gives the same rows', async (_description, content) => {
    expect(await readValues(content)).toEqual(EXPECTED_VALUES);
  });

  test('a header alone has no rows', async () => {
    expect(await readValues('name,eta')).toEqual([]);
  });

  test('a mapping renames and joins columns', async () => {
    const columns = { NAME: 'buque', eta: 'Día+Hora' };
    expect(await readValues('Buque,Hora,Día\nAna,8,Mon\nBo,9,Tue', columns)).toEqual(
      EXPECTED_VALUES,
    );
  });

  test('line numbers count titles, empty lines and line breaks inside quotes', async () => {
    const rows = await readAllRows('Title,\r\n\r\nname,eta\r\n"A\r\nB",1\r\n\r\nC,2');
    expect(rows.map(({ location }) => location.line)).toEqual([4, 7]);
  });

  test('rows that cross chunk boundaries stay intact', async () => {
    const names = Array.from({ length: 12_000 }, (_, index) => `São, ${index}`);
    const rows = await readAllRows(
      ['name,eta', ...names.map((name) => `"${name}",1`)].join('\r\n'),
    );
    expect(rows.map(({ values }) => values.name)).toEqual(names);
    expect(rows.at(-1).location).toEqual({ line: 12_001 });
  });

  test('an unclosed quote is reported on its line, after the good rows', async () => {
    expect(await readAllRows('name,eta\nAna,1\n"Bo,2\nCy,3\n')).toMatchObject([
      { values: { name: 'Ana' } },
      { location: { line: 3 }, problem: expect.stringContaining('never closed') },
    ]);
  });

  test('an unquoted separator that could cut a used cell is reported', async () => {
    const [row] = await readAllRows('eta,name\n1,Acme, Inc');
    expect(row.problem).toContain('unquoted separator');
  });

  test.each([
    ['a missing column', 'boat,eta\nAna,1', {}, '--column name=HEADER'],
    ['a mapped header that is absent', 'name,eta\nAna,1', { name: 'Ship' }, '"Ship"'],
    ['an unknown field', 'name,eta\nAna,1', { title: 'name' }, 'The fields are name, eta'],
    ['two matching headers', 'NAME,Name,eta\nA,B,1', {}, '--column name="NAME"'],
    ['no content', '', {}, 'The file is empty'],
    ['binary content', 'PK\x03\x04\0\0\0sheet', {}, 'Save a spreadsheet as CSV'],
  ])(
    'a file with %s is refused with the cause',
    async (_description, content, columns, message) => {
      await expect(readAllRows(content, columns)).rejects.toThrow(message);
    },
  );
});

describe('JSON', () => {
  const features = EXPECTED_VALUES.map((properties) => ({ type: 'Feature', properties }));

  test.each([
    ['an array', JSON.stringify(EXPECTED_VALUES)],
    [
      'an indented array with a byte-order mark',
      `\ufeff${JSON.stringify(EXPECTED_VALUES, null, 2)}\n`,
    ],
    ['a wrapped array', JSON.stringify({ links: [{ next: 2 }], calls: EXPECTED_VALUES })],
    ['a named FeatureCollection', JSON.stringify({ name: 'layer', eta: 'none', features })],
    ['JSON Lines', EXPECTED_VALUES.map((item) => JSON.stringify(item)).join('\n')],
  ])('%s gives the same rows', async (_description, content) => {
    expect(await readValues(content)).toEqual(EXPECTED_VALUES);
  });

  test.each(['[]', '{"calls":[]}'])('%s has no rows', async (content) => {
    expect(await readValues(content)).toEqual([]);
  });

  test('an item that lacks a required field is reported by position', async () => {
    const rows = await readAllRows('[{"name":"Ana","eta":1},{"name":"Bo"}]');
    expect(rows[1]).toMatchObject({
      location: { item: 2 },
      problem: expect.stringContaining('missing eta'),
    });
  });

  test.each(['[{"name":"Ana","eta":1}', '[{"name":NaN}]', '// note\n[]'])(
    '%j is refused as invalid',
    async (content) => {
      await expect(readAllRows(content)).rejects.toThrow('The JSON is invalid');
    },
  );
});

test.each([
  ['nesting', '['.repeat(1_000_000), '32 levels'],
  ['a JSON item', `[{"name":"${'x'.repeat(2_000_000)}"}]`, '1 MB'],
  ['a table row', `name,eta\n"${'x'.repeat(2_000_000)}`, '1 MB'],
  ['a header', ','.repeat(2000), '1,000 columns'],
])('%s over the limit is refused', async (_description, content, limit) => {
  await expect(readAllRows(content)).rejects.toMatchObject({
    code: 'payload_too_large',
    message: expect.stringContaining(limit),
  });
});
