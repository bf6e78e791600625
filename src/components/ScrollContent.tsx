import type {PropsWithChildren, ReactElement} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import type {SyncControl} from '../hooks/useSyncTasks';
import {layoutStyles} from './layoutStyles';

interface ScrollContentProps {
  /** Enables pull to refresh. */
  sync?: Pick<SyncControl, 'isRefreshing' | 'refresh'>;
}

/** A scrolling column of cards. */
export default function ScrollContent({
  sync,
  children,
}: PropsWithChildren<ScrollContentProps>): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={layoutStyles.cardList}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        sync && (
          <RefreshControl
            refreshing={sync.isRefreshing}
            onRefresh={sync.refresh}
          />
        )
      }>
      {children}
    </ScrollView>
  );
}
