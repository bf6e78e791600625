import {formatCount} from '@cartpenny/domain';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import MenuRow from '../../components/MenuRow';
import {useAccountScope, useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

/** Counts queued edits and waiting uploads, again after each change of sync state while the screen has focus. */
function useUnsentCount(): number {
  const {sync} = useAccountScope().stores;
  const [unsentCount, setUnsentCount] = useState(0);
  const updateCount = useAction(async () =>
    setUnsentCount(await sync.getState().countUnsentChanges()),
  );
  useFocusEffect(
    useCallback(() => {
      void updateCount();
      return sync.subscribe(() => updateCount());
    }, [sync, updateCount]),
  );
  return unsentCount;
}

function describeCounts(unsentCount: number, refusedCount: number): string {
  const descriptions = [
    unsentCount > 0 && `${formatCount(unsentCount, 'change')} waiting`,
    refusedCount > 0 && `${refusedCount} couldn't be saved`,
  ];
  return descriptions.filter(Boolean).join(', ') || 'Up to date';
}

export default function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const isGuest = useAppStore('session', state => state.status === 'guest');
  const refusedCount = useAppStore('sync', state => state.refusedCount);
  const unsentCount = useUnsentCount();
  return (
    <MenuRow
      icon={refusedCount > 0 ? 'sync-problem' : 'sync'}
      color={refusedCount > 0 ? 'warning' : undefined}
      title="Sync"
      subtitle={
        isGuest
          ? 'Saved on this phone only'
          : describeCounts(unsentCount, refusedCount)
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
