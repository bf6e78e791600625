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

const namedListSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** True from the loss of the membership in a restore, of which the server has no departure, until its dismissal. */
  hasRestoreNotice: z.boolean().optional(),
});

export type DepartureNotice = Pick<
  StoredDeparture,
  'listId' | 'reason' | 'isDismissed'
> & {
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
    const notices = this.departures.entries.flatMap(departure => {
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
    return [...this.listRestoreNotices(lists), ...notices];
  }

  async recordLostList(
    transaction: Transaction,
    {id, name, ownerId}: ListHeader,
    hasRestoreNotice: boolean,
  ): Promise<void> {
    if (ownerId !== this.services.userId) {
      await this.lostLists.addEntries(transaction, [
        {id, name, hasRestoreNotice},
      ]);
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
    return this.services.database.runTransaction(async transaction => {
      await this.departures.updateEntries(transaction, entries =>
        entries.map(entry =>
          getNoticeId(entry) === noticeId
            ? {...entry, isDismissed: true}
            : entry,
        ),
      );
      await this.lostLists.updateEntries(transaction, entries =>
        entries.filter(({id}) => id !== noticeId),
      );
    });
  }

  private listRestoreNotices(lists: ShoppingList[]): DepartureNotice[] {
    return this.lostLists.entries
      .filter(
        ({id, hasRestoreNotice}) =>
          hasRestoreNotice && !lists.some(list => list.id === id),
      )
      .map(({id, name}) => ({
        id,
        listId: id,
        reason: 'removed',
        isDismissed: false,
        title: `You need a new invite to ${name} after a problem on our side`,
        message: 'Ask its owner for one to join again.',
      }));
  }
}
