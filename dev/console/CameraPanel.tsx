import {Button, Chip, Stack, Typography} from '@mui/material';
import {useSyncExternalStore, type ChangeEvent, type ReactElement} from 'react';
import type {DeviceControls} from '../browser/deviceControls';
import {CONTROL_API_URL, useControlQuery} from './controlApi';
import {Hint, Panel} from './Panel';

export function CameraPanel({device}: {device: DeviceControls}): ReactElement {
  const codes = useControlQuery('/samples/codes');
  const receipts = useControlQuery('/samples/receipts');
  const presentedUrl = useSyncExternalStore(
    device.subscribe,
    device.getPresentedImageUrl,
  );

  function handleFileChange({target}: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) {
      // A data URL outlives a reload; an object URL would not.
      const reader = new FileReader();
      reader.onload = () => device.presentImage(reader.result as string);
      reader.readAsDataURL(file);
      target.value = '';
    }
  }

  return (
    <Panel title="Camera" error={codes.error ?? receipts.error}>
      <Hint>Choose what the phone’s camera sees.</Hint>
      {Object.entries({Codes: codes.data, Receipts: receipts.data}).map(
        ([heading, samples]) => (
          <Stack
            key={heading}
            direction="row"
            sx={{gap: 0.75, flexWrap: 'wrap'}}>
            <Typography component="h3" variant="subtitle2" sx={{width: '100%'}}>
              {heading}
            </Typography>
            {samples?.map(({label, imagePath}) => {
              const url = `${CONTROL_API_URL}/${imagePath.replace(/^\//, '')}`;
              const isPresented = url === presentedUrl;
              return (
                <Chip
                  key={imagePath}
                  label={label}
                  size="small"
                  color={isPresented ? 'primary' : 'default'}
                  aria-pressed={isPresented}
                  onClick={() => device.presentImage(isPresented ? null : url)}
                />
              );
            })}
          </Stack>
        ),
      )}
      <Stack direction="row" spacing={1}>
        <Button fullWidth component="label">
          Use an image file
          <input
            hidden
            type="file"
            accept="image/*"
            onChange={handleFileChange}
          />
        </Button>
        <Button
          fullWidth
          disabled={!presentedUrl}
          onClick={() => device.presentImage(null)}>
          Use the webcam
        </Button>
      </Stack>
    </Panel>
  );
}
