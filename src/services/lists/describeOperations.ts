import {
  getAllergenLabel,
  type ItemFields,
  type ListEdit,
  type ListOperation,
  type ShoppingList,
} from '@cartpenny/domain';
import type {NewOutboxEntry} from '../sync/OutboxRepository';

function getUpdateVerb({checked, position}: Partial<ItemFields>): string {
  if (checked !== undefined) {
    return checked ? 'Check off' : 'Uncheck';
  }
  return position === undefined ? 'Change' : 'Move';
}

function describeEdit(
  edit: ListEdit,
  listName: string | undefined,
  findText: (itemId: string) => string | undefined,
): string {
  switch (edit.kind) {
    case 'createList':
      return `Create the list ${edit.fields.name}`;
    case 'renameList':
      return `Rename ${listName} to ${edit.name}`;
    case 'deleteList':
      return `Delete the list ${listName}`;
    case 'setAllergen':
      return `${edit.isAvoided ? 'Avoid' : 'Stop avoiding'} ${getAllergenLabel(edit.allergenId).toLowerCase()} on ${listName}`;
    case 'orderAisles':
      return `Reorder the aisles of ${listName}`;
    case 'addItem':
      return `Add “${edit.fields.text}” to ${listName}`;
    case 'updateItem':
      return `${getUpdateVerb(edit.fields)} “${edit.fields.text ?? findText(edit.itemId)}” on ${listName}`;
    default:
      return `Remove “${findText(edit.itemId)}” from ${listName}`;
  }
}

/** Adds the Sync screen's wording to each operation. `list` is the state before them. */
export function describeOperations(
  operations: ListOperation[],
  list: ShoppingList | undefined,
): NewOutboxEntry<ListOperation>[] {
  let listName = list?.name;
  const addedTextsById = new Map<string, string>();
  const findText = (itemId: string): string | undefined =>
    addedTextsById.get(itemId) ??
    list?.items.find(({id}) => id === itemId)?.text;
  return operations.map(operation => {
    const {edit} = operation;
    if (edit.kind === 'createList') {
      listName = edit.fields.name;
    } else if (edit.kind === 'addItem') {
      addedTextsById.set(edit.itemId, edit.fields.text);
    }
    return {operation, description: describeEdit(edit, listName, findText)};
  });
}
