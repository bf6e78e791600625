import {
  calculateDistanceKm,
  convertToRadians,
  EARTH_RADIUS_KM,
  storeLocationSchema,
  type Coordinates,
  type StoreLocation,
} from '@cartpenny/domain';
import {sql, type Expression} from 'kysely';
import type {Database} from '../../database/schema';

const STORE_COLUMNS = storeLocationSchema
  .omit({distanceKm: true})
  .keyof().options;
const KM_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;
const ROUNDING_MARGIN_KM = 0.001;

/** Returns an indexed condition that holds for every store within `radiusKm` of the origin. */
function createRadiusCondition(
  {lat, lng}: Coordinates,
  radiusKm: number,
): Expression<boolean> {
  const radiusDegrees = (radiusKm + ROUNDING_MARGIN_KM) / KM_PER_DEGREE;
  if (lat - radiusDegrees <= -90) {
    // A circle around the south pole projects to an unbounded area.
    return sql.lit(true);
  }
  // The origin's meridian contains a diameter of the projected circle. A latitude over 90 continues past the pole.
  const diameter = sql`lseg(project_location(${lat - radiusDegrees}, ${lng}), project_location(${lat + radiusDegrees}, ${lng}))`;
  return sql`project_location(lat, lng) <@ circle(point(${diameter}), length(${diameter}) / 2)`;
}

/**
 * Lists the `limit` stores nearest to `origin` by great-circle distance. The
 * projection distorts distances, so its nearest neighbours only give a radius
 * that holds at least `limit` stores; the second query ranks all within it.
 * A store is left out while its retailer does not operate in its region.
 */
export async function listNearestStores(
  database: Database,
  region: string,
  origin: Coordinates,
  limit: number,
  retailerIds?: string[],
): Promise<StoreLocation[]> {
  const regionStores = database
    .selectFrom('stores')
    .where('region', '=', region)
    // The negation keeps the planner on the location index.
    .where(
      sql<boolean>`retailer_id not in (select id from retailers where ${region} <> all(regions))`,
    )
    .$if(retailerIds !== undefined, query =>
      query.where(sql<boolean>`retailer_id = any(${retailerIds})`),
    )
    .limit(limit);
  const candidates = await regionStores
    .select(['lat', 'lng'])
    .orderBy(
      sql`project_location(lat, lng) <-> project_location(${origin.lat}, ${origin.lng})`,
    )
    .execute();
  const radiusKm = Math.max(
    0,
    ...candidates.map(candidate => calculateDistanceKm(origin, candidate)),
  );
  return regionStores
    .select(STORE_COLUMNS)
    .select(
      sql<number>`${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1,
        (1 - cosd(lat - ${origin.lat}) + cosd(${origin.lat}) * cosd(lat) * (1 - cosd(lng - ${origin.lng}))) / 2
      )))`.as('distanceKm'),
    )
    .where(createRadiusCondition(origin, radiusKm))
    .orderBy('distanceKm')
    .orderBy('id')
    .execute();
}
