import {
  departureSchema,
  describeDeparture,
  MAX_LIST_COUNT,
  type Departure,
  type ListHeader,
  type ShoppingList,
} from '@cartpenny/domain';
import {z} from 'zod';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import type {Transaction} from '../database/Database';
import {CachedArray} from './CachedArray';

const storedDepartureSchema = departureSchema.extend({
  isDismissed: z.boolean(),
});
type StoredDeparture = z.infer<typeof storedDepartureSchema>;

const namedListSchema = z.object({id: z.string(), name: z.string()});

export type DepartureNotice = StoredDeparture & {
  id: string;
  title: string;
  message: string;
};

function getNoticeId({listId, departedAt}: Departure): string {
  return `${listId} ${departedAt}`;
}

/** Explains ended memberships. The server gives the reason, and the device keeps the name of a list that it lost. */
export class DepartureService {
  readonly changes = new Emitter();
  private readonly departures: CachedArray<StoredDeparture>;
  private readonly lostLists: CachedArray<z.infer<typeof namedListSchema>>;

  constructor(private readonly services: AccountServices) {
    this.departures = new CachedArray<StoredDeparture>(services, {
      cacheKey: 'list-departures',
      entrySchema: storedDepartureSchema,
      maxLength: MAX_LIST_COUNT,
      getKey: getNoticeId,
    });
    this.lostLists = new CachedArray(services, {
      cacheKey: 'lost-lists',
      entrySchema: namedListSchema,
      maxLength: MAX_LIST_COUNT,
      getKey: ({id}) => id,
    });
    this.departures.changes.subscribe(() => this.changes.emit());
    this.lostLists.changes.subscribe(() => this.changes.emit());
  }

  loadDepartures(): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      await this.departures.loadEntries(transaction);
      await this.lostLists.loadEntries(transaction);
    });
  }

  listNotices(lists: ShoppingList[]): DepartureNotice[] {
    return this.departures.entries.flatMap(departure => {
      const isSubject = ({id}: {id: string}): boolean =>
        id === departure.listId;
      const currentList = lists.find(isSubject);
      const list =
        departure.reason === 'left'
          ? currentList
          : !currentList && this.lostLists.entries.find(isSubject);
      return list
        ? {
            ...departure,
            ...describeDeparture(departure, list.name),
            id: getNoticeId(departure),
          }
        : [];
    });
  }

  async recordLostList(
    transaction: Transaction,
    {id, name, ownerId}: ListHeader,
  ): Promise<void> {
    if (ownerId !== this.services.userId) {
      await this.lostLists.addEntries(transaction, [{id, name}]);
    }
  }

  saveDepartures(
    transaction: Transaction,
    departures: Departure[],
  ): Promise<void> {
    return this.departures.updateEntries(transaction, entries =>
      departures.map(departure => ({
        ...departure,
        isDismissed: entries.some(
          entry =>
            entry.isDismissed && getNoticeId(entry) === getNoticeId(departure),
        ),
      })),
    );
  }

  dismissNotice(noticeId: string): Promise<void> {
    return this.services.database.runTransaction(transaction =>
      this.departures.updateEntries(transaction, entries =>
        entries.map(entry =>
          getNoticeId(entry) === noticeId
            ? {...entry, isDismissed: true}
            : entry,
        ),
      ),
    );
  }
}
