import {Box, Button, Stack, Typography} from '@mui/material';
import {useEffect, useState, type ReactElement} from 'react';
import logoUrl from '../../src/assets/logo.svg';
import type {DeviceControls} from '../browser/deviceControls';
import {CameraPanel} from './CameraPanel';
import {OrdersPanel} from './OrdersPanel';
import {useControlQuery} from './controlApi';
import {SwitchField} from './controls';
import {DevicePanel} from './DevicePanel';
import {EventsPanel} from './EventsPanel';
import {LoginsPanel} from './LoginsPanel';
import {MailboxPanel} from './MailboxPanel';
import {PhoneFrame} from './PhoneFrame';
import {ServerPanel} from './ServerPanel';

const PHONE_URLS = [`/${location.search}`, '/?device=second'];

export function DevConsole(): ReactElement {
  const [phoneCount, setPhoneCount] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [devices, setDevices] = useState<(DeviceControls | null)[]>([
    null,
    null,
  ]);
  const backOfficeUrl = useControlQuery('/logins').data?.backOfficeUrl;
  const clockOffsetMs = useControlQuery('/clock').data?.offsetMs;
  const device = devices[selectedIndex];

  useEffect(() => {
    devices.forEach(controls => controls?.syncClock());
  }, [devices, clockOffsetMs]);

  function handleSecondPhoneChange(isShown: boolean): void {
    setPhoneCount(isShown ? 2 : 1);
    setSelectedIndex(0);
    setDevices(current => current.with(1, null));
  }

  return (
    <Stack direction="row" sx={{flex: 1, overflowX: 'auto'}}>
      <Stack direction="row" spacing={2} sx={{p: 2}}>
        {PHONE_URLS.slice(0, phoneCount).map((url, index) => (
          <PhoneFrame
            key={index}
            title={`Phone ${index + 1}`}
            url={url}
            isHighlighted={phoneCount > 1 && index === selectedIndex}
            onReady={controls =>
              setDevices(current => current.with(index, controls))
            }
            onFocus={() => setSelectedIndex(index)}
          />
        ))}
      </Stack>
      <Box
        component="main"
        sx={{flex: 1, minWidth: 400, p: 2, pl: 1, overflowY: 'auto'}}>
        <Stack
          direction="row"
          sx={{mb: 2, gap: 1.5, flexWrap: 'wrap', alignItems: 'center'}}>
          <img src={logoUrl} alt="" width={32} height={32} />
          <Typography
            component="h1"
            variant="h6"
            sx={{flexGrow: 1, fontWeight: 700}}>
            Cartpenny dev console
          </Typography>
          <SwitchField
            label="Second phone"
            value={phoneCount > 1}
            onChange={handleSecondPhoneChange}
          />
          {backOfficeUrl && (
            <Button variant="contained" href={backOfficeUrl} target="_blank">
              Open the back office
            </Button>
          )}
        </Stack>
        <Box
          sx={{
            display: 'grid',
            gap: 2,
            gridTemplateColumns: 'repeat(auto-fit, minmax(360px, 1fr))',
          }}>
          <Stack spacing={2}>
            <LoginsPanel />
            <MailboxPanel />
            <ServerPanel />
            {device && <EventsPanel device={device} />}
          </Stack>
          {device && (
            <Stack spacing={2}>
              <CameraPanel device={device} />
              <OrdersPanel device={device} />
              <DevicePanel
                title={`Phone ${selectedIndex + 1}`}
                device={device}
              />
            </Stack>
          )}
        </Box>
      </Box>
    </Stack>
  );
}
