import {
  formatCents,
  formatDate,
  getCalendarDate,
  parseAmountCents,
  parseTypedDate,
  type PurchaseValues,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Autocomplete, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import ParsedTextField from './ParsedTextField';
import {useRetailers} from './reviewQueries';
import ShortcutTextField from './shortcuts/ShortcutTextField';

interface PurchaseFieldsProps {
  receipt: StaffReceipt;
  values: PurchaseValues;
  hasShortcuts?: boolean;
  onChange(changes: Partial<PurchaseValues>): void;
}

export default function PurchaseFields({
  receipt,
  values: {retailerId, purchaseDate, totalCents},
  hasShortcuts,
  onChange,
}: PurchaseFieldsProps): ReactElement {
  const retailers = useRetailers();
  const submissionDate = getCalendarDate(receipt.submittedAt, receipt.timeZone);

  return (
    <Stack spacing={2}>
      <Autocomplete
        autoHighlight
        blurOnSelect={hasShortcuts}
        options={retailers}
        getOptionLabel={({name}) => name}
        noOptionsText="No such store"
        size="small"
        value={retailers.find(({id}) => id === retailerId) ?? null}
        onChange={(_event, retailer) =>
          onChange({retailerId: retailer?.id ?? null})
        }
        renderInput={params => (
          <ShortcutTextField
            {...params}
            label="Store"
            shortcut={hasShortcuts ? 'M' : undefined}
          />
        )}
      />
      <Stack direction="row" spacing={1.5}>
        <ParsedTextField
          label="Date"
          shortcut={hasShortcuts ? 'D' : undefined}
          formattedValue={formatDate(purchaseDate)}
          errorMessage="Enter month/day/year"
          parseText={text => parseTypedDate(text, submissionDate) ?? undefined}
          onChange={value => onChange({purchaseDate: value})}
        />
        <ParsedTextField
          label="Total"
          shortcut={hasShortcuts ? 'T' : undefined}
          formattedValue={totalCents === null ? '' : formatCents(totalCents)}
          errorMessage="Enter an amount, like 54.20"
          parseText={text =>
            text.trim() === '' ? null : (parseAmountCents(text) ?? undefined)
          }
          onChange={value => onChange({totalCents: value})}
        />
      </Stack>
    </Stack>
  );
}
