import {normalizeGtin, type ProductFacts} from '@cartpenny/domain';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {parseExportLine} from '../../server/src/integrations/openFoodFacts/exportReader';
import {OpenFoodFactsClient} from '../../server/src/integrations/openFoodFacts/openFoodFactsClient';
import type {ProviderRecord} from '../../server/src/integrations/openFoodFacts/productMapping';

const NAMES_BY_TAG: Record<string, string> = {
  'en:soybeans': 'soy',
  'en:sesame-seeds': 'sesame',
  'en:sulphur-dioxide-and-sulphites': 'sulphites',
};

function removeMarkup(text: string | null | undefined): string {
  return (text ?? '').replace(/&\w+;|[\s_"&<>]/g, '');
}

function listExpectedNames(tags: string[] = []): string[] {
  return tags
    .filter(tag => tag !== 'en:none')
    .map(tag => NAMES_BY_TAG[tag] ?? tag.slice(3).toLowerCase());
}

/** Compares `facts` with the recorded fields, without using the mapping's own code. */
function listWrongFields(
  record: ProviderRecord,
  facts: ProductFacts | undefined,
): string[] {
  const brands = (record.brands ?? '').split(',').map(removeMarkup);
  const resultsByField = {
    presence:
      Boolean(facts) ===
      Boolean(record.product_name || record.brands || record.ingredients_text),
    name:
      removeMarkup(facts?.name) ===
      removeMarkup(record.product_name_en || record.product_name),
    brand: brands.includes(removeMarkup(facts?.brand)),
    packageSize:
      removeMarkup(facts?.packageSize) ===
      removeMarkup(facts && record.quantity),
    imageUrl:
      (facts?.imageUrl ?? '') ===
      (record.image_front_url || record.image_url || ''),
    ingredients:
      removeMarkup(facts?.ingredients) ===
      removeMarkup(record.ingredients_text_en || record.ingredients_text),
    allergens: isDeepStrictEqual(
      facts?.allergens ?? [],
      listExpectedNames(record.allergens_tags),
    ),
    traces: isDeepStrictEqual(
      facts?.traces ?? [],
      listExpectedNames(record.traces_tags),
    ),
    nutriScore:
      (facts?.nutriScore ?? undefined) ===
      record.nutriscore_grade?.match(/^[a-e]$/)?.[0],
  };
  return Object.entries(resultsByField).flatMap(([field, isCorrect]) =>
    isCorrect ? [] : field,
  );
}

function printResults(
  title: string,
  results: [code: string, wrongFields: string[]][],
): boolean {
  const failures = results.filter(([, wrongFields]) => wrongFields.length > 0);
  failures.forEach(([code, wrongFields]) =>
    console.log(`${code}: wrong ${wrongFields.join(', ')}`),
  );
  console.log(
    `${title}: ${results.length - failures.length} of ${results.length} mapped correctly`,
  );
  return results.length > 0 && failures.length === 0;
}

/** Replays each recorded reply to the real client, under the code that the client requests. */
async function evaluateReplies(directory: string): Promise<boolean> {
  const bodiesByCode = new Map<string, {product?: ProviderRecord}>(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
  const server = await startHttpServer((request, response) => {
    const body = bodiesByCode.get(/product\/(\d+)/.exec(request.url!)![1]!);
    response.writeHead(body?.product ? 200 : 404).end(JSON.stringify(body));
  });
  const client = new OpenFoodFactsClient({
    OPEN_FOOD_FACTS_URL: server.url,
    MAIL_FROM: 'eval@example.com',
  });
  const results: [string, string[]][] = [];
  for (const [code, {product = {}}] of bodiesByCode) {
    const reply = await client.fetchProduct(code.padStart(14, '0'));
    results.push([
      code,
      'reason' in reply
        ? ['status']
        : listWrongFields(product, 'facts' in reply ? reply.facts : undefined),
    ]);
  }
  await server.stop();
  return printResults('API replies', results);
}

function evaluateExport(directory: string): boolean {
  const lines = readFileSync(
    path.join(directory, 'export-sample.jsonl'),
    'utf8',
  )
    .trim()
    .split('\n');
  return printResults(
    'Export lines',
    lines.map(line => {
      const record = JSON.parse(line);
      const entry = parseExportLine(line);
      return [
        record.code,
        'gtin' in entry && entry.gtin === normalizeGtin(record.code)
          ? listWrongFields(record, entry.facts)
          : ['code'],
      ];
    }),
  );
}

export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const directory = path.join(dataDirectory, 'open-food-facts');
  return [await evaluateReplies(directory), evaluateExport(directory)].every(
    Boolean,
  );
}
