import {
  formatDecimalAmount,
  getPaidCents,
  type ReceiptLine,
} from '@cartpenny/domain';
import OfferIcon from '@mui/icons-material/LocalOffer';
import {ListItem, ListItemButton, Typography} from '@mui/material';
import {memo, type ReactElement} from 'react';

interface LineRowProps {
  line: ReceiptLine;
  index: number;
  isSelected: boolean;
  isTabStop: boolean;
  /** The titles of the approved offers that the line supports. */
  offerTitles: string;
  onSelect(index: number): void;
  onEdit(index: number): void;
}

function scrollToRow(row: HTMLElement | null): void {
  row?.scrollIntoView({block: 'nearest'});
}

function LineRow({
  line,
  index,
  isSelected,
  isTabStop,
  offerTitles,
  onSelect,
  onEdit,
}: LineRowProps): ReactElement {
  return (
    <ListItem disablePadding ref={isSelected ? scrollToRow : undefined}>
      <ListItemButton
        selected={isSelected}
        aria-current={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        sx={{gap: 1, px: 1.5, py: 0.5}}
        onClick={() => onSelect(index)}
        onDoubleClick={() => onEdit(index)}>
        <Typography
          variant="body2"
          noWrap
          title={line.description}
          sx={{fontWeight: offerTitles ? 700 : 400}}>
          {line.quantity > 1 && `${line.quantity} × `}
          {line.description}
        </Typography>
        {offerTitles && (
          <OfferIcon
            color="success"
            titleAccess={offerTitles}
            sx={{fontSize: 16}}
          />
        )}
        <Typography
          variant="body2"
          sx={{ml: 'auto', flexShrink: 0, fontVariantNumeric: 'tabular-nums'}}>
          {Boolean(line.discountCents) && (
            <Typography
              component="span"
              variant="caption"
              color="textSecondary"
              sx={{mr: 1}}>
              paid {formatDecimalAmount(getPaidCents(line))}
            </Typography>
          )}
          {formatDecimalAmount(line.amountCents)}
        </Typography>
      </ListItemButton>
    </ListItem>
  );
}

export default memo(LineRow);
