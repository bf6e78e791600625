import {formatCount} from '@cartpenny/domain';
import type {Command} from 'commander';
import {importProducts} from '../modules/products';
import {StartupError} from '../startupError';
import {runWithDatabase} from './runWithDatabase';

export function registerImportProducts(program: Command): void {
  program
    .command('import-products')
    .description('fill the product cache from an Open Food Facts export')
    .argument('<file>', 'the JSONL export or a delta, plain or .gz')
    .action((filePath: string) =>
      runWithDatabase(async context => {
        const {productCount, skipsByReason} = await importProducts(
          context,
          filePath,
        ).catch((error: Error) => {
          throw new StartupError(`${filePath}: ${error.message}`);
        });
        console.log(`Imported ${formatCount(productCount, 'product')}`);
        for (const [reason, {lineCount, firstLineNumber}] of Object.entries(
          skipsByReason,
        )) {
          console.log(
            `  skipped ${lineCount}: ${reason} (first at line ${firstLineNumber})`,
          );
        }
        if (productCount === 0) {
          throw new StartupError(
            `${filePath}: expected UTF-8 text with one JSON product per line, found none`,
          );
        }
      }),
    );
}
