export {hasRecentAuditEntry, recordAuditEntry} from './auditRepository';
export {auditHandlers} from './auditRoutes';
export type {AuditTables} from './auditTables';
export {recordDownload} from './downloadService';
