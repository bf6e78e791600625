import {Chip, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import type {DeviceControls} from '../browser/deviceControls';
import {CONTROL_API_URL, useControlQuery} from './controlApi';
import {Hint, Panel} from './Panel';

export function OrdersPanel({device}: {device: DeviceControls}): ReactElement {
  const orders = useControlQuery('/samples/orders');

  async function shareSample(fileName: string, path: string): Promise<void> {
    const response = await fetch(CONTROL_API_URL + path);
    device.shareFiles([new File([await response.blob()], fileName)]);
  }

  return (
    <Panel title="Online order" error={orders.error}>
      <Hint>
        Share today’s order to the app. Only one of its copies can earn.
      </Hint>
      <Stack direction="row" sx={{gap: 0.75, flexWrap: 'wrap'}}>
        {orders.data?.map(({label, imagePath}) => (
          <Chip
            key={label}
            label={label}
            size="small"
            onClick={() => shareSample(label, imagePath)}
          />
        ))}
      </Stack>
    </Panel>
  );
}
