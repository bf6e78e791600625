import {routeTable, type ShoppingList} from '@cartpenny/domain';
import {keyBy} from 'es-toolkit/array/keyBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  DepartureService,
  type DepartureNotice,
} from '../services/lists/DepartureService';
import {
  createItemActions,
  type ItemActions,
} from '../services/lists/itemActions';
import {
  createListActions,
  type ListActions,
} from '../services/lists/listActions';
import {ListPoller} from '../services/lists/ListPoller';
import {ListReplica} from '../services/lists/ListReplica';
import {
  LIST_QUEUE_NAME,
  ListSyncService,
} from '../services/lists/ListSyncService';
import {
  PastItemService,
  type ClearedItem,
} from '../services/lists/PastItemService';
import {
  createSharingActions,
  type SharingActions,
} from '../services/lists/sharingActions';
import {createRead} from '../services/sync/ReadBatcher';
import type {StoreDependencies} from './storeDependencies';

export {LIST_QUEUE_NAME};
export const LIST_TASK_NAME = 'lists';

export interface ListState extends ListActions, ItemActions, SharingActions {
  /**
   * Oldest first. A list, its `items` and each item keep their identity until they change.
   * `members` is empty for a guest's list and for one that the server has not yet received.
   */
  lists: ShoppingList[];
  listsById: Record<string, ShoppingList>;
  /** False until a signed-in user's lists have been downloaded once since launch. */
  hasRefreshed: boolean;
  /** Latest first. */
  pastItemTexts: string[];
  /** The checked items that were cleared on this device, latest first. */
  clearedItems: ClearedItem[];
  /** Which lists the user lost and who left theirs, latest first. */
  departureNotices: DepartureNotice[];
  dismissNotice(noticeId: string): Promise<void>;
  /** The error code of the open list's latest poll, or null. */
  pollErrorCode: string | null;
  /** Receives other members' changes at once, until the returned function is called. */
  watchList(listId: string): () => void;
}
export type ListStore = StoreApi<ListState>;

export function createListStore({services}: StoreDependencies): ListStore {
  const departures = new DepartureService(services);
  const replica = new ListReplica(services.userId, (...removal) =>
    departures.recordLostList(...removal),
  );
  const syncService = new ListSyncService(services, replica);
  const poller = new ListPoller(services, replica, syncService);
  const pastItems = new PastItemService(services);

  const store = createStore<ListState>(() => ({
    lists: [],
    listsById: {},
    hasRefreshed: services.isGuest,
    pastItemTexts: [],
    clearedItems: [],
    departureNotices: [],
    dismissNotice: noticeId => departures.dismissNotice(noticeId),
    pollErrorCode: null,
    watchList: listId => poller.watchList(listId),
    ...createListActions(replica, syncService),
    ...createItemActions(replica, syncService, pastItems),
    ...createSharingActions(services, replica, syncService),
  }));

  replica.viewChanges.subscribe(() => {
    const lists = [...replica.viewsById.values()].sort((left, right) =>
      left.createdAt + left.id < right.createdAt + right.id ? -1 : 1,
    );
    store.setState({
      lists,
      listsById: keyBy(lists, ({id}) => id),
      departureNotices: departures.listNotices(lists),
    });
  });
  departures.changes.subscribe(() =>
    store.setState(({lists}) => ({
      departureNotices: departures.listNotices(lists),
    })),
  );
  poller.results.subscribe(pollErrorCode => store.setState({pollErrorCode}));
  pastItems.texts.changes.subscribe(pastItemTexts =>
    store.setState({pastItemTexts}),
  );
  pastItems.clearedItems.changes.subscribe(clearedItems =>
    store.setState({clearedItems}),
  );

  services.sync.registerTask({
    name: LIST_TASK_NAME,
    notificationKinds: ['lists'],
    listReads: () => [createRead(routeTable.lists.listLists)],
    async load() {
      await Promise.all([
        syncService.loadLists(),
        pastItems.loadItems(),
        departures.loadDepartures(),
      ]);
    },
    async run() {
      await syncService.refreshLists((transaction, entries) =>
        departures.saveDepartures(transaction, entries),
      );
      store.setState({hasRefreshed: true});
    },
  });
  return store;
}
