import {z} from 'zod';
import type {RouteGroup} from '../api';
import {idSchema} from '../common';
import {OFFER_PHASES} from '../offers';
import {
  catalogImportSchema,
  DATE_ORDERS,
  IMPORT_KINDS,
  MAX_IMPORT_BYTE_SIZE,
} from './catalogImport';
import {catalogQuerySchema, createCatalogPageSchema} from './catalogPage';
import {catalogDealSchema, dealInputSchema} from './dealInput';
import {saveOptionFields} from './fields';
import {
  importChoicesSchema,
  previewRowSchema,
  ROW_OUTCOMES,
} from './importPreview';
import {
  catalogOfferDetailSchema,
  catalogOfferSchema,
  offerInputSchema,
  offerUpdateSchema,
} from './offerInput';
import {catalogRetailerSchema, retailerInputSchema} from './retailerInput';
import {catalogStoreSchema, storeInputSchema} from './storeInput';

const recordIdSchema = z.object({id: idSchema});
const previewIdSchema = z.string().max(64);

export const catalogRoutes = {
  listOffers: {
    summary: 'List offers with their activations, redemptions and cost',
    method: 'GET',
    path: '/staff/catalog/offers',
    access: 'admin',
    query: catalogQuerySchema.extend({phase: z.enum(OFFER_PHASES).optional()}),
    response: createCatalogPageSchema(catalogOfferSchema),
  },
  getOffer: {
    summary: 'Get an offer with its receipt aliases and item numbers',
    method: 'GET',
    path: '/staff/catalog/offers/:id',
    access: 'admin',
    params: recordIdSchema,
    response: catalogOfferDetailSchema,
  },
  createOffer: {
    summary: 'Create an offer',
    method: 'POST',
    path: '/staff/catalog/offers',
    access: 'admin',
    body: offerInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  updateOffer: {
    summary: 'Edit an offer',
    method: 'PUT',
    path: '/staff/catalog/offers/:id',
    access: 'admin',
    params: recordIdSchema,
    body: offerUpdateSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  endOffer: {
    summary: 'End an offer now',
    method: 'POST',
    path: '/staff/catalog/offers/:id/end',
    access: 'admin',
    params: recordIdSchema,
    response: recordIdSchema,
  },
  listRetailers: {
    summary: 'List retailers',
    method: 'GET',
    path: '/staff/catalog/retailers',
    access: 'admin',
    query: catalogQuerySchema.omit({retailerId: true}),
    response: createCatalogPageSchema(catalogRetailerSchema),
  },
  createRetailer: {
    summary: 'Create a retailer',
    method: 'POST',
    path: '/staff/catalog/retailers',
    access: 'admin',
    body: retailerInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  updateRetailer: {
    summary: 'Edit a retailer',
    method: 'PUT',
    path: '/staff/catalog/retailers/:id',
    access: 'admin',
    params: recordIdSchema,
    body: retailerInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  deleteRetailer: {
    summary:
      'Delete a retailer that no offer or receipt names, with its stores and deals',
    method: 'DELETE',
    path: '/staff/catalog/retailers/:id',
    access: 'admin',
    params: recordIdSchema,
    response: recordIdSchema,
  },
  listStores: {
    summary: 'List stores',
    method: 'GET',
    path: '/staff/catalog/stores',
    access: 'admin',
    query: catalogQuerySchema,
    response: createCatalogPageSchema(catalogStoreSchema),
  },
  createStore: {
    summary: 'Create a store',
    method: 'POST',
    path: '/staff/catalog/stores',
    access: 'admin',
    body: storeInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  updateStore: {
    summary: 'Edit a store',
    method: 'PUT',
    path: '/staff/catalog/stores/:id',
    access: 'admin',
    params: recordIdSchema,
    body: storeInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  deleteStore: {
    summary: 'Delete a store',
    method: 'DELETE',
    path: '/staff/catalog/stores/:id',
    access: 'admin',
    params: recordIdSchema,
    response: recordIdSchema,
  },
  listDeals: {
    summary: 'List circular deals',
    method: 'GET',
    path: '/staff/catalog/deals',
    access: 'admin',
    query: catalogQuerySchema,
    response: createCatalogPageSchema(catalogDealSchema),
  },
  createDeal: {
    summary: 'Create a circular deal',
    method: 'POST',
    path: '/staff/catalog/deals',
    access: 'admin',
    body: dealInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  updateDeal: {
    summary: 'Edit a circular deal',
    method: 'PUT',
    path: '/staff/catalog/deals/:id',
    access: 'admin',
    params: recordIdSchema,
    body: dealInputSchema.safeExtend(saveOptionFields),
    response: recordIdSchema,
  },
  deleteDeal: {
    summary: 'Delete a circular deal',
    method: 'DELETE',
    path: '/staff/catalog/deals/:id',
    access: 'admin',
    params: recordIdSchema,
    response: recordIdSchema,
  },
  startImport: {
    summary: 'Queue the import of a CSV file or an Excel workbook',
    method: 'POST',
    path: '/staff/catalog/imports',
    access: 'admin',
    query: z.object({
      kind: z.enum(IMPORT_KINDS),
      fileName: z.string().max(255),
      mode: z.enum(['dry_run', 'write']),
      encoding: z.string().max(40).default('utf-8'),
      dateOrder: z.enum(DATE_ORDERS).optional(),
      sheetName: z.string().max(100).optional(),
      previewId: previewIdSchema.optional(),
    }),
    upload: {maxByteSize: MAX_IMPORT_BYTE_SIZE},
    response: recordIdSchema,
  },
  getImport: {
    summary: "Get an import's progress and result",
    method: 'GET',
    path: '/staff/catalog/imports/:id',
    access: 'admin',
    params: recordIdSchema,
    response: catalogImportSchema,
  },
  listImportRows: {
    summary: "List an import's rows of one outcome",
    method: 'GET',
    path: '/staff/catalog/imports/:id/rows',
    access: 'admin',
    params: recordIdSchema,
    query: catalogQuerySchema
      .omit({retailerId: true})
      .extend({outcome: z.enum(ROW_OUTCOMES)}),
    response: createCatalogPageSchema(previewRowSchema),
  },
  confirmImport: {
    summary:
      'Queue a checked file for saving, with the choices for its undecided rows',
    method: 'POST',
    path: '/staff/catalog/imports/:id/confirm',
    access: 'admin',
    params: recordIdSchema,
    body: z.object({
      previewId: previewIdSchema,
      choices: importChoicesSchema.optional(),
    }),
    response: recordIdSchema,
  },
  listImports: {
    summary: 'List the latest imports',
    method: 'GET',
    path: '/staff/catalog/imports',
    access: 'admin',
    response: z.object({imports: z.array(catalogImportSchema)}),
  },
} satisfies RouteGroup;
