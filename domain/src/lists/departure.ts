import {z} from 'zod';
import {idSchema, instantSchema} from '../common';

/** The end of a membership: the user's own, or with `left`, that of a member of the user's list. */
export const departureSchema = z.object({
  listId: idSchema,
  reason: z.enum(['removed', 'deleted', 'left']),
  memberName: z.string(),
  departedAt: instantSchema,
});
export type Departure = z.infer<typeof departureSchema>;

export function describeDeparture(
  {reason, memberName}: Pick<Departure, 'reason' | 'memberName'>,
  listName: string,
): {title: string; message: string} {
  return {
    removed: {
      title: `You were removed from ${listName}`,
      message: 'Ask its owner for a new invite to join again.',
    },
    deleted: {
      title: `${listName} was deleted`,
      message: 'Its owner deleted this list for everyone.',
    },
    left: {
      title: `${memberName} left ${listName}`,
      message: 'Their items are still on the list.',
    },
  }[reason];
}
