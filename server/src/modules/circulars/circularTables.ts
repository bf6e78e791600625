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
}
