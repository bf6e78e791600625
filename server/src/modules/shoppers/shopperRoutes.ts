import type {RouteHandlers} from '../../http/routeHandler';
import {addShopperNote} from './noteService';
import {getShopperRecord} from './recordService';
import {searchShoppers} from './searchService';

export const shopperHandlers: RouteHandlers<'shoppers'> = {
  searchShoppers: (context, {query}) => searchShoppers(context, query.search),

  getRecord: (context, {user, params, query}) =>
    getShopperRecord(context, user.id, params.shopperId, query),

  async addNote(context, {user, params, body}) {
    await addShopperNote(context, {
      ...body,
      userId: params.shopperId,
      authorId: user.id,
    });
    return {};
  },
};
