import {
  formatCount,
  INVITE_REFUSAL_TEXTS,
  MAX_AISLE_ORDER_COUNT,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  MAX_LIST_MEMBER_COUNT,
} from '@cartpenny/domain';

export const listErrorMessages = {
  list_limit: `You can have up to ${MAX_LIST_COUNT} lists. Delete or leave one to make room.`,
  item_limit: `A list holds up to ${formatCount(MAX_LIST_ITEM_COUNT, 'item')}. Clear checked items to make room.`,
  member_limit: `This list is full. A list can have up to ${MAX_LIST_MEMBER_COUNT} members.`,
  aisle_order_limit: `A list can keep an aisle order for up to ${MAX_AISLE_ORDER_COUNT} stores.`,
  list_not_found: "This list was deleted, or you're no longer a member.",
  list_not_synced:
    "This list hasn't reached your account yet. Check your connection and try again.",
  item_not_found: "This item isn't on the list anymore.",
  list_owner_only: "Only the list's owner can do that.",
  list_owner_cannot_leave: 'You own this list. Delete it instead of leaving.',
  ...Object.fromEntries(
    Object.entries(INVITE_REFUSAL_TEXTS).map(([status, {title, message}]) => [
      `invite_${status}`,
      `${title}. ${message}`,
    ]),
  ),
};
