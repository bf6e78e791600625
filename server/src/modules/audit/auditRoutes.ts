import {AUDIT_PAGE_SIZE} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import {downloadAuditEntries} from './downloadService';
import {createEntryQuery, listActions} from './searchRepository';

export const auditHandlers: RouteHandlers<'audit'> = {
  async searchEntries({database, config}, {query}) {
    const entryQuery = await createEntryQuery(
      database,
      query,
      config.REPORTING_TIME_ZONE,
      AUDIT_PAGE_SIZE + 1,
    );
    const {rows} = await entryQuery.execute(database);
    const entries = rows.slice(0, AUDIT_PAGE_SIZE);
    return {
      entries,
      nextCursor: rows.length > entries.length ? entries.at(-1)!.id : null,
      actions: await listActions(database),
    };
  },

  downloadEntries: (context, {user, query}) =>
    downloadAuditEntries(context, user.id, query),
};
