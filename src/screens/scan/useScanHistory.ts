import {getErrorCode} from '@cartpenny/domain';
import {useEffect, useState} from 'react';
import {useAccountScope} from '../../context/RuntimeContext';
import type {Scan} from '../../stores/scanStore';

interface HistoryOptions {
  searchText?: string;
  isFavoritesOnly?: boolean;
  pageSize: number;
}

interface ScanHistory {
  /** Undefined until the first page loads. After a change of options, the previous scans stay until the new ones load. */
  scans?: Scan[];
  errorCode: string | null;
  loadNextPage(): void;
  reload(): void;
}

const INITIAL_HISTORY: ScanHistory = {
  errorCode: null,
  loadNextPage() {},
  reload() {},
};

/** Pages through the scans, newest first, and reads the loaded ones again when a scan or a product changes. */
export function useScanHistory({
  searchText,
  isFavoritesOnly,
  pageSize,
}: HistoryOptions): ScanHistory {
  const {stores} = useAccountScope();
  const [history, setHistory] = useState(INITIAL_HISTORY);

  useEffect(() => {
    let scans: Scan[] = [];
    let canLoadNextPage = false;
    let latestRequestId = 0;

    async function loadScans(
      retainedScans: Scan[],
      limit: number,
    ): Promise<void> {
      const requestId = ++latestRequestId;
      canLoadNextPage = false;
      const result = await stores.scans
        .getState()
        .listScans({
          searchText,
          isFavoritesOnly,
          cursor: retainedScans.at(-1),
          limit,
        })
        .catch(getErrorCode);
      if (requestId !== latestRequestId) {
        return;
      }
      if (typeof result === 'string') {
        setHistory({errorCode: result, loadNextPage, reload});
      } else {
        scans = [...retainedScans, ...result];
        canLoadNextPage = result.length === limit;
        setHistory({scans, errorCode: null, loadNextPage, reload});
      }
    }

    function loadNextPage(): void {
      if (canLoadNextPage) {
        void loadScans(scans, pageSize);
      }
    }

    function reload(): void {
      void loadScans(
        [],
        Math.max(1, Math.ceil(scans.length / pageSize)) * pageSize,
      );
    }

    reload();
    const unsubscribers = [stores.scans, stores.products].map(store =>
      store.subscribe(reload),
    );
    return () => {
      latestRequestId++;
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [isFavoritesOnly, pageSize, searchText, stores]);

  return history;
}
