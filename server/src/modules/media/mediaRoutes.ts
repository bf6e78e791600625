import {createNotFoundError, DAY_MS, HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {findTicketIdByToken} from '../tickets/ticketRepository';
import {getReadableImagePath, storeImage} from './mediaService';

const USER_UPLOAD_LIMIT: RateLimit = {
  name: 'media-upload',
  maxCount: 200,
  windowMs: HOUR_MS,
};

const TICKET_UPLOAD_LIMIT: RateLimit = {
  name: 'media-upload-ticket',
  maxCount: 5,
  windowMs: DAY_MS,
};

export const mediaHandlers: RouteHandlers<'media'> = {
  async uploadImage(context, {user, ticketToken, file}) {
    const ticketId = await findTicketIdByToken(context.database, ticketToken);
    if (ticketId) {
      await context.rateLimiter.consumeQuota(TICKET_UPLOAD_LIMIT, ticketId);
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
