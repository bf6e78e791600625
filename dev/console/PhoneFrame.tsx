import {Box} from '@mui/material';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import type {DeviceControls} from '../browser/deviceControls';

interface PhoneFrameProps {
  title: string;
  url: string;
  isHighlighted: boolean;
  /** Called after every load of the frame, since a reload replaces the controls. */
  onReady(device: DeviceControls): void;
  onFocus(): void;
}

export function PhoneFrame({
  title,
  url,
  isHighlighted,
  onReady,
  onFocus,
}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const handleReady = useEffectEvent(onReady);
  const handleFocus = useEffectEvent(onFocus);

  useEffect(() => {
    const frame = frameRef.current!;
    function connectDevice(): void {
      const frameWindow = frame.contentWindow!;
      frameWindow.addEventListener('focus', () => handleFocus());
      handleReady(frameWindow.cartpennyDevice);
    }
    frame.addEventListener('deviceready', connectDevice);
    return () => frame.removeEventListener('deviceready', connectDevice);
  }, []);

  return (
    <Box
      sx={{
        p: '18px 9px',
        maxHeight: 880,
        borderRadius: '32px',
        bgcolor: isHighlighted ? 'primary.dark' : '#303134',
        boxShadow: 6,
      }}>
      <Box
        component="iframe"
        ref={frameRef}
        title={title}
        src={url}
        allow="camera; clipboard-read; clipboard-write"
        sx={{
          display: 'block',
          width: 390,
          height: '100%',
          border: 0,
          borderRadius: '14px',
          bgcolor: 'background.default',
        }}
      />
    </Box>
  );
}
