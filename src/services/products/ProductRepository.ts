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

  /** Records that `gtins` have no data, so that History does not request them again. */
  saveMisses(executor: SqlExecutor, gtins: string[]): Promise<void> {
    return replaceRows(
      executor,
      'missing_products',
      gtins.map(gtin => ({user_id: this.userId, gtin})),
    );
  }

  async deleteProduct(executor: SqlExecutor, gtin: string): Promise<void> {
    await executor.query(
      'DELETE FROM products WHERE user_id = ? AND gtin = ?',
      [this.userId, gtin],
    );
  }

  async importGuestProducts(executor: SqlExecutor): Promise<void> {
    for (const tableName of ['products', 'missing_products']) {
      await executor.query(
        `UPDATE OR REPLACE ${tableName} SET user_id = ? WHERE user_id = ?`,
        [this.userId, GUEST_USER_ID],
      );
    }
  }
}
