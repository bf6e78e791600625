import {
  formatCents,
  formatCount,
  MAX_RECEIPT_LINE_COUNT,
  sumLineAmounts,
  type ReceiptLine,
  type ReviewDraft,
} from '@cartpenny/domain';
import {Divider, List, Stack, Typography} from '@mui/material';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import ShortcutButton from '../shortcuts/ShortcutButton';
import {useShortcut} from '../shortcuts/useShortcut';
import LineDialog from './LineDialog';
import LineRow from './LineRow';

function SumRow({
  label,
  amountCents,
}: {
  label: string;
  amountCents: number;
}): ReactElement {
  return (
    <Stack
      direction="row"
      sx={{
        justifyContent: 'space-between',
        typography: 'body2',
        color: 'text.secondary',
      }}>
      <span>{label}</span>
      <span>{formatCents(amountCents)}</span>
    </Stack>
  );
}

interface LineListProps {
  draft: ReviewDraft;
  adjustmentCents: number;
  selectedIndex: number | null;
  onSelect(index: number | null): void;
  onChange(lines: ReceiptLine[]): void;
  onRemove(index: number): void;
}

export default function LineList({
  draft: {
    decision: {lines},
    offers,
  },
  adjustmentCents,
  selectedIndex,
  onSelect,
  onChange,
  onRemove,
  children,
}: PropsWithChildren<LineListProps>): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const options = {isEnabled: lines.length > 0, isRepeatable: true};
  useShortcut(
    'down',
    () => onSelect(((selectedIndex ?? -1) + 1) % lines.length),
    options,
  );
  useShortcut(
    'up',
    () => onSelect((selectedIndex || lines.length) - 1),
    options,
  );
  useShortcut('escape', () => onSelect(null));

  const getOfferTitles = (index: number): string =>
    offers
      .filter(
        ({result, lineIndexes}) =>
          result === 'approved' && lineIndexes.includes(index),
      )
      .map(({offer}) => offer.title)
      .join(', ');

  return (
    <>
      <Stack
        direction="row"
        sx={{alignItems: 'center', px: 1.5, py: 1, gap: 0.5}}>
        <Typography variant="h2" sx={{flexGrow: 1}}>
          Lines
        </Typography>
        <ShortcutButton
          shortcut="E"
          size="small"
          disabled={selectedIndex === null}
          onClick={() => setEditedIndex(selectedIndex)}>
          Edit
        </ShortcutButton>
        <ShortcutButton
          shortcut="X"
          size="small"
          disabled={selectedIndex === null}
          onClick={() => onRemove(selectedIndex!)}>
          Remove
        </ShortcutButton>
        <ShortcutButton
          shortcut="N"
          size="small"
          disabled={lines.length >= MAX_RECEIPT_LINE_COUNT}
          onClick={() => setEditedIndex(lines.length)}>
          Add
        </ShortcutButton>
      </Stack>
      {lines.length === 0 ? (
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{flex: 1, px: 1.5}}>
          No lines were read. You can approve offers from the photo without
          adding any.
        </Typography>
      ) : (
        <List
          aria-label="Lines"
          disablePadding
          sx={{flex: 1, overflowY: 'auto'}}>
          {lines.map((line, index) => (
            <LineRow
              key={index}
              line={line}
              index={index}
              isSelected={index === selectedIndex}
              isTabStop={index === (selectedIndex ?? 0)}
              offerTitles={getOfferTitles(index)}
              onSelect={onSelect}
              onEdit={setEditedIndex}
            />
          ))}
        </List>
      )}
      {children}
      <Divider />
      <Stack spacing={0.5} sx={{p: 1.5}}>
        <SumRow
          label={formatCount(lines.length, 'line')}
          amountCents={sumLineAmounts(lines)}
        />
        <SumRow label="Tax, fees and discounts" amountCents={adjustmentCents} />
      </Stack>
      {editedIndex !== null && (
        <LineDialog
          line={lines[editedIndex]}
          onSave={line => {
            onChange(lines.toSpliced(editedIndex, 1, line));
            onSelect(editedIndex);
            setEditedIndex(null);
          }}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
