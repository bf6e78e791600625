import {formatDate} from '@cartpenny/domain';
import dayjs from 'dayjs';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import LoadState from '../../components/LoadState';
import OfflineBanner from '../../components/OfflineBanner';
import QueryLoadState from '../../components/QueryLoadState';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import {
  useAppStore,
  useDevice,
  useServices,
} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import type {StackScreenProps} from '../../navigation/types';
import {useScanHistoryQuery} from '../../queries/scans';
import {
  SCAN_PRODUCTS_TASK_NAME,
  SCAN_TASK_NAME,
  type Scan,
} from '../../stores/scanStore';
import ClearHistoryButton from './history/ClearHistoryButton';
import EmptyHistory from './history/EmptyHistory';
import HistoryRow from './history/HistoryRow';
import SourceCaption from './product/SourceCaption';
import {useOpenScan} from './useOpenScan';
import {useScanDeletion} from './useScanDeletion';

const PAGE_SIZE = 50;
const POLL_INTERVAL_MS = 10_000;
const PRODUCT_RETRY_INTERVAL_MS = 30_000;
const TASK_NAMES = [SCAN_TASK_NAME];
const PRODUCT_TASK_NAMES = [SCAN_PRODUCTS_TASK_NAME];
const FILTER_TITLES = {all: 'All', favorites: 'Favorites'};
const HEADER_OPTIONS = {
  headerRight: (): ReactElement => <ClearHistoryButton />,
};

/** Returns the title of the day that `scan` starts, if `previousScan` is from another. */
function findDayTitle(
  scan: Scan,
  previousScan: Scan | undefined,
  now: Date,
): string | undefined {
  const day = dayjs(scan.scannedAt).startOf('day');
  if (previousScan && day.isSame(previousScan.scannedAt, 'day')) {
    return undefined;
  }
  return (
    ['Today', 'Yesterday'][dayjs(now).startOf('day').diff(day, 'day')] ??
    formatDate(scan.scannedAt)
  );
}

export default function HistoryScreen({
  navigation,
}: StackScreenProps<'History'>): ReactElement {
  const {clock} = useDevice();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTER_TITLES>('all');
  const isFavoritesOnly = filter === 'favorites';
  const query = useScanHistoryQuery({
    searchText,
    isFavoritesOnly,
    limit: PAGE_SIZE,
  });
  const {data: scans, hasNextPage, isFetching, fetchNextPage} = query;
  const sync = useSyncTasks(TASK_NAMES, POLL_INTERVAL_MS);
  useSyncTasks(PRODUCT_TASK_NAMES, PRODUCT_RETRY_INTERVAL_MS);
  const isSignedIn = useAppStore(
    'session',
    state => state.status === 'signed_in',
  );
  const hasDownloadedHistory = useAppStore(
    'scans',
    state => state.hasDownloadedHistory,
  );
  const isAwaitingDownload =
    isSignedIn && !hasDownloadedHistory && scans?.length === 0;
  const services = useServices();
  const handleDelete = useScanDeletion();
  const setFavorite = useAction((scan: Scan, isFavorite: boolean) =>
    services.scans.setFavorite(scan, isFavorite),
  );
  const openScan = useOpenScan();

  useLayoutEffect(() => navigation.setOptions(HEADER_OPTIONS), [navigation]);

  const emptyState = isAwaitingDownload ? (
    <LoadState
      subject="your history"
      errorCode={sync.isRefreshing ? null : sync.errorCode}
      onRetry={sync.refresh}
    />
  ) : (
    <EmptyHistory
      isSearching={searchText.trim() !== ''}
      isFavoritesOnly={isFavoritesOnly}
    />
  );

  return (
    <Screen>
      {isSignedIn && !isAwaitingDownload && (
        <OfflineBanner
          message="Changes will sync later."
          errorCode={sync.errorCode}
        />
      )}
      <View style={styles.filters}>
        <SearchField
          label="Search history"
          value={searchText}
          onChange={setSearchText}
        />
        <SegmentedControl<keyof typeof FILTER_TITLES>
          label="Show"
          titles={FILTER_TITLES}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {scans ? (
        <FlatList
          data={scans}
          keyExtractor={({id}) => id}
          renderItem={({item, index}) => (
            <HistoryRow
              scan={item}
              dayTitle={findDayTitle(item, scans[index - 1], clock.now())}
              onOpen={openScan}
              onFavoriteChange={setFavorite}
              onDelete={handleDelete}
            />
          )}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.list}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          windowSize={7}
          refreshing={sync.isRefreshing && !isAwaitingDownload}
          onRefresh={isSignedIn ? sync.refresh : undefined}
          onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
        />
      ) : (
        <QueryLoadState subject="your history" query={query} />
      )}
      {scans?.some(({product}) => product) && <SourceCaption />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {padding: 10, paddingBottom: 4, gap: 8},
  list: {flexGrow: 1, paddingHorizontal: 10, paddingBottom: 10},
});
