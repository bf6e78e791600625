import {formatCount} from '@cartpenny/domain';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import MenuRow from '../../components/MenuRow';
import {useAccountScope, useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

const IDLE_SUBTITLES = {
  guest: 'Saved on this phone only',
  signed_in: 'Up to date',
  expired: 'Paused',
};

/** Counts queued edits and waiting uploads, again after each change of sync state while the screen has focus. */
function useUnsentCount(): number {
  const {services, stores} = useAccountScope();
  const [unsentCount, setUnsentCount] = useState(0);
  const updateCount = useAction(async () =>
    setUnsentCount(await services.sync.countUnsentChanges()),
  );
  useFocusEffect(
    useCallback(() => {
      void updateCount();
      return stores.sync.subscribe(() => updateCount());
    }, [stores, updateCount]),
  );
  return unsentCount;
}

function describeCounts(unsentCount: number, refusedCount: number): string {
  const descriptions = [
    unsentCount > 0 && `${formatCount(unsentCount, 'change')} waiting`,
    refusedCount > 0 && `${refusedCount} couldn't be saved`,
  ];
  return descriptions.filter(Boolean).join(', ');
}

export default function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const status = useAppStore('session', state => state.status);
  const refusedCount = useAppStore('sync', state => state.refusedCount);
  const unsentCount = useUnsentCount();
  return (
    <MenuRow
      icon={refusedCount > 0 ? 'sync-problem' : 'sync'}
      color={refusedCount > 0 ? 'warning' : undefined}
      title="Sync"
      subtitle={
        (status !== 'guest' && describeCounts(unsentCount, refusedCount)) ||
        IDLE_SUBTITLES[status]
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
