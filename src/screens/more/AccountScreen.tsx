import {EXPORT_LINK_LIFETIME_DAYS, formatDate} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import AppText from '../../components/AppText';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SignInPrompt from '../../components/SignInPrompt';
import {useDialogs} from '../../context/DialogContext';
import {useAppStore, useServices} from '../../context/RuntimeContext';
import {usePalette} from '../../context/theme';
import {useExclusiveAction} from '../../hooks/useAction';
import type {StackScreenProps} from '../../navigation/types';
import {shareAccountExport} from '../../services/accounts/shareAccountExport';
import DisplayNameDialog from './DisplayNameDialog';
import PayoutAccountRow from './PayoutAccountRow';
import RegionRow from './RegionRow';
import {useSignOut} from './useSignOut';

export default function AccountScreen({
  navigation,
}: StackScreenProps<'Account'>): ReactElement {
  const palette = usePalette();
  const {requestConfirmation} = useDialogs();
  const {user, status} = useAppStore('session', state => state);
  const services = useServices();
  const [isEditingName, setIsEditingName] = useState(false);

  const handleSignOutEverywhere = useSignOut('everywhere');
  const [handleExport, isExporting] = useExclusiveAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Export your data?',
      message: `The file holds your profile, lists, scans, receipts, rewards, payouts and tickets, with links that open your photos for ${EXPORT_LINK_LIFETIME_DAYS} days. Anyone you share it with can see all of it.`,
      confirmLabel: 'Export',
    });
    if (isConfirmed) {
      await shareAccountExport(services);
    }
  });

  if (!user || status !== 'signed_in') {
    return <SignInPrompt subject="your account" />;
  }
  return (
    <Screen>
      <OfflineBanner message="Connect to change your account." />
      <ScrollContent>
        <RowGroup title="Profile">
          <MenuRow
            icon="person-outline"
            title="Name"
            subtitle={user.displayName}
            onPress={() => setIsEditingName(true)}
          />
          <MenuRow icon="mail-outline" title="E-mail" subtitle={user.email} />
          <RegionRow />
          <PayoutAccountRow isUS={user.isUS} />
        </RowGroup>
        <RowGroup title="Privacy and security">
          <MenuRow
            icon="file-download"
            title="Export my data"
            trailingElement={
              isExporting ? (
                <ActivityIndicator
                  color={palette.link}
                  aria-label="Exporting"
                />
              ) : undefined
            }
            onPress={handleExport}
          />
          <MenuRow
            icon="devices"
            title="Sign out everywhere"
            onPress={handleSignOutEverywhere}
          />
          <MenuRow
            icon="delete-outline"
            title="Delete account"
            color="error"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <AppText variant="caption" color="secondaryText" isCentered>
          Member since {formatDate(user.createdAt)}
        </AppText>
      </ScrollContent>
      {isEditingName && (
        <DisplayNameDialog
          initialName={user.displayName}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </Screen>
  );
}
