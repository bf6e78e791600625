import type {CalendarDate} from '@cartpenny/domain';
import type {Generated} from 'kysely';

export interface CircularTables {
  circularDeals: {
    id: Generated<string>;
    retailerId: string;
    title: string;
    priceText: string;
    weekStart: CalendarDate;
    weekEnd: CalendarDate;
    imageKey: string | null;
  };
  /** A trigger records each deal's latest change or deletion for each retailer that it has had, in commit order. */
  dealChanges: {
    retailerId: string;
    dealId: string;
    createdRevision: number;
    revision: number;
  };
}
