import {ApiError} from '@cartpenny/domain';
import type {Express} from 'express';
import {version} from '../../package.json';
import type {ServerContext} from '../context';

/** `/health` shows that the process runs, and `/ready` that it can reach PostgreSQL. */
export function mountHealthRoutes(app: Express, {pool}: ServerContext): void {
  app.get('/health', (_request, response) =>
    response.json({status: 'ok', version}),
  );
  app.get('/ready', async (_request, response) => {
    await pool.query('select 1').catch(() => {
      throw new ApiError(
        503,
        'database_unavailable',
        'the database is unreachable',
      );
    });
    response.json({status: 'ready'});
  });
}
