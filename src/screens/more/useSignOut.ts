import {formatCount} from '@cartpenny/domain';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore, useServices} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import {countTicketDrafts} from '../../stores/ticketStore';

const PROMPTS = {
  device: {
    title: 'Sign out?',
    message:
      'Your lists, scans and receipts leave this phone and stay in your account.',
  },
  everywhere: {
    title: 'Sign out everywhere?',
    message:
      'This phone and all your other devices will need a new code to sign in. Your data stays in your account.',
  },
};

/** Returns a callback that warns of unsent changes and then signs out. */
export function useSignOut(scope: keyof typeof PROMPTS): () => Promise<void> {
  const {requestConfirmation} = useDialogs();
  const signOut = useAppStore('session', state => state.signOut);
  const signOutEverywhere = useAppStore(
    'session',
    state => state.signOutEverywhere,
  );
  const {scans, sync} = useServices();
  const hasAllergenAlerts = useAppStore(
    'settings',
    state => state.allergenIds.length > 0,
  );
  const draftCount = useAppStore('tickets', countTicketDrafts);
  const refusedCount = useAppStore('sync', state => state.refusedCount);

  const [handleSignOut] = useExclusiveAction(async () => {
    const unsentCount =
      (await sync.countUnsentChanges()) + refusedCount + draftCount;
    const secretCount = await scans.countDeviceOnlyScans();
    const {title, message} = PROMPTS[scope];
    const consequence =
      unsentCount > 0
        ? `${formatCount(unsentCount, "change hasn't", "changes haven't")} been sent yet and will be lost.`
        : message;
    const isConfirmed = await requestConfirmation({
      title,
      message: [
        consequence,
        draftCount > 0 &&
          `That includes ${formatCount(draftCount, 'message')} to support.`,
        secretCount > 0 &&
          `${formatCount(secretCount, 'scanned sign-in code')} saved only on this phone will be erased.`,
        hasAllergenAlerts &&
          'Your allergen alerts on this phone will be turned off.',
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await (scope === 'device' ? signOut() : signOutEverywhere());
    }
  });
  return handleSignOut;
}
