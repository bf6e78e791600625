import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {getReadableImagePath, storeImage} from './mediaService';

const UPLOAD_LIMIT: RateLimit = {
  name: 'media-upload',
  maxCount: 200,
  windowMs: HOUR_MS,
};

export const mediaHandlers: RouteHandlers<'media'> = {
  async uploadImage(context, {user, file}) {
    await context.rateLimiter.consumeQuota(UPLOAD_LIMIT, user.id);
    return {key: await storeImage(context, user.id, file)};
  },

  async getImage(context, {user, params}) {
    return {
      filePath: await getReadableImagePath(context, user, params.key),
      isPublic: false,
    };
  },
};
