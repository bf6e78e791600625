import {
  AUDIT_FILE_NAME,
  type AuditEntry,
  type AuditFilter,
} from '@cartpenny/domain';
import {omit} from 'es-toolkit';
import type {DatabaseContext, ServerContext} from '../../context';
import {readRowBatches} from '../../database/readRowBatches';
import {createCsvDownload, type CsvColumns} from '../../http/csv';
import type {DownloadResponse} from '../../http/routeHandler';
import {recordAuditEntry} from './auditRepository';
import {createEntryQuery} from './searchRepository';

const COLUMNS: CsvColumns<AuditEntry> = {
  'Time (UTC)': entry => entry.createdAt,
  Staff: entry => entry.staffEmail,
  'Staff id': entry => entry.staffUserId,
  Action: entry => entry.action,
  Subject: entry => entry.subjectEmail,
  'Subject id': entry => entry.subjectId,
  Details: entry => JSON.stringify(entry.details),
};

export function recordDownload(
  {database, clock}: DatabaseContext,
  staffUserId: string,
  reportName: string,
  details: Record<string, unknown>,
): Promise<void> {
  return recordAuditEntry(database, {
    staffUserId,
    action: 'report.download',
    subjectId: reportName,
    details,
    createdAt: clock.now(),
  });
}

export async function downloadAuditEntries(
  context: ServerContext,
  staffUserId: string,
  filter: AuditFilter,
): Promise<DownloadResponse> {
  const {database, config} = context;
  // The search can be an e-mail address, which the log must not keep.
  await recordDownload(
    context,
    staffUserId,
    'audit_log',
    omit(filter, ['search']),
  );
  const query = await createEntryQuery(
    database,
    filter,
    config.REPORTING_TIME_ZONE,
    null,
  );
  return createCsvDownload(AUDIT_FILE_NAME, COLUMNS, writeRows =>
    database.transaction().execute(async transaction => {
      for await (const entries of readRowBatches(transaction, query)) {
        await writeRows(entries);
      }
    }),
  );
}
