import {
  createNotFoundError,
  getRewardState,
  MINUTE_MS,
  SHOPPER_SECTION_PAGE_SIZE,
  type RecordSection,
  type RecordSectionName,
  type ShopperRecord,
  type ShopperRecordQuery,
} from '@cartpenny/domain';
import {orderBy} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {hasRecentAuditEntry, recordAuditEntry} from '../audit';
import {getBalance, listEntries} from '../ledger';
import {findPayouts} from '../payouts';
import {findSuspension} from '../suspensions';
import {
  findShopperProfile,
  listSectionRows,
  type SectionRows,
} from './recordRepository';
import {listRelatedAccounts} from './relatedAccountService';

/** Paging and reloading within this time are part of one visit. */
const VIEW_AUDIT_INTERVAL_MS = 5 * MINUTE_MS;

async function recordView(
  {database, clock}: ServerContext,
  staffUserId: string,
  shopperId: string,
): Promise<void> {
  const now = clock.now();
  const entry = {staffUserId, action: 'shopper.view', subjectId: shopperId};
  const visitStart = new Date(now.getTime() - VIEW_AUDIT_INTERVAL_MS);
  if (!(await hasRecentAuditEntry(database, entry, visitStart))) {
    await recordAuditEntry(database, {...entry, createdAt: now});
  }
}

export async function getShopperRecord(
  context: ServerContext,
  staffUserId: string,
  shopperId: string,
  query: ShopperRecordQuery,
): Promise<ShopperRecord> {
  const {database, clock} = context;
  const profile = await findShopperProfile(database, shopperId);
  if (!profile) {
    throw createNotFoundError('user', shopperId);
  }
  await recordView(context, staffUserId, shopperId);

  const readSection = async <Name extends RecordSectionName>(
    name: Name,
  ): Promise<RecordSection<SectionRows[Name]>> => {
    const totalCount = profile.countBySection[name];
    const pageIndex = query[`${name}Page`];
    return {
      totalCount,
      rows:
        totalCount > 0
          ? await listSectionRows(database, shopperId, name, pageIndex)
          : [],
    };
  };
  const now = clock.now();
  const entryKeys = await readSection('entries');
  const entries = await listEntries(
    database,
    shopperId,
    (entryKeys.rows[0]?.sequenceNumber ?? 0) + 1,
    SHOPPER_SECTION_PAGE_SIZE,
  );
  const payoutKeys = await readSection('payouts');
  const payouts = await findPayouts(
    database,
    payoutKeys.rows.map(({id}) => id),
  );
  return {
    ...profile,
    suspension: await findSuspension(database, profile),
    balance: await getBalance(database, shopperId, now),
    relatedAccounts: await listRelatedAccounts(context, profile),
    entries: {
      ...entryKeys,
      rows: entries.map(entry => ({
        ...entry,
        state: getRewardState(entry, now),
      })),
    },
    payouts: {
      ...payoutKeys,
      rows: orderBy(payouts, ['createdAt'], ['desc']).map(payout => ({
        ...payout,
        userEmail: profile.email,
      })),
    },
    receipts: await readSection('receipts'),
    activations: await readSection('activations'),
    tickets: await readSection('tickets'),
    notes: await readSection('notes'),
  };
}
