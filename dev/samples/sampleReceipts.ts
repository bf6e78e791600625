import type {Sample} from './sample';

export function listSampleReceipts(_now: Date): Sample[] {
  return [];
}
