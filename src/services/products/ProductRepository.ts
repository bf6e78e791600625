import {
  normalizeGtin,
  normalizeSearchText,
  type Product,
} from '@cartpenny/domain';
import {GUEST_USER_ID} from '../accountServices';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {SqlExecutor} from '../database/Database';

/** The products that one account has seen. They reveal its scans, so signing out erases them. */
export class ProductRepository {
  constructor(private readonly userId: string) {}

  async findProducts(
    executor: SqlExecutor,
    gtins: string[],
  ): Promise<Product[]> {
    const rows = await queryByValues<{product_json: string}>(
      executor,
      'SELECT product_json FROM products WHERE user_id = ? AND gtin IN',
      [this.userId],
      gtins,
    );
    return rows.map(row => JSON.parse(row.product_json));
  }

  saveProducts(executor: SqlExecutor, products: Product[]): Promise<void> {
    return replaceRows(
      executor,
      'products',
      products.map(product => ({
        user_id: this.userId,
        gtin: normalizeGtin(product.barcode),
        search_text: normalizeSearchText(
          [product.name, product.brand].join(' '),
        ),
        product_json: JSON.stringify(product),
      })),
    );
  }

  async deleteProduct(executor: SqlExecutor, gtin: string): Promise<void> {
    await executor.query(
      'DELETE FROM products WHERE user_id = ? AND gtin = ?',
      [this.userId, gtin],
    );
  }

  async importGuestProducts(executor: SqlExecutor): Promise<void> {
    await executor.query(
      'UPDATE OR REPLACE products SET user_id = ? WHERE user_id = ?',
      [this.userId, GUEST_USER_ID],
    );
  }
}
