import {
  createLineSearchText,
  getPaidCents,
  getReceiptCharges,
  getWeightPounds,
  identifyProduct,
} from '@cartpenny/domain';
import {omit} from 'es-toolkit';
import {
  getOrderKey,
  type FingerprintSource,
} from '../fingerprints/createFingerprint';
import type {ReceiptDigest} from './digestTable';

/** Enough of a hash to tell one shopper's images apart. */
const IMAGE_KEY_LENGTH = 16;

function listIdentityKeys(source: FingerprintSource): string[] {
  const {purchaseDate, purchaseTime, transactionNumber} =
    source.extraction ?? {};
  return [
    ...source.contentHashes.map(
      hash => `image ${hash.slice(0, IMAGE_KEY_LENGTH)}`,
    ),
    ...(purchaseTime && transactionNumber
      ? [
          `transaction ${purchaseDate ?? source.purchaseDate} ${purchaseTime} ${transactionNumber}`,
        ]
      : []),
  ];
}

export function createDigest(source: FingerprintSource): ReceiptDigest {
  const {extraction, lines} = source;
  return {
    reading: {
      ...getReceiptCharges(extraction),
      retailerId: source.extractedRetailerId,
      purchaseDate: extraction?.purchaseDate ?? null,
      purchaseTime: extraction?.purchaseTime ?? null,
      totalCents: extraction?.totalCents ?? null,
      isReconciled: extraction?.isReconciled ?? false,
      orderKey: getOrderKey(source),
      identityKeys: listIdentityKeys(source),
    },
    items: lines.map(line => ({
      ...omit(identifyProduct(line.description), ['searchWords']),
      description: line.description,
      itemCode: line.itemCode,
      quantity: line.quantity,
      amountCents: line.amountCents,
      paidCents: getPaidCents(line),
      weightPounds: getWeightPounds(line),
    })),
    searchTexts: lines.map(createLineSearchText),
  };
}
