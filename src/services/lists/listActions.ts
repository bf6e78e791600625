import {
  createListLimitError,
  fitLine,
  MAX_LIST_COUNT,
  MAX_LIST_NAME_LENGTH,
  planListCreation,
  type AllergenId,
  type ListEdit,
  type ListFields,
} from '@cartpenny/domain';
import {generateId} from '../../utils/generateId';
import type {ListReplica} from './ListReplica';
import type {ListSyncService} from './ListSyncService';

const COPY_SUFFIX = ' copy';

/** Each action works offline, shows its result synchronously and resolves once the result is stored. */
export interface ListActions {
  /** Resolves with the new list's id. */
  createList(fields: ListFields): Promise<string>;
  /** Creates a private copy with every item unchecked, and resolves with its id. */
  duplicateList(listId: string): Promise<string>;
  renameList(listId: string, name: string): Promise<void>;
  deleteList(listId: string): Promise<void>;
  setAllergen(
    listId: string,
    allergenId: AllergenId,
    isAvoided: boolean,
  ): Promise<void>;
  /** A null `retailerId` sets the order of every store that has none of its own. */
  orderAisles(
    listId: string,
    retailerId: string | null,
    aisleIds: string[],
  ): Promise<void>;
}

export function createListActions(
  replica: ListReplica,
  syncService: ListSyncService,
): ListActions {
  async function commitNewList(edits: ListEdit[]): Promise<string> {
    if (replica.viewsById.size >= MAX_LIST_COUNT) {
      throw createListLimitError('list_limit');
    }
    const listId = generateId();
    await syncService.commitEdits(listId, edits);
    return listId;
  }

  async function commitEdit(listId: string, edit: ListEdit): Promise<void> {
    await syncService.commitEdits(replica.getView(listId).id, [edit]);
  }

  return {
    createList: fields => commitNewList([{kind: 'createList', fields}]),

    async duplicateList(listId) {
      const list = replica.getView(listId);
      const maxLength = MAX_LIST_NAME_LENGTH - COPY_SUFFIX.length;
      return commitNewList(
        planListCreation({
          ...list,
          name: fitLine(list.name, maxLength) + COPY_SUFFIX,
          items: list.items.map((item, index) => ({
            ...item,
            id: generateId(),
            position: index + 1,
            checked: false,
            scanCount: 0,
          })),
        }),
      );
    },

    async renameList(listId, name) {
      if (name !== replica.getView(listId).name) {
        await commitEdit(listId, {kind: 'renameList', name});
      }
    },

    async deleteList(listId) {
      if (replica.viewsById.has(listId)) {
        await commitEdit(listId, {kind: 'deleteList'});
      }
    },

    setAllergen: (listId, allergenId, isAvoided) =>
      commitEdit(listId, {kind: 'setAllergen', allergenId, isAvoided}),

    orderAisles: (listId, retailerId, aisleIds) =>
      commitEdit(listId, {kind: 'orderAisles', retailerId, aisleIds}),
  };
}
