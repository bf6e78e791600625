import {createNotFoundError, HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {findTicketIdByToken} from '../tickets/ticketRepository';
import {getReadableImagePath, storeImage} from './mediaService';

const USER_UPLOAD_LIMIT: RateLimit = {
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
  async uploadImage(context, {user, ticketToken, ipAddress, file}) {
    const ticketId = await findTicketIdByToken(context.database, ticketToken);
    if (ticketId) {
      for (const subject of [ticketId, ipAddress]) {
        await context.rateLimiter.consumeQuota(GUEST_UPLOAD_LIMIT, subject);
      }
      return {key: await storeImage(context, null, file, ticketId)};
    }
    if (!user) {
      throw createNotFoundError('ticket', 'of the given token');
    }
    await context.rateLimiter.consumeQuota(USER_UPLOAD_LIMIT, user.id);
    return {key: await storeImage(context, user.id, file)};
  },

  async getImage(context, {user, ticketToken, params}) {
    const ticketId = await findTicketIdByToken(context.database, ticketToken);
    return {
      filePath: await getReadableImagePath(
        context,
        {user, ticketId},
        params.key,
      ),
      isPublic: false,
    };
  },
};
