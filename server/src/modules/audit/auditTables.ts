import type {Generated} from 'kysely';
import type {InstantColumn, JsonColumn} from '../../database/columns';

export interface AuditTables {
  auditEntries: {
    id: Generated<number>;
    staffUserId: string | null;
    action: string;
    subjectId: string;
    details: JsonColumn<Record<string, unknown>>;
    createdAt: InstantColumn;
  };
}
