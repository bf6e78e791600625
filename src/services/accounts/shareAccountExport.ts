import {getCalendarDate} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import {BULK_REQUEST_TIMEOUT_MS} from '../createAppApi';

/** Opens the share sheet with the account's data as a JSON file. */
export async function shareAccountExport({
  api,
  device,
  sync,
}: AccountServices): Promise<void> {
  // Queued changes are sent first, so that the export includes them.
  if ((await sync.countUnsentChanges()) > 0) {
    await sync.runAllTasks();
  }
  const accountExport = await api.accounts.exportAccount({
    timeoutMs: BULK_REQUEST_TIMEOUT_MS,
  });
  const exportDate = getCalendarDate(
    accountExport.exportedAt,
    device.locale.getTimeZone(),
  );
  await device.share.shareFile({
    fileName: `cartpenny-data-${exportDate}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(accountExport, null, 2),
    encoding: 'utf8',
  });
}
