import {ApiError} from '@cartpenny/domain';
import express, {type Express} from 'express';
import helmet from 'helmet';
import type {ServerContext} from '../context';
import {createDeletionPages} from '../modules/accounts';
import {createInvitePages} from '../modules/lists';
import {mountAppAssociation} from './appAssociation';
import {createBackOfficeRouter} from './backOffice';
import {compressResponses} from './compressResponses';
import {createErrorHandler} from './errorHandler';
import {mountHealthRoutes} from './health';
import {mountRoutes} from './mountRoutes';
import {createOpenApiDocument} from './openApi';
import {createRequestLogger} from './requestLogger';

export function createHttpApp(context: ServerContext): Express {
  const app = express()
    .disable('etag')
    .set('trust proxy', context.config.TRUSTED_PROXIES);
  let openApiDocument: object | undefined;

  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // The back office displays authenticated images through object URLs.
          imgSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: context.config.PUBLIC_URL.startsWith(
            'https:',
          )
            ? []
            : null,
        },
      },
    }),
  );
  mountHealthRoutes(app, context);
  mountAppAssociation(app, context.config);
  app.get('/openapi.json', compressResponses, (_request, response) =>
    response.json((openApiDocument ??= createOpenApiDocument())),
  );
  mountRoutes(app, context);
  app.use(createInvitePages(context), createDeletionPages(context));
  app.use('/backoffice', compressResponses, createBackOfficeRouter());
  app.use(request => {
    throw new ApiError(
      404,
      'route_not_found',
      `no route matches ${request.method} ${request.path}`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
