import type {Clock} from '@cartpenny/domain';
import type {JobHandler} from '../../jobs/job';
import {SESSION_IDLE_TIMEOUT_MS} from '../auth';
import {deleteDeparturesBefore} from './memberRepository';
import {deleteBatches} from './listRepository';

function getCutoff(clock: Clock): Date {
  return new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS);
}

export const listJobHandlers: JobHandler[] = [
  {
    // A later replay is still harmless to fields and tombstones, which carry their own versions.
    name: 'delete-list-batches',
    schedule: '40 8 * * *',
    run: ({database, clock}) => deleteBatches(database, getCutoff(clock)),
  },
  {
    name: 'delete-list-departures',
    schedule: '45 8 * * *',
    run: ({database, clock}) =>
      deleteDeparturesBefore(database, getCutoff(clock)),
  },
];
