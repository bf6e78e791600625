import {getExportFileName, HOUR_MS} from '@cartpenny/domain';
import {version} from '../../../package.json';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {deleteAccount, previewDeletion} from './deletionService';
import {getExportedImagePath, writeAccountExport} from './exportService';

const EXPORT_LIMIT: RateLimit = {
  name: 'account-export',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export const accountHandlers: RouteHandlers<'accounts'> = {
  async exportAccount(context, {user}) {
    await context.rateLimiter.consumeQuota(EXPORT_LIMIT, user.id);
    return {
      fileName: getExportFileName(context.clock.now(), 'UTC'),
      writeContent: writeChunk => writeAccountExport(context, user, writeChunk),
    };
  },

  getExportedImage: async (context, {params, query}) => ({
    filePath: await getExportedImagePath(context, params.key, query.signature),
    isPublic: false,
  }),

  previewDeletion: (context, {user}) => previewDeletion(context, user.id),

  async deleteAccount(context, {user}) {
    await deleteAccount(context, user.id);
    return {};
  },

  getServerVersion: async () => ({version}),
};
