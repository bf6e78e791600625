import type {ReviewOffer} from '@cartpenny/domain';
import {Autocomplete} from '@mui/material';
import type {ReactElement} from 'react';
import ShortcutTextField from '../shortcuts/ShortcutTextField';

interface OfferPickerProps {
  label: string;
  shortcut?: string;
  offers: ReviewOffer[];
  onPick(offer: ReviewOffer): void;
}

export default function OfferPicker({
  label,
  shortcut,
  offers,
  onPick,
}: OfferPickerProps): ReactElement {
  return (
    <Autocomplete
      autoHighlight
      openOnFocus
      blurOnSelect
      size="small"
      options={offers}
      getOptionKey={({id}) => id}
      getOptionLabel={({title}) => title}
      noOptionsText="No activated offer has that name"
      value={null}
      onChange={(_event, offer) => offer && onPick(offer)}
      renderInput={params => (
        <ShortcutTextField
          {...params}
          shortcut={shortcut}
          label={`${label} (${offers.length})`}
        />
      )}
    />
  );
}
