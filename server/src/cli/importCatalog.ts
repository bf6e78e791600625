import {
  CHOICES_BY_CONFLICT_KIND,
  DATE_ORDERS,
  getImportStatus,
  IMPORT_KINDS,
  importChoicesSchema,
  SECOND_MS,
  type ConflictKind,
  type DateOrder,
  type ImportChoices,
  type ImportKind,
  type PreviewRow,
  type RowChoice,
} from '@cartpenny/domain';
import {Argument, InvalidArgumentError, Option, type Command} from 'commander';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {importCatalog} from '../modules/catalog';
import {StartupError} from '../startupError';
import {formatChoiceFlag, formatImport} from './importCatalogOutput';
import {runWithDatabase} from './runWithDatabase';

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;
const DEFAULT_LISTED_ROW_COUNT = 20;

interface ImportCatalogOptions {
  dryRun: boolean;
  encoding: string;
  dateOrder?: DateOrder;
  sheet?: string;
  rows?: number;
  onDuplicate?: RowChoice;
  onReusedId?: RowChoice;
  onRemovedRegion?: RowChoice;
  choose?: ImportChoices['byRowNumber'];
  previewId?: string;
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

function parseRowCount(text: string): number {
  if (!/^(\d+|all)$/.test(text)) {
    throw new InvalidArgumentError('Expected a number or "all".');
  }
  return text === 'all' ? Infinity : Number(text);
}

function parseRowChoices(
  text: string,
  earlierChoices: ImportChoices['byRowNumber'],
): ImportChoices['byRowNumber'] {
  const {data} = importChoicesSchema.shape.byRowNumber.safeParse(
    Object.fromEntries(text.split(',').map(pair => pair.trim().split('='))),
  );
  if (!data) {
    throw new InvalidArgumentError(
      'Expected a list like 4=update,9=add,12=skip.',
    );
  }
  return {...earlierChoices, ...data};
}

function createChoiceOption(kind: ConflictKind, subject: string): Option {
  return new Option(
    `${formatChoiceFlag(kind)} <choice>`,
    `the choice for every ${subject}`,
  ).choices(CHOICES_BY_CONFLICT_KIND[kind]);
}

function runCommand(
  kind: ImportKind,
  filePath: string,
  options: ImportCatalogOptions,
): Promise<void> {
  const {dryRun: isDryRun, encoding, dateOrder, previewId} = options;
  return runWithDatabase(async context => {
    const rows: PreviewRow[] = [];
    const result = await importCatalog(
      context,
      readWithProgress(filePath),
      {
        kind,
        encoding,
        dateOrder,
        isDryRun,
        previewId,
        sheetName: options.sheet,
        choices: {
          byKind: {
            duplicate: options.onDuplicate,
            reusedId: options.onReusedId,
            removedRegion: options.onRemovedRegion,
          },
          byRowNumber: options.choose,
        },
        staffUserId: null,
      },
      {
        rowListener: {
          maxRowCount: options.rows ?? DEFAULT_LISTED_ROW_COUNT,
          onRows(batch) {
            rows.push(...batch);
          },
        },
      },
    );
    const status = getImportStatus(result, isDryRun);
    const isListed =
      options.rows !== undefined || !['saved', 'invalid'].includes(status);
    const text = formatImport(result, isDryRun, isListed ? rows : []);
    if (status === 'saved' || status === 'checked') {
      console.log(text);
    } else {
      console.error(text);
      process.exitCode = 1;
    }
  });
}

export function registerImportCatalog(program: Command): void {
  program
    .command('import-catalog')
    .description(
      'import retailers, offers, stores or circular deals from CSV or Excel',
    )
    .addArgument(
      new Argument('<kind>', 'what the file lists').choices(IMPORT_KINDS),
    )
    .argument('<file>', 'the CSV or .xlsx file')
    .option('--dry-run', 'show what each row would do, without saving', false)
    .option('--encoding <name>', "a CSV file's encoding", 'utf-8')
    .addOption(
      new Option(
        '--date-order <order>',
        "how to read a date like 03/04/2027; by default, the file's other dates decide",
      ).choices(DATE_ORDERS),
    )
    .option('--sheet <name>', 'the sheet to read, if several have the columns')
    .option(
      '--rows <count>',
      `how many rows of each outcome to list, or "all"; a check lists ${DEFAULT_LISTED_ROW_COUNT}`,
      parseRowCount,
    )
    .addOption(createChoiceOption('duplicate', 'likely duplicate'))
    .addOption(createChoiceOption('reusedId', 'id of another product'))
    .addOption(
      createChoiceOption(
        'removedRegion',
        'removal of a region that has stores',
      ),
    )
    .option(
      '--choose <row=choice,...>',
      'the choices for single rows, like 4=update,9=add,12=skip',
      parseRowChoices,
    )
    .option(
      '--preview-id <id>',
      'save only if the import does what the check with this id showed',
    )
    .action(runCommand);
}
