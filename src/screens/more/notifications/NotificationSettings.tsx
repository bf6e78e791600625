import {NOTIFICATION_KINDS, type NotificationKind} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import type {IconName} from '../../../components/AppIcon';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import {useAccountScope, useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {usePermission} from '../../../hooks/usePermission';
import {
  setNotificationKindEnabled,
  setNotificationsEnabled,
} from '../../../stores/notifications';
import SwitchRow from '../SwitchRow';

const ROWS_BY_KIND: Record<
  NotificationKind,
  {icon: IconName; title: string; subtitle: string}
> = {
  money: {
    icon: 'payments',
    title: 'Money',
    subtitle: 'Receipts, cash back and cash-outs',
  },
  lists: {
    icon: 'checklist',
    title: 'Shared lists',
    subtitle: 'What others do on your lists',
  },
  offers: {
    icon: 'local-offer',
    title: 'Offer reminders',
    subtitle: 'When offers you activated are ending',
  },
  support: {
    icon: 'support-agent',
    title: 'Support replies',
    subtitle: 'Answers to your tickets',
  },
};

export default function NotificationSettings(): ReactElement {
  const {services, stores} = useAccountScope();
  const dependencies = {services, settings: stores.settings};
  const areEnabled = useAppStore(
    'settings',
    state => state.areNotificationsEnabled,
  );
  const mutedKinds = useAppStore(
    'settings',
    state => state.mutedNotificationKinds,
  );
  const {status, openSettings, requestPermission} =
    usePermission('notifications');

  const handleChange = useAction(async (isOn: boolean) => {
    if (isOn && status === 'requestable') {
      await requestPermission();
    }
    await setNotificationsEnabled(dependencies, isOn);
  });
  const handleKindChange = useAction((kind: NotificationKind, isOn: boolean) =>
    setNotificationKindEnabled(dependencies, kind, isOn),
  );

  return (
    <>
      {areEnabled && (status === 'blocked' || status === 'requestable') && (
        <Notice
          tone="info"
          icon="notifications-off"
          message="Your phone isn't showing Cartpenny's notifications."
          action={
            status === 'blocked'
              ? {label: 'Open settings', onPress: openSettings}
              : {label: 'Allow', onPress: () => handleChange(true)}
          }
        />
      )}
      <RowGroup title="Updates">
        <SwitchRow
          icon="notifications-none"
          title="Notifications"
          subtitle={
            areEnabled
              ? 'Choose which kinds below'
              : 'Money, lists, offers and support are all off'
          }
          value={areEnabled}
          onChange={handleChange}
        />
        {areEnabled &&
          NOTIFICATION_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              {...ROWS_BY_KIND[kind]}
              value={!mutedKinds.includes(kind)}
              onChange={isOn => handleKindChange(kind, isOn)}
            />
          ))}
      </RowGroup>
    </>
  );
}
