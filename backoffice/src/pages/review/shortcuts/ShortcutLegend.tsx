import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import KeyHint from './KeyHint';

/** The shortcuts that no button or field shows. */
const KEYS_BY_ACTION = {
  Zoom: ['+', '−', '0'],
  Rotate: ['[', ']'],
  'Change photo': ['←', '→'],
  'Select line': ['↑', '↓'],
  'Approve or refuse offer': ['1–9'],
  'Link line to offer': ['Shift', '1–9'],
  'Leave field': ['Enter'],
};

export default function ShortcutLegend(): ReactElement {
  return (
    <Stack
      component="ul"
      aria-label="Keyboard shortcuts"
      direction="row"
      sx={{
        m: 0,
        p: 0,
        pt: 1.5,
        columnGap: 3,
        flexWrap: 'wrap',
        typography: 'caption',
        color: 'text.secondary',
      }}>
      {Object.entries(KEYS_BY_ACTION).map(([action, keys]) => (
        <Stack
          key={action}
          component="li"
          direction="row"
          sx={{alignItems: 'center', gap: 0.5}}>
          {keys.map(key => (
            <KeyHint key={key} label={key} isAnnounced />
          ))}
          {action}
        </Stack>
      ))}
    </Stack>
  );
}
