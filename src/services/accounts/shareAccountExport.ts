import {getExportFileName} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';

/** Opens the share sheet with the account's data as a JSON file. */
export async function shareAccountExport({
  api,
  device,
  media,
  sync,
}: AccountServices): Promise<void> {
  // Queued changes are sent first, so that the export includes them.
  if ((await sync.countUnsentChanges()) > 0) {
    await sync.runAllTasks();
  }
  await media.shareDownload(api.accounts.exportAccount.getUrl({}), {
    fileName: getExportFileName(
      device.clock.now(),
      device.locale.getTimeZone(),
    ),
    mimeType: 'application/json',
  });
}
