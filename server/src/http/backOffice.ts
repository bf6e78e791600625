import express, {Router} from 'express';
import path from 'node:path';

const BACK_OFFICE_DIRECTORY = path.join(
  path.dirname(require.resolve('@cartpenny/backoffice/package.json')),
  'dist',
);

/** Serves the back office's build. Every path that is not an asset belongs to its client-side router. */
export function createBackOfficeRouter(): Router {
  return Router()
    .use(
      '/assets',
      express.static(path.join(BACK_OFFICE_DIRECTORY, 'assets'), {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    )
    .get('/{*clientPath}', (_request, response) =>
      response.sendFile('index.html', {root: BACK_OFFICE_DIRECTORY}),
    );
}
