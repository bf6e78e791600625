import type {Coordinates} from '@cartpenny/domain';
import {sql} from 'kysely';
import {createTestRetailer, type TestServer} from '../../../../../dev/testing';

export async function insertTestStores(
  server: TestServer,
  locations: Coordinates[],
  region: string = 'US',
): Promise<void> {
  const retailer = await createTestRetailer(server, {regions: [region]});
  await sql`
    insert into stores (retailer_id, name, address, city, state, postal_code, region, lat, lng)
    select ${retailer.id}, ${retailer.name}, '12 Oak St', 'Springfield', 'IL', '62701', ${region}, lat, lng
    from unnest(${locations.map(({lat}) => lat)}::float8[], ${locations.map(({lng}) => lng)}::float8[]) as location (lat, lng)
  `.execute(server.database);
}
