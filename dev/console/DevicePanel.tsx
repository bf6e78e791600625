import {
  SECOND_MS,
  SUPPORTED_REGIONS,
  type Coordinates,
} from '@cartpenny/domain';
import {Button, Stack, TextField} from '@mui/material';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type {PermissionName, PermissionStatus} from '../../src/device';
import type {DeviceControls} from '../browser/deviceControls';
import {DEFAULT_DEVICE_STATE} from '../fakes/device/deviceState';
import {FieldGrid, SelectField, SwitchField} from './controls';
import {Hint, Panel} from './Panel';

const FETCH_INTERVAL_MS = 3 * SECOND_MS;

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera access'],
  ['location', 'Location access'],
  ['contacts', 'Contacts access'],
  ['calendar', 'Calendar access'],
  ['notifications', 'Notifications'],
];

const PERMISSION_STATUSES: PermissionStatus[] = [
  'requestable',
  'granted',
  'blocked',
  'unavailable',
];

const LOCATIONS: Record<string, Coordinates | null> = {
  Chicago: DEFAULT_DEVICE_STATE.location,
  'New York': {lat: 40.7506, lng: -73.9972},
  'Los Angeles': {lat: 34.0522, lng: -118.2437},
  Toronto: {lat: 43.6532, lng: -79.3832},
  'Rural Montana': {lat: 47.32, lng: -106.91},
  'No signal': null,
};

export function DevicePanel({
  title,
  device,
}: {
  title: string;
  device: DeviceControls;
}): ReactElement {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const locationName = Object.keys(LOCATIONS).find(
    name => LOCATIONS[name]?.lat === state.location?.lat,
  );

  const [isFetchEnabled, setIsFetchEnabled] = useState(false);
  useEffect(() => {
    if (!isFetchEnabled) {
      return undefined;
    }
    const timer = setInterval(device.runBackgroundFetch, FETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device, isFetchEnabled]);

  /** A phone changes these in its settings app, so the app sees them when it returns to the foreground. */
  function changeSystemSetting(applyChange: () => void): void {
    device.setForeground(false);
    applyChange();
    setTimeout(() => device.setForeground(state.isForeground));
  }

  return (
    <Panel
      title={title}
      action={
        <Stack direction="row" spacing={1}>
          <Button onClick={() => device.restartApp()}>Restart app</Button>
          <Button color="error" onClick={() => device.resetDevice()}>
            Erase phone
          </Button>
        </Stack>
      }>
      <FieldGrid>
        <SwitchField
          label="Offline"
          value={!state.isConnected}
          onChange={isOffline => device.setConnected(!isOffline)}
        />
        <SwitchField
          label="In background"
          value={!state.isForeground}
          onChange={isBackground => device.setForeground(!isBackground)}
        />
        <SwitchField
          label="Background fetch"
          value={isFetchEnabled}
          onChange={setIsFetchEnabled}
        />
      </FieldGrid>
      <FieldGrid>
        <SelectField
          label="Region"
          value={state.region}
          options={[...SUPPORTED_REGIONS, 'GB', 'FR']}
          onChange={region => {
            // As on iOS, a change of region restarts the app.
            device.setRegion(region);
            device.restartApp();
          }}
        />
        <SelectField
          label="Location"
          value={locationName ?? 'Custom'}
          options={Object.keys(LOCATIONS)}
          onChange={name => device.setLocation(LOCATIONS[name] ?? null)}
        />
        {PERMISSION_LABELS.map(([name, label]) => (
          <SelectField
            key={name}
            label={label}
            value={state.permissions[name]}
            options={PERMISSION_STATUSES}
            onChange={status =>
              changeSystemSetting(() => device.setPermission(name, status))
            }
          />
        ))}
      </FieldGrid>
      <form
        action={formData =>
          device.openLink(String(formData.get('url')).trim())
        }>
        <Stack direction="row" spacing={1}>
          <TextField
            required
            name="url"
            type="url"
            label="Deep link or invite link"
          />
          <Button type="submit">Open</Button>
        </Stack>
      </form>
      <Button component="label">
        Share a PDF or images to the app
        <input
          hidden
          multiple
          type="file"
          accept="application/pdf,image/*"
          onChange={({target}) => {
            device.shareFiles([...(target.files ?? [])]);
            target.value = '';
          }}
        />
      </Button>
      {state.isBrightnessMaximized && (
        <Hint>The screen is at full brightness.</Hint>
      )}
    </Panel>
  );
}
