import type {
  ItemFields,
  ListEdit,
  ListOperation,
  ShoppingList,
} from '@cartpenny/domain';
import type {NewOutboxEntry} from '../sync/OutboxRepository';

function getUpdateVerb({checked, position}: Partial<ItemFields>): string {
  if (checked !== undefined) {
    return checked ? 'Check off' : 'Uncheck';
  }
  return position === undefined ? 'Change' : 'Move';
}

function describeEdit(edit: ListEdit, list: ShoppingList | undefined): string {
  const findText = (itemId: string): string | undefined =>
    list?.items.find(({id}) => id === itemId)?.text;
  switch (edit.kind) {
    case 'createList':
      return `Create the list ${edit.fields.name}`;
    case 'renameList':
      return `Rename ${list?.name} to ${edit.name}`;
    case 'deleteList':
      return `Delete the list ${list?.name}`;
    case 'addItem':
      return `Add “${edit.fields.text}” to ${list?.name}`;
    case 'updateItem':
      return `${getUpdateVerb(edit.fields)} “${edit.fields.text ?? findText(edit.itemId)}” on ${list?.name}`;
    default:
      return `Remove “${findText(edit.itemId)}” from ${list?.name}`;
  }
}

/** Adds the Sync screen's wording to each operation. `list` is the state before them. */
export function describeOperations(
  operations: ListOperation[],
  list: ShoppingList | undefined,
): NewOutboxEntry<ListOperation>[] {
  return operations.map(operation => ({
    operation,
    description: describeEdit(operation.edit, list),
  }));
}
