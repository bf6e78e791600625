import type {PreferenceEdit} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';

export function createPreferenceEdit(
  overrides: Partial<PreferenceEdit> = {},
): PreferenceEdit {
  return {
    id: randomUUID(),
    name: 'favoriteRetailers',
    key: randomUUID(),
    value: true,
    editedAt: new Date().toISOString(),
    ...overrides,
  };
}
