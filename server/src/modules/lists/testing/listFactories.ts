import type {
  ItemEdit,
  ItemFields,
  ListEdit,
  ListOperation,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {TestUser} from '../../../../../dev/testing';

const DEVICE_ID = randomUUID();

export function createTestOperation(
  listId: string,
  edit: ListEdit,
  overrides: Partial<ListOperation> = {},
): ListOperation {
  return {
    id: randomUUID(),
    listId,
    deviceId: DEVICE_ID,
    updatedAt: new Date().toISOString(),
    edit,
    ...overrides,
  };
}

export function createAddEdit(
  text: string,
  fields: Partial<ItemFields> = {},
): ItemEdit {
  return {
    kind: 'addItem',
    itemId: randomUUID(),
    fields: {
      text,
      barcode: null,
      quantity: 1,
      checked: false,
      position: 1,
      ...fields,
    },
  };
}

/** Returns each operation's error code, or null if it was applied. */
export async function sendOperations(
  user: TestUser,
  operations: ListOperation[],
): Promise<(string | null)[]> {
  const {results} = await user.api.lists.applyOperations({body: {operations}});
  return results.map(({error}) => error?.code ?? null);
}

export function sendEdits(
  user: TestUser,
  listId: string,
  edits: ListEdit[],
): Promise<(string | null)[]> {
  return sendOperations(
    user,
    edits.map(edit => createTestOperation(listId, edit)),
  );
}

export async function addTestMember(
  inviter: TestUser,
  listId: string,
  member: TestUser,
): Promise<void> {
  const {token} = await inviter.api.lists.createInvite({params: {listId}});
  await member.api.lists.joinList({body: {token}});
}

/** Creates a grocery list through the API and returns its id. */
export async function createTestList(
  owner: TestUser,
  {
    name = 'Groceries',
    itemTexts = [],
    members = [],
  }: {name?: string; itemTexts?: string[]; members?: TestUser[]} = {},
): Promise<string> {
  const listId = randomUUID();
  await sendEdits(owner, listId, [
    {kind: 'createList', fields: {name, type: 'grocery'}},
    ...itemTexts.map((text, index) =>
      createAddEdit(text, {position: index + 1}),
    ),
  ]);
  for (const member of members) {
    await addTestMember(owner, listId, member);
  }
  return listId;
}
