import type {ImportKind, PreviewRow} from '@cartpenny/domain';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Readable} from 'node:stream';
import {PROJECT_DIRECTORY} from '../../../../../dev/server/devEnvironment';
import type {DatabaseContext} from '../../../context';
import {importCatalog, type ImportOptions} from '../import/importCatalog';

export function readTemplate(kind: ImportKind) {
  return readFileSync(
    path.join(
      PROJECT_DIRECTORY,
      `backoffice/src/pages/catalog/templates/${kind}.csv`,
    ),
    'utf8',
  );
}

/** Returns the result with every row's outcome, in the file's order. */
export async function importTestFile(
  {context}: {context: DatabaseContext},
  kind: ImportKind,
  content: string | Buffer,
  options: Partial<ImportOptions> = {},
) {
  const rows: PreviewRow[] = [];
  const result = await importCatalog(
    context,
    Readable.from([Buffer.from(content)]),
    {kind, encoding: 'utf-8', isDryRun: false, staffUserId: null, ...options},
    {
      rowListener: {
        maxRowCount: Infinity,
        onRows(batch) {
          rows.push(...batch);
        },
      },
    },
  );
  return {
    ...result,
    rows: rows.sort((left, right) => left.rowNumber - right.rowNumber),
  };
}
