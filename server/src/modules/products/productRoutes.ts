import type {RouteHandlers} from '../../http/routeHandler';
import {loadProductImage} from './imageService';
import {lookUpProduct, prefetchProducts} from './productService';

export const productHandlers: RouteHandlers<'products'> = {
  getProduct: (context, request) =>
    lookUpProduct(context, request.params.barcode, request),

  getProductImage: async (context, {params, ipAddress}) => ({
    filePath: await loadProductImage(context, params.barcode, ipAddress),
    isPublic: true,
  }),

  prefetchProducts: (context, request) =>
    prefetchProducts(context, request.body.gtins, request),
};
