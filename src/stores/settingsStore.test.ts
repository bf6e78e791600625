import {createFakeDevice} from '../../dev/fakes/device';
import {showNotification} from './notifications';
import {loadSettingsStore} from './settingsStore';

const PATHS = [
  'receipts/1',
  'rewards',
  'payouts/1',
  'lists/1',
  'offers',
  'tickets/1',
];

test.each([
  [{areNotificationsEnabled: false}, []],
  [{areNotificationsEnabled: true}, PATHS],
  [{mutedNotificationKinds: ['money']}, ['lists/1', 'offers', 'tickets/1']],
  [{mutedNotificationKinds: ['money', 'lists']}, ['offers', 'tickets/1']],
  [{mutedNotificationKinds: ['money', 'offers', 'support']}, ['lists/1']],
])(
  'the saved settings %j show notifications for %j',
  async (savedSettings, expectedPaths) => {
    const device = createFakeDevice();
    device.permissions.setStatus('notifications', 'granted');
    await device.settingsStorage.setItem(
      'settings',
      JSON.stringify(savedSettings),
    );
    const dependencies = {
      services: {device, signal: new AbortController().signal},
      settings: await loadSettingsStore(device.settingsStorage),
    };
    for (const id of PATHS) {
      await showNotification(dependencies, {
        id,
        title: '',
        body: '',
        url: `cartpenny://${id}`,
      });
    }
    expect(device.notifications.shownMessages.map(({id}) => id)).toEqual(
      expectedPaths,
    );
  },
);
