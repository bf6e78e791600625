import type {
  CalendarDate,
  ReviewImage,
  SuspectedDuplicate,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import type {StoredReceipt} from '../receipts';

const MAX_DUPLICATE_COUNT = 10;

/** The images of the row `receipts`, in order. */
const imagesExpression = sql<ReviewImage[]>`(
  select coalesce(jsonb_agg(jsonb_build_object(
    'key', media.key, 'width', width, 'height', height,
    'rotationDegrees', coalesce(receipts.extraction->'imageRotationDegrees'->(ordinal::integer - 1), '0')
  ) order by ordinal), '[]')
  from unnest(receipts.image_keys) with ordinality as images(key, ordinal)
  join media using (key)
)`;

export function findReceiptWithImages(
  database: Database,
  receiptId: string,
): Promise<(StoredReceipt & {images: ReviewImage[]}) | undefined> {
  return database
    .selectFrom('receipts')
    .selectAll()
    .select(imagesExpression.as('images'))
    .where('id', '=', receiptId)
    .executeTakeFirst();
}

interface PurchaseReading {
  retailerId: string | null;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
}

/**
 * Lists receipts of any account that share an image with `receipt`, or its retailer, date and
 * total. Entered and OCR values both count on each side, so that retyping one hides nothing.
 * The shopper's own credited receipts come first, because the duplicate rule must see them.
 */
export async function listSuspectedDuplicates(
  database: Database,
  receipt: Pick<StoredReceipt, 'id' | 'userId' | 'imageKeys'>,
  readings: PurchaseReading[],
): Promise<SuspectedDuplicate[]> {
  const listValues = (field: keyof PurchaseReading): string[] =>
    readings.flatMap(reading => reading[field]?.toString() ?? []);
  const retailerIds = listValues('retailerId');
  const dates = listValues('purchaseDate');
  const totals = listValues('totalCents');
  const copies = await database
    .selectFrom('media')
    .innerJoin('media as copies', 'copies.contentHash', 'media.contentHash')
    .select('copies.key')
    .where(sql<boolean>`media.key = any(${receipt.imageKeys})`)
    .execute();

  const isSameShopper = sql<boolean>`(user_id = ${receipt.userId})`;
  const hasSameImage = sql<boolean>`(image_keys && ${copies.map(({key}) => key)})`;
  const hasSameValues = sql<boolean>`(
    (total_cents = any(${totals}::bigint[]) or extraction->>'totalCents' = any(${totals}))
    and (purchase_date = any(${dates}) or extraction->>'purchaseDate' = any(${dates}))
    and (retailer_id = any(${retailerIds})
      or extraction->>'retailerName' in (select name from retailers where id = any(${retailerIds}))))`;
  return database
    .selectFrom('receipts')
    .innerJoin('users', 'users.id', 'receipts.userId')
    .select([
      'receipts.id',
      'status',
      'retailerId',
      'purchaseDate',
      'totalCents',
      'submittedAt',
      'users.email as shopperEmail',
      imagesExpression.as('images'),
      isSameShopper.as('isSameShopper'),
      hasSameImage.as('hasSameImage'),
    ])
    .where('receipts.id', '<>', receipt.id)
    .where(sql<boolean>`(${hasSameImage} or ${hasSameValues})`)
    .where(sql<boolean>`not (${isSameShopper} and status = 'spending_only')`)
    .orderBy(
      sql`${isSameShopper} and status in ('approved', 'partially_approved')`,
      'desc',
    )
    .orderBy(sql`${isSameShopper} and status = 'rejected'`)
    .orderBy('submittedAt')
    .limit(MAX_DUPLICATE_COUNT)
    .execute();
}
