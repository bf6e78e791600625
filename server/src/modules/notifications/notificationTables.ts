import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    title: string;
    body: string;
    url: string;
    deliverAt: InstantColumn;
    senderId: string | null;
    itemIds: string[] | null;
    /** The feed position. Null until a feed read finds the notification due. */
    batchNumber: number | null;
  };
}
