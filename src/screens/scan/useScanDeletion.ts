import {isLoyaltyCard} from '@cartpenny/domain';
import {useDialogs} from '../../context/DialogContext';
import {useServices} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import type {Scan} from '../../stores/scanStore';

/** Returns a stable callback that deletes a scan and offers Undo. */
export function useScanDeletion(): (scan: Scan) => Promise<void> {
  const {scans} = useServices();
  const {showToast} = useDialogs();
  const restoreScan = useAction((scan: Scan) => scans.restoreScan(scan));
  return useAction(async (scan: Scan) => {
    await scans.deleteScan(scan);
    showToast(isLoyaltyCard(scan) ? 'Card deleted' : 'Scan deleted', {
      label: 'Undo',
      onPress: () => restoreScan(scan),
    });
  });
}
