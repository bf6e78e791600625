import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {createCsvDownload} from './csv';

async function writeCsv(columns, rows) {
  let content = '';
  await createCsvDownload('test.csv', columns, rows).writeContent(
    async chunk => {
      content += chunk;
    },
  );
  return content;
}

test('a file has a byte order mark, CRLF line ends, quoted text and plain numbers', async () => {
  const columns = {
    Brand: row => row.brand,
    Count: row => row.count,
    Cost: row => ({cents: row.costCents}),
  };
  const content = await writeCsv(columns, async writeRows => {
    await writeRows([{brand: 'Café "A", B', count: -2, costCents: -125_050}]);
    await writeRows([]);
    await writeRows([{brand: null, count: 0, costCents: null}]);
  });
  expect(content).toBe(
    '\ufeff"Brand","Count","Cost"\r\n"Café ""A"", B",-2,-1250.50\r\n,0,\r\n',
  );
});

test('any text reads back whole and starts no formula, and any amount is exact', async () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'=+-@\t\r\n ,;"\'a1é'),
  });
  const centsArbitrary = fc.integer({min: -1e14, max: 1e14});
  await fc.assert(
    fc.asyncProperty(textArbitrary, centsArbitrary, async (text, cents) => {
      const [row] = parse(
        await writeCsv({text: () => text, amount: () => ({cents})}, [{}]),
        {bom: true, columns: true},
      );
      expect([text, `'${text}`]).toContain(row.text);
      expect(row.text).not.toMatch(/^\s*[=+\-@]/);
      expect(Number(row.amount.replace('.', ''))).toBe(cents);
    }),
    {seed: 18, numRuns: 500},
  );
});
