import {setImmediate} from 'node:timers/promises';
import {
  matchReceiptLinesInSteps,
  type OfferMatch,
  type ReceiptLine,
} from '@cartpenny/domain';
import {groupBy, keyBy} from 'es-toolkit';
import type {Database} from '../../database/schema';
import {
  listReceiptIdentifiers,
  type ReceiptIdentifierRow,
} from './identifierRepository';
import type {ShopperOffer} from './shopperOffers';

type LineOffer = Omit<ShopperOffer, 'activation'> & {
  activation?: {activatedAt: string} | null;
};

/** How long matching runs before other requests get a turn. */
const SLICE_MS = 5;

async function matchWithIdentifiers(
  lines: ReceiptLine[],
  offers: LineOffer[],
  identifiers: ReceiptIdentifierRow[],
): Promise<OfferMatch[]> {
  const identifiersByOfferId = groupBy(identifiers, ({offerId}) => offerId);
  const listValues = (
    offerId: string,
    kind: ReceiptIdentifierRow['kind'],
  ): string[] =>
    (identifiersByOfferId[offerId] ?? []).flatMap(identifier =>
      identifier.kind === kind ? identifier.value : [],
    );
  const steps = matchReceiptLinesInSteps(
    lines,
    offers.map(offer => ({
      ...offer,
      aliases: listValues(offer.id, 'alias'),
      itemNumbers: listValues(offer.id, 'item_number'),
    })),
  );
  let sliceEndMs = performance.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done) {
    if (performance.now() >= sliceEndMs) {
      await setImmediate();
      sliceEndMs = performance.now() + SLICE_MS;
    }
    step = steps.next();
  }
  return step.value;
}

/**
 * Matches `lines` to `offers`, with the aliases and item numbers of `retailerId` if it is known. One that was removed
 * after an offer's activation may have been wrong, so it matches only lines that no other offer has, and ambiguously.
 */
export async function matchOffersToLines(
  database: Database,
  lines: ReceiptLine[],
  offers: LineOffer[],
  retailerId: string | null,
): Promise<OfferMatch[]> {
  if (lines.length === 0 || offers.length === 0) {
    return [];
  }
  const offersById = keyBy(offers, ({id}) => id);
  const identifiers = (
    retailerId ? await listReceiptIdentifiers(database, retailerId, offers) : []
  ).filter(({offerId, removedAt}) => {
    const {activation} = offersById[offerId]!;
    return !removedAt || (activation && activation.activatedAt <= removedAt);
  });
  let matches = await matchWithIdentifiers(
    lines,
    offers,
    identifiers.filter(({removedAt}) => !removedAt),
  );
  for (const offerId of new Set(
    identifiers.flatMap(identifier =>
      identifier.removedAt ? identifier.offerId : [],
    ),
  )) {
    const offer = offersById[offerId]!;
    const quantity =
      matches.find(match => match.offerId === offerId)?.quantity ?? 0;
    if (quantity >= offer.minQuantity) {
      continue;
    }
    const otherMatches = matches.filter(match => match.offerId !== offerId);
    const freeIndexes = [...lines.keys()].filter(
      index =>
        !otherMatches.some(({lineIndexes}) => lineIndexes.includes(index)),
    );
    const [match] = await matchWithIdentifiers(
      freeIndexes.map(index => lines[index]!),
      [offer],
      identifiers,
    );
    if (match && match.quantity > quantity) {
      matches = otherMatches.concat({
        ...match,
        lineIndexes: match.lineIndexes.map(index => freeIndexes[index]!),
        ambiguities: [...match.ambiguities, 'removed_identifier'],
      });
    }
  }
  return matches;
}
