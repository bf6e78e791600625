import {
  checkAllergens,
  listAllergenAlerts,
  selectAllergenIds,
  summarizeAllergens,
  type ProductFacts,
} from '@cartpenny/domain';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {mapRecord} from '../../server/src/integrations/openFoodFacts/productMapping';

const UNTAGGED_PEANUT_BARCODE = '0737628064502';

function readFacts(filePath: string): ProductFacts | null {
  return mapRecord(JSON.parse(readFileSync(filePath, 'utf8')).product ?? {});
}

export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const directory = path.join(dataDirectory, 'open-food-facts');
  const peanutFacts = readFacts(
    path.join(directory, `${UNTAGGED_PEANUT_BARCODE}.json`),
  );
  const [alert] = listAllergenAlerts(peanutFacts, ['peanuts']);
  console.log(
    `${UNTAGGED_PEANUT_BARCODE} (${peanutFacts?.allergens.length} allergen tags): peanut warning "${alert?.status}", from the words ${alert?.words.join(', ')}`,
  );

  const products = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .flatMap(fileName => readFacts(path.join(directory, fileName)) ?? []);
  const labels = products.filter(({ingredients}) => ingredients);
  const unreadLabels = labels.filter(
    facts => !summarizeAllergens(facts).hasData,
  );
  console.log(
    `Ingredient lists understood: ${labels.length - unreadLabels.length} of ${labels.length}`,
  );
  unreadLabels.forEach(({name}) => console.log(`  not understood: ${name}`));

  const results = products.flatMap(facts =>
    checkAllergens(facts, selectAllergenIds(facts.allergens)),
  );
  const warningCount = results.filter(
    ({status}) => status === 'contains',
  ).length;
  console.log(
    `Tagged allergens that warn: ${warningCount} of ${results.length}`,
  );
  return alert?.status === 'contains' && warningCount === results.length;
}
