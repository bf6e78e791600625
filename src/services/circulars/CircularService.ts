import type {CalendarDate, CircularDeal} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import {replaceRows} from '../database/bulkStatements';

export interface CircularFeed {
  region: string;
  version: string;
  deals: CircularDeal[];
}

/** Keeps a region's deals on the device, so that search and list matching work offline. */
export class CircularService {
  constructor(private readonly services: AccountServices) {}

  async loadFeed(region: string): Promise<CircularFeed | null> {
    const rows = await this.services.database.query<{
      version: string;
      deal_json: string | null;
    }>(
      'SELECT version, deal_json FROM circular_versions LEFT JOIN circular_deals USING (region) WHERE region = ?',
      [region],
    );
    const deals = rows.flatMap(row =>
      row.deal_json ? JSON.parse(row.deal_json) : [],
    );
    return rows[0] ? {region, version: rows[0].version, deals} : null;
  }

  /** Returns `knownFeed` if it holds the deals of `date`, and otherwise downloads and saves them. */
  async refreshFeed(
    region: string,
    date: CalendarDate,
    knownFeed: CircularFeed | null,
  ): Promise<CircularFeed> {
    const {version} = await this.services.api.circulars.getCircularVersion({
      query: {region, date},
    });
    if (version === knownFeed?.version) {
      return knownFeed;
    }
    const deals = await this.downloadDeals(region, date);
    await this.services.database.runTransaction(async transaction => {
      await transaction.query('DELETE FROM circular_deals WHERE region = ?', [
        region,
      ]);
      await replaceRows(
        transaction,
        'circular_deals',
        deals.map(deal => ({
          region,
          id: deal.id,
          deal_json: JSON.stringify(deal),
        })),
      );
      await replaceRows(transaction, 'circular_versions', [{region, version}]);
    });
    return {region, version, deals};
  }

  private async downloadDeals(
    region: string,
    date: CalendarDate,
    cursor?: string,
  ): Promise<CircularDeal[]> {
    const {deals, nextCursor} = await this.services.api.circulars.listDeals({
      query: {region, date, cursor},
    });
    return nextCursor
      ? deals.concat(await this.downloadDeals(region, date, nextCursor))
      : deals;
  }
}
