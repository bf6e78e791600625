import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {getReadableImagePath, saveImage} from './mediaService';

export const USER_UPLOAD_LIMIT: RateLimit = {
  name: 'media-upload',
  maxCount: 200,
  windowMs: HOUR_MS,
};

const GUEST_UPLOAD_LIMIT: RateLimit = {
  name: 'media-upload-guest',
  maxCount: 20,
  windowMs: HOUR_MS,
};

export const mediaHandlers: RouteHandlers<'media'> = {
  async uploadImage(context, {user, guestTicketId, ipAddress, file}) {
    if (user && !guestTicketId) {
      await context.rateLimiter.consumeQuota(USER_UPLOAD_LIMIT, user.id);
      return {key: await saveImage(context, user.id, file)};
    }
    for (const subject of [guestTicketId!, ipAddress]) {
      await context.rateLimiter.consumeQuota(GUEST_UPLOAD_LIMIT, subject);
    }
    return {key: await saveImage(context, null, file, guestTicketId)};
  },

  getImage: async (context, {params, ...caller}) => ({
    filePath: await getReadableImagePath(context, caller, params.key),
    isPublic: false,
  }),
};
