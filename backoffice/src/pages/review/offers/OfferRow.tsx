import {
  formatCents,
  MAX_REJECT_REASON_LENGTH,
  OFFER_REFUSAL_PRESETS,
  type OfferDraft,
  type OfferEdit,
  type ReceiptLine,
  type ReviewOffer,
} from '@cartpenny/domain';
import ApproveIcon from '@mui/icons-material/Check';
import RefuseIcon from '@mui/icons-material/Close';
import {
  Autocomplete,
  Button,
  Card,
  Stack,
  TextField,
  ToggleButton,
  ToggleButtonGroup,
  Typography,
} from '@mui/material';
import {useRef, type ReactElement} from 'react';
import {REFUSAL_MESSAGES} from '../errorMessages';
import KeyHint from '../shortcuts/KeyHint';
import {useShortcut} from '../shortcuts/useShortcut';
import OfferEvidence from './OfferEvidence';
import UnitCountField from './UnitCountField';

const MAX_SHORTCUT_NUMBER = 9;
const BORDER_COLOR_BY_RESULT = {
  approved: 'success.main',
  refused: 'divider',
  undecided: 'warning.main',
};
const toggleStyle = {
  gap: 0.5,
  px: 1.25,
  py: 0.25,
  '&.Mui-selected': {color: 'text.primary'},
};

function describeClaim({
  claim,
  isDeclined,
  activation,
  maxPerUser,
}: ReviewOffer): string {
  const unclaimedText = isDeclined
    ? 'Deselected by the shopper'
    : 'Activated, not claimed';
  return `${claim ? 'Claimed' : unclaimedText} · used ${activation?.redeemedCount ?? 0} of ${maxPerUser}`;
}

interface OfferRowProps {
  draft: OfferDraft;
  edit: OfferEdit;
  /** Starts at 1, and is the offer's shortcut. */
  offerNumber: number;
  lines: ReceiptLine[];
  selectedLineIndex: number | null;
  onSelectLine(index: number): void;
  onEdit(changes: OfferEdit): void;
}

export default function OfferRow({
  draft,
  edit,
  offerNumber,
  lines,
  selectedLineIndex,
  onSelectLine,
  onEdit,
}: OfferRowProps): ReactElement {
  const {offer, result, refusal, lineIndexes} = draft;
  const isLineLinked = lineIndexes.some(index => index === selectedLineIndex);
  const toggleLineLink = (): void => {
    if (selectedLineIndex !== null) {
      onEdit(
        isLineLinked
          ? {
              lineIndexes: lineIndexes.filter(
                index => index !== selectedLineIndex,
              ),
              isApproved: undefined,
            }
          : {
              lineIndexes: [...lineIndexes, selectedLineIndex],
              isApproved: true,
            },
      );
    }
  };
  const rowRef = useRef<HTMLDivElement>(null);
  const toggleResult = (): void => {
    // Tab then reaches this offer's reason, and a row outside the view scrolls in.
    rowRef.current?.focus();
    if (!refusal) {
      onEdit({isApproved: result !== 'approved'});
    }
  };
  const isEnabled = offerNumber <= MAX_SHORTCUT_NUMBER;
  useShortcut(String(offerNumber), toggleResult, {isEnabled});
  useShortcut(`shift+${offerNumber}`, toggleLineLink, {isEnabled});

  return (
    <Card
      ref={rowRef}
      tabIndex={-1}
      role="group"
      aria-label={offer.title}
      sx={{
        flexShrink: 0,
        outline: 0,
        borderColor: BORDER_COLOR_BY_RESULT[result],
      }}>
      <Stack spacing={1} useFlexGap sx={{p: 1.5, overflowWrap: 'anywhere'}}>
        <div>
          <Stack direction="row" sx={{gap: 1, justifyContent: 'space-between'}}>
            <Typography sx={{fontWeight: 700}}>{offer.title}</Typography>
            <Typography
              color={result === 'approved' ? 'success' : 'textSecondary'}
              sx={{fontWeight: 700, flexShrink: 0}}>
              {formatCents((offer.activation ?? offer).amountCents)}
            </Typography>
          </Stack>
          <Typography variant="caption" component="p" color="textSecondary">
            {describeClaim(offer)}
          </Typography>
          <Typography variant="caption" component="p" color="textSecondary">
            {offer.terms}
          </Typography>
        </div>
        <OfferEvidence
          draft={draft}
          lines={lines}
          onSelectLine={onSelectLine}
        />
        {edit.isApproved &&
          lineIndexes.length === 0 &&
          offer.minQuantity > 1 && (
            <UnitCountField
              unitCount={draft.countedQuantity}
              onChange={countedQuantity => onEdit({countedQuantity})}
            />
          )}
        <Stack
          direction="row"
          sx={{alignItems: 'center', gap: 1, minHeight: 31}}>
          {refusal ? (
            <Typography variant="body2" color="error" sx={{fontWeight: 600}}>
              {REFUSAL_MESSAGES[refusal]}
            </Typography>
          ) : (
            <>
              <ToggleButtonGroup
                exclusive
                size="small"
                value={result}
                onChange={(_event, value) =>
                  value && onEdit({isApproved: value === 'approved'})
                }>
                <ToggleButton value="approved" color="success" sx={toggleStyle}>
                  <ApproveIcon
                    fontSize="small"
                    color={result === 'approved' ? 'success' : 'inherit'}
                  />
                  Approve
                </ToggleButton>
                <ToggleButton value="refused" color="error" sx={toggleStyle}>
                  <RefuseIcon
                    fontSize="small"
                    color={result === 'refused' ? 'error' : 'inherit'}
                  />
                  Refuse
                </ToggleButton>
              </ToggleButtonGroup>
              {isEnabled && <KeyHint label={String(offerNumber)} />}
            </>
          )}
          {selectedLineIndex !== null && (
            <Button
              size="small"
              sx={{ml: 'auto', flexShrink: 0}}
              onClick={toggleLineLink}>
              {isLineLinked ? 'Unlink line' : 'Link line'}
            </Button>
          )}
        </Stack>
        {result === 'refused' && !refusal && offer.claim && (
          <Autocomplete
            freeSolo
            openOnFocus
            selectOnFocus
            blurOnSelect
            disableClearable
            forcePopupIcon
            size="small"
            options={OFFER_REFUSAL_PRESETS}
            filterOptions={options => options}
            inputValue={edit.reason ?? draft.reason}
            onInputChange={(_event, reason, cause) =>
              cause !== 'reset' && onEdit({reason})
            }
            sx={{mt: 0.5}}
            renderInput={({slotProps, ...params}) => (
              <TextField
                {...params}
                label="Reason for the shopper"
                placeholder={draft.reason}
                slotProps={{
                  ...slotProps,
                  inputLabel: {...slotProps.inputLabel, shrink: true},
                  htmlInput: {
                    ...slotProps.htmlInput,
                    maxLength: MAX_REJECT_REASON_LENGTH,
                  },
                }}
              />
            )}
          />
        )}
      </Stack>
    </Card>
  );
}
