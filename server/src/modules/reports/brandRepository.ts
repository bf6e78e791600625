import {
  getGroupInterval,
  getPeriodId,
  listPeriodStartDates,
  type BrandReportQuery,
  type BrandReportRow,
  type ReportGroup,
  type ReportRange,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {selectIsInRange, selectPeriodIndex} from './reportRange';

/** Credits of accounts that were deleted before 2.0.0 have no retailer. */
const UNKNOWN_RETAILER_NAME = '(Not recorded)';

export interface FigureQuery extends Pick<
  BrandReportQuery,
  'brand' | 'offerId' | 'retailerId'
> {
  /** A statement's line is one offer, retailer and amount. */
  groupBy: ReportGroup | 'statementLine';
}

export function hasActivations({groupBy, retailerId}: FigureQuery): boolean {
  return groupBy !== 'retailer' && retailerId === undefined;
}

function createOfferCondition({
  brand,
  offerId,
}: FigureQuery): RawBuilder<boolean> {
  const isOffer = offerId ? sql`offer_id = ${offerId}` : sql`true`;
  return brand === undefined
    ? sql`${isOffer}`
    : sql`${isOffer} and (offer_id, offer_version) in (
        select offer_id, version from offer_versions where lower(coalesce(brand, '')) = lower(${brand}))`;
}

/**
 * Every value comes from a row that no edit or account deletion changes: the title and brand are those of the version
 * that the shopper activated. An activation counts when the server received it, since its own time can be backdated.
 */
export async function sumOfferFigures(
  database: Database,
  range: ReportRange,
  query: FigureQuery,
): Promise<BrandReportRow[]> {
  const interval = getGroupInterval(query.groupBy);
  const startDates = interval ? listPeriodStartDates(range, interval) : [];
  const selectIfGrouped = (
    groups: FigureQuery['groupBy'][],
    value: RawBuilder<unknown>,
  ): RawBuilder<unknown> =>
    sql`case when ${sql.lit([...groups, 'statementLine'].includes(query.groupBy))} then ${value} end`;
  const selectEvents = (
    kind: string,
    table: string,
    timeColumn: string,
    values: RawBuilder<unknown>,
    condition: RawBuilder<unknown>,
  ): RawBuilder<unknown> => sql`
    select ${sql.lit(kind)} as kind, offer_id, offer_version,
      ${interval ? selectPeriodIndex(timeColumn, startDates, range.timeZone) : sql`0`} as period_index,
      ${values}, count(*)::integer as event_count
    from ${sql.table(table)}
    where ${selectIsInRange(timeColumn, range)} and ${createOfferCondition(query)} and ${condition}
    group by 2, 3, 4, 5, 6`;
  const selectCredits = (
    kind: string,
    timeColumn: string,
  ): RawBuilder<unknown> =>
    selectEvents(
      kind,
      'rewardEntries',
      timeColumn,
      sql`${selectIfGrouped(['retailer'], sql`coalesce(retailer_name, ${UNKNOWN_RETAILER_NAME})`)} as retailer_name,
        amount_cents::bigint as credit_cents`,
      query.retailerId
        ? sql`retailer_id = ${query.retailerId}`
        : sql`offer_id is not null`,
    );
  const selectActivations = (table: string): RawBuilder<unknown> =>
    selectEvents(
      'activation',
      table,
      'receivedAt',
      sql`null::text, null::bigint`,
      sql.lit(hasActivations(query)),
    );
  const sumEvents = (
    kind: string,
    factor: RawBuilder<unknown> = sql`1`,
  ): RawBuilder<number> =>
    sql`coalesce(sum(event_count * ${factor}) filter (where kind = ${sql.lit(kind)}), 0)::bigint`;

  const {rows} = await sql<Omit<BrandReportRow, 'id'>>`
    select *, credited_cents + reversed_cents as cost_cents from (
      select ${selectIfGrouped(['brand', 'offer'], sql`lower(coalesce(brand, ''))`)} as brand_key,
        ${selectIfGrouped(['offer'], sql`events.offer_id`)} as offer_id,
        ${selectIfGrouped(['offer'], sql`title`)} as offer_title,
        retailer_name,
        ${selectIfGrouped([], sql`credit_cents`)} as amount_cents,
        (${startDates.map(date => getPeriodId(date, interval!))}::text[])[period_index + 1] as period_id,
        min(${selectIfGrouped(['brand', 'offer'], sql`coalesce(brand, '')`)}) as brand,
        ${hasActivations(query) ? sumEvents('activation') : sql`null`} as activation_count,
        ${sumEvents('credit')} as redemption_count,
        ${sumEvents('credit', sql`credit_cents`)} as credited_cents,
        ${sumEvents('reversal')} as reversal_count,
        -${sumEvents('reversal', sql`credit_cents`)} as reversed_cents
      from (
        ${selectCredits('credit', 'createdAt')}
        union all ${selectCredits('reversal', 'reversedAt')}
        union all ${selectActivations('activations')}
        union all ${selectActivations('deletedActivations')}
      ) as events
      join offer_versions on (offer_versions.offer_id, version) = (events.offer_id, offer_version)
      group by 1, 2, 3, 4, 5, 6
    ) as figures
    order by period_id, ${selectIfGrouped([], sql`(offer_title, offer_id, coalesce(retailer_name, ''))`)},
      cost_cents desc, brand, offer_title, offer_id, retailer_name, amount_cents`.execute(
    database,
  );
  return rows.map((row, id) => ({...row, id}));
}

/** Includes the empty string if an offer had no brand. */
export async function listBrands(database: Database): Promise<string[]> {
  const {rows} = await sql<{brand: string}>`
    select min(coalesce(brand, '')) as brand from offer_versions
    group by lower(coalesce(brand, '')) order by lower(coalesce(brand, ''))`.execute(
    database,
  );
  return rows.map(({brand}) => brand);
}
