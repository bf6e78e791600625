import type {ReactElement} from 'react';
import AppDialog from '../../../components/AppDialog';
import AppText from '../../../components/AppText';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction, useExclusiveAction} from '../../../hooks/useAction';

/** Asks a returning user whether the guest's data is theirs. */
export default function GuestDataDialog(): ReactElement | null {
  const {accountNotice, updateSettings} = useAppStore(
    'settings',
    state => state,
  );
  const importGuestData = useAppStore(
    'session',
    state => state.importGuestData,
  );
  const [handleImport, isImporting] = useExclusiveAction(importGuestData);
  const handleCancel = useAction(() => updateSettings({accountNotice: null}));
  if (accountNotice !== 'guest_data') {
    return null;
  }
  return (
    <AppDialog
      title="Add guest activity?"
      cancelLabel="Don't add"
      confirmAction={{
        label: 'Add',
        isLoading: isImporting,
        onPress: handleImport,
      }}
      onCancel={handleCancel}>
      <AppText variant="large">
        This phone has scans, lists or tickets from while you were signed out.
        Add them to your account if they're yours. Otherwise they'll be back
        when you sign out.
      </AppText>
    </AppDialog>
  );
}
