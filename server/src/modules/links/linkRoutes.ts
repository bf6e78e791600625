import type {RouteHandlers} from '../../http/routeHandler';

export const linkHandlers: RouteHandlers<'links'> = {
  checkLink: async (context, {body}) => ({
    verdict: context.getBlocklist().checkUrl(body.url),
  }),
};
