import {formatCount} from '@cartpenny/domain';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

/** Returns a callback that warns of unsent changes and then signs out. */
export function useSignOut(): () => Promise<void> {
  const {requestConfirmation} = useDialogs();
  const signOut = useAppStore('session', state => state.signOut);
  const countUnsentChanges = useAppStore(
    'sync',
    state => state.countUnsentChanges,
  );

  return useAction(async () => {
    const unsentCount = await countUnsentChanges();
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, "change hasn't", "changes haven't")} been sent yet and will be lost.`
          : 'Your lists, scans and receipts leave this phone and stay in your account.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  });
}
