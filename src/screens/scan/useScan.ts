import {useCallback, useEffect} from 'react';
import {useAccountScope} from '../../context/RuntimeContext';
import {useAsyncValue, type AsyncValue} from '../../hooks/useAsyncValue';
import type {Scan} from '../../stores/scanStore';

/** Reads a scan and follows its changes. The value is null without a `scanId` and after a deletion. */
export function useScan(scanId: string | undefined): AsyncValue<Scan | null> {
  const {scans} = useAccountScope().stores;
  const scan = useAsyncValue(
    useCallback(
      async () => (scanId ? scans.getState().findScan(scanId) : null),
      [scanId, scans],
    ),
  );
  useEffect(() => scans.subscribe(scan.reload), [scan.reload, scans]);
  return scan;
}
