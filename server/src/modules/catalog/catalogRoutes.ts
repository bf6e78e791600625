import {createNotFoundError} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import {listOfferPage} from './catalogOfferRepository';
import {
  createOffer,
  endOffer,
  getOfferDetail,
  updateOffer,
} from './catalogOfferService';
import {
  listDealPage,
  listRetailerPage,
  listStorePage,
} from './catalogRepository';
import {
  deleteDeal,
  deleteRetailer,
  deleteStore,
  saveDeal,
  saveRetailer,
  saveStore,
} from './catalogService';
import {listPreviewPage} from './import/previewRepository';
import {findImport, listLatestImports} from './import/uploadRepository';
import {confirmImport, queueImport} from './import/uploadService';

export const catalogHandlers: RouteHandlers<'catalog'> = {
  listOffers: ({database, clock}, {query}) =>
    listOfferPage(database, query, clock.now()),
  getOffer: (context, {params}) => getOfferDetail(context, params.id),
  createOffer: (context, {user, body}) =>
    createOffer(context, {staffUserId: user.id}, body),
  updateOffer: (context, {user, params, body}) =>
    updateOffer(context, {staffUserId: user.id, ...params}, body),
  endOffer: (context, {user, params}) =>
    endOffer(context, {staffUserId: user.id, ...params}),

  listRetailers: ({database}, {query}) => listRetailerPage(database, query),
  createRetailer: (context, {user, body}) =>
    saveRetailer(context, {staffUserId: user.id}, body),
  updateRetailer: (context, {user, params, body}) =>
    saveRetailer(context, {staffUserId: user.id, ...params}, body),
  deleteRetailer: (context, {user, params}) =>
    deleteRetailer(context, {staffUserId: user.id, ...params}),

  listStores: ({database}, {query}) => listStorePage(database, query),
  createStore: (context, {user, body}) =>
    saveStore(context, {staffUserId: user.id}, body),
  updateStore: (context, {user, params, body}) =>
    saveStore(context, {staffUserId: user.id, ...params}, body),
  deleteStore: (context, {user, params}) =>
    deleteStore(context, {staffUserId: user.id, ...params}),

  listDeals: ({database}, {query}) => listDealPage(database, query),
  createDeal: (context, {user, body}) =>
    saveDeal(context, {staffUserId: user.id}, body),
  updateDeal: (context, {user, params, body}) =>
    saveDeal(context, {staffUserId: user.id, ...params}, body),
  deleteDeal: (context, {user, params}) =>
    deleteDeal(context, {staffUserId: user.id, ...params}),

  startImport: (context, {user, query: {mode, ...options}, file}) =>
    queueImport(
      context,
      {...options, staffUserId: user.id, isDryRun: mode === 'dry_run'},
      file,
    ),
  async getImport({database}, {params: {id}}) {
    const catalogImport = await findImport(database, id);
    if (!catalogImport) {
      throw createNotFoundError('import', id);
    }
    return catalogImport;
  },
  listImportRows: ({database}, {params, query}) =>
    listPreviewPage(database, params.id, query),
  confirmImport: (context, {user, params, body}) =>
    confirmImport(context, {staffUserId: user.id, ...params}, body),
  listImports: async ({database}) => ({
    imports: await listLatestImports(database),
  }),
};
