import {Typography} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';

/** Adds the end of the id, because successive runs of an offer share their title. */
export default function OfferLabel({
  offerId,
  children,
}: PropsWithChildren<{offerId: string}>): ReactElement {
  return (
    <>
      {children}{' '}
      <Typography
        variant="caption"
        color="textSecondary"
        title={`Offer id ${offerId}`}>
        …{offerId.slice(-6)}
      </Typography>
    </>
  );
}
