import {formatCents, type ReceiptAdjustment} from '@cartpenny/domain';
import {List, ListItem, ListItemButton, Typography} from '@mui/material';
import type {ReactElement} from 'react';

interface AdjustmentListProps {
  adjustments: ReceiptAdjustment[];
  selectedIndex: number | null;
  onSelect(index: number): void;
}

/** The discount, fee and tax rows as printed. Selecting one highlights it on the photo. */
export default function AdjustmentList({
  adjustments,
  selectedIndex,
  onSelect,
}: AdjustmentListProps): ReactElement | null {
  return adjustments.length === 0 ? null : (
    <List
      aria-label="Adjustments"
      disablePadding
      sx={{
        flexShrink: 0,
        maxHeight: 140,
        overflowY: 'auto',
        borderTop: 1,
        borderColor: 'divider',
      }}>
      {adjustments.map(({text, amountCents, isApplied}, index) => (
        <ListItem key={index} disablePadding>
          <ListItemButton
            selected={index === selectedIndex}
            sx={{gap: 1, px: 1.5, py: 0.5, color: 'text.secondary'}}
            onClick={() => onSelect(index)}>
            <Typography variant="body2" noWrap title={text}>
              {text}
            </Typography>
            <Typography
              variant="body2"
              sx={{
                ml: 'auto',
                flexShrink: 0,
                fontVariantNumeric: 'tabular-nums',
              }}>
              {isApplied ? formatCents(amountCents) : 'not counted'}
            </Typography>
          </ListItemButton>
        </ListItem>
      ))}
    </List>
  );
}
