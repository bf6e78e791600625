import type {RouteHandlers} from '../../http/routeHandler';
import {lookUpProduct, prefetchProducts} from './productService';

export const productHandlers: RouteHandlers<'products'> = {
  getProduct: (context, {params}) => lookUpProduct(context, params.barcode),
  prefetchProducts: (context, {body}) => prefetchProducts(context, body.gtins),
};
