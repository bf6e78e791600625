import {summarizeImport, type Coordinates} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {createTestApi, startTestServer} from '../../dev/testing';
import {importTestFile} from '../../server/src/modules/catalog/testing/importTestFile';

const ZIP_CODE = '90035';
const NEAREST_STORE_COUNT = 200;
const EARTH_DIAMETER_KM = 12_742;
const DISTANCE_TOLERANCE_KM = 0.001;

/** Model-written patterns for each chain's rows in the Los Angeles extract, independent of the importer's matching. */
const PATTERNS_BY_RETAILER = {
  Ralphs: /^ralph'?s (?!drive-in)/i,
  Aldi: /^aldi /i,
  Vons: /^vons /i,
  Pavilions: /^pavilions /i,
  Albertsons: /^albertson'?s /i,
  Target: /^target /i,
  Walmart: /^walmart /i,
  Costco: /^costco /i,
  "Trader Joe's": /^trader joe'?s /i,
  'Food 4 Less': /^food 4 less /i,
  'Smart & Final': /^smart (&|and) final /i,
  'Whole Foods': /^whole foods /i,
  Sprouts: /^sprouts /i,
  CVS: /^cvs\b/i,
};

type UsdaRow = Record<
  'Record_ID' | 'Store_Name' | 'Latitude' | 'Longitude',
  string
>;

function convertToUnitVector({lat, lng}: Coordinates): number[] {
  const latRadians = (lat * Math.PI) / 180;
  const lngRadians = (lng * Math.PI) / 180;
  return [
    Math.cos(latRadians) * Math.cos(lngRadians),
    Math.cos(latRadians) * Math.sin(lngRadians),
    Math.sin(latRadians),
  ];
}

/** Derives the distance from the chord, so that it shares no formula with the server. */
function calculateReferenceDistanceKm(
  origin: Coordinates,
  row: UsdaRow,
): number {
  const rowVector = convertToUnitVector({
    lat: Number(row.Latitude),
    lng: Number(row.Longitude),
  });
  const chordLength = Math.hypot(
    ...convertToUnitVector(origin).map(
      (value, axis) => value - rowVector[axis]!,
    ),
  );
  return EARTH_DIAMETER_KM * Math.asin(chordLength / 2);
}

export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const file = await readFile(
    path.join(dataDirectory, 'stores/usda-snap-los-angeles.csv'),
  );
  const expectedRows = parse<UsdaRow>(file, {columns: true, bom: true}).flatMap(
    row =>
      Object.entries(PATTERNS_BY_RETAILER)
        .filter(([, pattern]) => pattern.test(row.Store_Name.trim()))
        .map(([retailerName]) => ({
          ...row,
          retailerName,
          importKey: `usda:${row.Record_ID}`,
        })),
  );
  const server = await startTestServer();
  try {
    await importTestFile(
      server,
      'retailers',
      [
        'name,regions',
        ...Object.keys(PATTERNS_BY_RETAILER).map(name => `${name},US`),
      ].join('\n'),
    );
    console.log(
      summarizeImport(await importTestFile(server, 'stores', file), false).join(
        '\n',
      ),
    );
    const storedRows = await server.database
      .selectFrom('stores')
      .innerJoin('retailers', 'retailers.id', 'retailerId')
      .select(['stores.id', 'importKey', 'retailers.name'])
      .execute();
    const storedRowsByKey = new Map(
      storedRows.map(row => [row.importKey, row]),
    );
    const assignedCount = expectedRows.filter(
      row => storedRowsByKey.get(row.importKey)?.name === row.retailerName,
    ).length;
    console.log(
      `Assigned to the expected retailer: ${assignedCount} of ${expectedRows.length}, with ${storedRows.length - assignedCount} unexpected`,
    );

    const {origin, stores} = await createTestApi(
      server,
    ).storeLocator.listStores({
      query: {zip: ZIP_CODE, limit: NEAREST_STORE_COUNT},
    });
    const distancesById = new Map(
      expectedRows.map(row => [
        storedRowsByKey.get(row.importKey)?.id,
        calculateReferenceDistanceKm(origin, row),
      ]),
    );
    const sortedDistances = [...distancesById.values()].sort(
      (left, right) => left - right,
    );
    const rankedCount = stores.filter(
      ({id, distanceKm}, rank) =>
        distancesById.get(id) === sortedDistances[rank] &&
        Math.abs(distanceKm - sortedDistances[rank]!) <= DISTANCE_TOLERANCE_KM,
    ).length;
    console.log(
      `Nearest to ${ZIP_CODE} with the brute-force rank and distance: ${rankedCount} of ${NEAREST_STORE_COUNT}`,
    );
    return (
      assignedCount === expectedRows.length &&
      assignedCount === storedRows.length &&
      rankedCount === NEAREST_STORE_COUNT
    );
  } finally {
    await server.stop();
  }
}
