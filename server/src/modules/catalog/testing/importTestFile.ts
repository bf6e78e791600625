import type {ImportKind} from '@cartpenny/domain';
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

export function importTestFile(
  {context}: {context: DatabaseContext},
  kind: ImportKind,
  content: string | Buffer,
  options: Partial<ImportOptions> = {},
) {
  return importCatalog(context, Readable.from([Buffer.from(content)]), {
    kind,
    encoding: 'utf-8',
    isDryRun: false,
    staffUserId: null,
    ...options,
  });
}
