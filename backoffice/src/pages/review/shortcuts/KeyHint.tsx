import {Box} from '@mui/material';
import type {ReactElement} from 'react';

const keyStyle = {
  display: 'inline-block',
  flexShrink: 0,
  minWidth: 20,
  px: 0.5,
  border: '1px solid color-mix(in srgb, currentColor 45%, transparent)',
  borderRadius: '4px',
  fontFamily: 'inherit',
  fontSize: 12,
  fontWeight: 600,
  lineHeight: '18px',
  textAlign: 'center',
};

interface KeyHintProps {
  label: string;
  /** Set where no control announces the key through `aria-keyshortcuts`. */
  isAnnounced?: boolean;
}

export default function KeyHint({
  label,
  isAnnounced,
}: KeyHintProps): ReactElement {
  return (
    <Box component="kbd" aria-hidden={!isAnnounced} sx={keyStyle}>
      {label}
    </Box>
  );
}
