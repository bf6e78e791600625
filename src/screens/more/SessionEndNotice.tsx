import type {SessionEndReason} from '@cartpenny/domain';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import Notice from '../../components/Notice';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';

const MESSAGES: Record<SessionEndReason, string> = {
  expired:
    'Your session has ended. Sign in again to sync your changes, or sign out to remove your data from this phone.',
  revoked:
    'You were signed out on all devices. Sign in again to get back your lists, scans, unsent changes and allergen alerts.',
  deleted:
    'Your account has been deleted. Its data and allergen alerts are gone from this phone.',
};

export default function SessionEndNotice(): ReactElement | null {
  const isExpired = useAppStore('session', state => state.status === 'expired');
  const {accountNotice, updateSettings} = useAppStore(
    'settings',
    state => state,
  );
  const handleDismiss = useAction(() => updateSettings({accountNotice: null}));
  const reason = isExpired ? 'expired' : accountNotice;
  const message = reason && reason !== 'guest_data' ? MESSAGES[reason] : null;
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Notice
      tone="warning"
      message={message}
      action={
        isExpired ? undefined : {label: 'Dismiss', onPress: handleDismiss}
      }
    />
  ) : null;
}
