import {
  formatCents,
  formatDate,
  formatShortDate,
  OFFER_CATEGORY_LABELS,
  OFFER_PHASES,
  type CatalogOffer,
  type OfferPhase,
} from '@cartpenny/domain';
import LocalOfferIcon from '@mui/icons-material/LocalOffer';
import {Chip, Stack, Typography, type ChipProps} from '@mui/material';
import type {ReactElement} from 'react';
import {api} from '../../api';
import CatalogList from './components/CatalogList';
import ConfirmedAction from './components/ConfirmedAction';
import type {TableColumn} from './components/DataTable';
import OfferDialog from './offers/OfferDialog';
import {getOfferDates} from './offers/offerForm';
import OfferThumbnail, {getOfferImageUrl} from './offers/OfferThumbnail';

const PHASE_CHIPS: Record<
  OfferPhase,
  {label: string; color: ChipProps['color']}
> = {
  live: {label: 'Live', color: 'success'},
  scheduled: {label: 'Scheduled', color: 'info'},
  ended: {label: 'Ended', color: 'default'},
};
const PHASE_OPTIONS = OFFER_PHASES.map(value => ({
  value,
  label: PHASE_CHIPS[value].label,
}));

const COLUMNS: TableColumn<CatalogOffer>[] = [
  {
    heading: 'Offer',
    renderCell: ({imageKey, title, category, cashBack}) => (
      <Stack direction="row" spacing={1.5} sx={{alignItems: 'center'}}>
        <OfferThumbnail
          imageUrl={imageKey && getOfferImageUrl(imageKey)}
          size={44}
        />
        <div>
          <b>{title}</b>
          <Typography variant="body2" color="textSecondary">
            {OFFER_CATEGORY_LABELS[category]} ·{' '}
            {cashBack ? 'Cash back' : 'Checkout coupon'}
          </Typography>
        </div>
      </Stack>
    ),
  },
  {
    heading: 'Amount',
    align: 'right',
    renderCell: ({amountCents}) => formatCents(amountCents),
  },
  {
    heading: 'Status',
    renderCell: ({phase}) => (
      <Chip size="small" variant="outlined" {...PHASE_CHIPS[phase]} />
    ),
  },
  {
    heading: 'Dates',
    renderCell: offer => {
      const {startsAt, endsAt} = getOfferDates(offer);
      return `${formatShortDate(startsAt)} – ${formatDate(endsAt)}`;
    },
  },
  {
    heading: 'Activations',
    align: 'right',
    renderCell: ({activationCount}) => activationCount.toLocaleString(),
  },
  // A checkout coupon is redeemed at the retailer, which reports nothing back.
  {
    heading: 'Redemptions',
    align: 'right',
    renderCell: ({cashBack, redemptionCount}) =>
      cashBack ? redemptionCount.toLocaleString() : '–',
  },
  {
    heading: 'Cost',
    align: 'right',
    renderCell: ({cashBack, costCents}) =>
      cashBack ? <b>{formatCents(costCents)}</b> : '–',
  },
];

export default function OffersPage(): ReactElement {
  return (
    <CatalogList
      title="Offers"
      recordType="offer"
      Icon={LocalOfferIcon}
      Editor={OfferDialog}
      columns={COLUMNS}
      phaseOptions={PHASE_OPTIONS}
      fetchPage={api.catalog.listOffers}
      getName={row => row.title}
      renderAction={({id, title, phase}) =>
        phase !== 'ended' && (
          <ConfirmedAction
            verb="End"
            recordName={title}
            consequence="It leaves the app now. Shoppers who activated it can still claim purchases made up to today."
            sendChange={() => api.catalog.endOffer({params: {id}})}
          />
        )
      }
    />
  );
}
