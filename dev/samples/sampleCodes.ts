import type {Sample} from './sample';

export function listSampleCodes(_now: Date): Sample[] {
  return [];
}
