import type {JobHandler} from '../../jobs/job';
import {SESSION_IDLE_TIMEOUT_MS} from '../auth';
import {deleteBatches} from './listRepository';

export const listJobHandlers: JobHandler[] = [
  {
    // A later replay is still harmless to fields and tombstones, which carry their own versions.
    name: 'delete-list-batches',
    schedule: '40 8 * * *',
    run: ({database, clock}) =>
      deleteBatches(
        database,
        new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS),
      ),
  },
];
