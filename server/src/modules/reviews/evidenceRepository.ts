import type {ReviewImage} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import {selectMailboxUserIds} from '../offers';
import type {StoredReceipt} from '../receipts';

/** The images of the row `receipts`, in order. */
const imagesExpression = sql<ReviewImage[]>`(
  select coalesce(jsonb_agg(jsonb_build_object(
    'key', media.key, 'width', width, 'height', height,
    'rotationDegrees', coalesce(receipts.extraction->'imageRotationDegrees'->(ordinal::integer - 1), '0')
  ) order by ordinal), '[]')
  from unnest(receipts.image_keys) with ordinality as images(key, ordinal)
  join media using (key)
)`;

export function findReceiptsWithImages(
  database: Database,
  receiptIds: string[],
): Promise<(StoredReceipt & {images: ReviewImage[]; shopperEmail: string})[]> {
  return database
    .selectFrom('receipts')
    .innerJoin('users', 'users.id', 'receipts.userId')
    .selectAll('receipts')
    .select([imagesExpression.as('images'), 'users.email as shopperEmail'])
    .where(sql<boolean>`receipts.id = any(${receiptIds})`)
    .execute();
}

/** Lists an offer's id once for each other receipt of the shopper's mailbox whose approval of it is in its undo window. */
export async function listScheduledOfferIds(
  database: Database,
  {id, userId}: Pick<StoredReceipt, 'id' | 'userId'>,
): Promise<string[]> {
  const rows = await database
    .selectFrom('reviewDecisions as decisions')
    .innerJoin('receipts', 'receipts.id', 'decisions.receiptId')
    .select('content')
    .where('decisions.status', '=', 'scheduled')
    .where('userId', 'in', selectMailboxUserIds(userId))
    .where('receiptId', '<>', id)
    .execute();
  return rows.flatMap(({content}) =>
    content.approvedOffers.map(({offerId}) => offerId),
  );
}
