import {sortBy} from 'es-toolkit';
import {setMaxListeners} from 'node:events';
import {createTestApi} from '../../../dev/testing';
import {startAppRuntime} from '../../../src/stores/appRuntime';
import signedInDevice from './fixtures/1.2.0/signedInDevice.json';
import {
  restoreDatabase,
  restoreDevice,
  startUpgradedServer,
} from './testing/restoreRelease';

let server, device, runtime;

beforeAll(async () => {
  setMaxListeners(100);
  server = await startUpgradedServer(await restoreDatabase());
  device = await restoreDevice(server, signedInDevice);
});
afterAll(() => {
  runtime.stop();
  device.terminate();
  return server.stop();
});

async function readSavedRecords(statement) {
  const rows = await device.sql.executeStatement(statement, []);
  expect(rows).not.toEqual([]);
  return sortBy(
    rows.flatMap(row => JSON.parse(row.json)),
    ['id'],
  );
}

test('the offers and deals that 1.2.0 saved show offline, until a download replaces them', async () => {
  const savedOffers = await readSavedRecords(
    'SELECT offers_json AS json FROM offer_pages',
  );
  const savedDeals = await readSavedRecords(
    `SELECT replace(deal_json, '{"id"', '{"region":"' || region || '","id"') AS json FROM circular_deals`,
  );
  runtime = await startAppRuntime(device);
  const {services, stores} = runtime.getState();
  const {region} = stores.session.getState();
  const listOffers = () => sortBy(stores.offers.getState().offers, ['id']);
  await services.sync.runAllTasks();
  const deals = Object.values(
    stores.circulars.getState().dealsByRetailerId,
  ).flat();
  expect([listOffers().length, deals.length]).not.toContain(0);
  expect(listOffers()).toMatchObject(
    savedOffers.filter(({regions}) => regions.includes(region)),
  );
  expect(sortBy(deals, ['id']).map(deal => ({...deal, region}))).toEqual(
    savedDeals.filter(deal => deal.region === region),
  );

  const {id} = listOffers().find(
    offer => !stores.offers.getState().activationsByOfferId[offer.id],
  );
  await server.database
    .updateTable('offers')
    .set({isEndedEarly: true})
    .where('id', '=', id)
    .execute();
  device.network.setConnected(true);
  await services.sync.runAllTasks();
  const {offers} = await createTestApi(server).offers.listOffers({
    query: {region},
  });
  expect(listOffers().map(offer => offer.id)).toEqual(
    offers.map(offer => offer.id),
  );
});
