import type {ScanRecord} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';

export function createScanOperation(overrides: Partial<ScanRecord> = {}): {
  id: string;
  type: 'create';
  scan: ScanRecord;
} {
  const scannedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    type: 'create',
    scan: {
      id: randomUUID(),
      escapedValue: 'Note',
      format: 'qr',
      linkVerdict: null,
      isFavorite: false,
      favoriteChangedAt: scannedAt,
      scannedAt,
      ...overrides,
    },
  };
}
