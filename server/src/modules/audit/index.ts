export {recordAuditEntry} from './auditRepository';
export type {AuditTables} from './auditTables';
