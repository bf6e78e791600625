import {buildRoutePath, routeTable, type Product} from '@cartpenny/domain';

/** A product that version 1.0 saved has the provider's URL, and requesting that would disclose the scan. */
export function getImageUrl(product: Product, apiUrl: string): string | null {
  const routeUrl =
    apiUrl + buildRoutePath(routeTable.products.getProductImage, product);
  return (
    product.imageUrl &&
    (product.imageUrl.startsWith(routeUrl) ? product.imageUrl : routeUrl)
  );
}
