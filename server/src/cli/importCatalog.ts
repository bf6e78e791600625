import {
  DATE_ORDERS,
  IMPORT_KINDS,
  SECOND_MS,
  summarizeImport,
  type DateOrder,
  type ImportError,
  type ImportKind,
} from '@cartpenny/domain';
import {Argument, Option, type Command} from 'commander';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {importCatalog} from '../modules/catalog';
import {StartupError} from '../startupError';
import {runWithDatabase} from './runWithDatabase';

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

interface ImportCatalogOptions {
  dryRun: boolean;
  encoding: string;
  dateOrder?: DateOrder;
}

async function* readWithProgress(filePath: string): AsyncGenerator<Buffer> {
  try {
    const {size} = await stat(filePath);
    const stream = createReadStream(filePath);
    let reportTime = performance.now();
    for await (const chunk of stream) {
      yield chunk;
      if (size > 0 && performance.now() - reportTime >= PROGRESS_INTERVAL_MS) {
        reportTime = performance.now();
        console.error(`${Math.floor((100 * stream.bytesRead) / size)}% read`);
      }
    }
  } catch (error) {
    throw new StartupError(
      `Cannot read ${filePath}: ${(error as Error).message}`,
    );
  }
}

function formatError({rowNumber, column, value, message}: ImportError): string {
  const cell =
    column === null ? '' : `, column ${column} (${JSON.stringify(value)})`;
  return rowNumber === null ? message : `Row ${rowNumber}${cell}: ${message}`;
}

export function registerImportCatalog(program: Command): void {
  program
    .command('import-catalog')
    .description('import retailers, offers, stores or circular deals from CSV')
    .addArgument(
      new Argument('<kind>', 'what the file lists').choices(IMPORT_KINDS),
    )
    .argument('<file>', 'the CSV file')
    .option('--dry-run', 'report the result without saving', false)
    .option('--encoding <name>', "the file's encoding", 'utf-8')
    .addOption(
      new Option(
        '--date-order <order>',
        "how to read a date like 03/04/2027; by default, the file's other dates decide",
      ).choices(DATE_ORDERS),
    )
    .action(
      (
        kind: ImportKind,
        filePath: string,
        {dryRun, encoding, dateOrder}: ImportCatalogOptions,
      ) =>
        runWithDatabase(async context => {
          const result = await importCatalog(
            context,
            readWithProgress(filePath),
            {kind, encoding, dateOrder, isDryRun: dryRun, staffUserId: null},
          );
          const summary = summarizeImport(result, dryRun);
          if (result.errorCount > 0) {
            console.error(
              [...result.errors.map(formatError), ...summary].join('\n'),
            );
            process.exitCode = 1;
          } else {
            console.log(summary.join('\n'));
          }
        }),
    );
}
