import type {RouteHandlers} from '../../http/routeHandler';
import {lookUpProduct} from './productService';

export const productHandlers: RouteHandlers<'products'> = {
  getProduct: (context, {params}) => lookUpProduct(context, params.barcode),
};
