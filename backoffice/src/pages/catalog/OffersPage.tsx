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
import type {TableColumn} from '../../components/DataTable';
import BudgetMeter from './offers/BudgetMeter';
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
const FULL_CHIP = {label: 'Full', color: 'warning'} as const;
const PHASE_OPTIONS = OFFER_PHASES.map(value => ({
  value,
  label: PHASE_CHIPS[value].label,
}));

const COLUMNS: TableColumn<CatalogOffer>[] = [
  {
    heading: 'Offer',
    renderCell: ({imageKey, title, category, cashBack, reviewMode}) => (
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
            {cashBack && reviewMode === 'automatic' && ' · Automatic'}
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
    renderCell: ({phase, isFull}) => (
      <Chip
        size="small"
        variant="outlined"
        {...(isFull && phase === 'live' ? FULL_CHIP : PHASE_CHIPS[phase])}
      />
    ),
  },
  {
    heading: 'Dates',
    renderCell: offer => {
      const {startsAt, endsAt} = getOfferDates(offer);
      return (
        <Typography variant="body2" noWrap>
          {formatShortDate(startsAt)} – <br />
          {formatDate(endsAt)}
        </Typography>
      );
    },
  },
  {
    heading: 'Activations',
    align: 'right',
    renderCell: ({activationCount, maxActivationCount}) =>
      [activationCount, maxActivationCount ?? []]
        .flat()
        .map(count => count.toLocaleString())
        .join(' of '),
  },
  // A checkout coupon is redeemed at the retailer, which reports nothing back.
  {
    heading: 'Redemptions',
    align: 'right',
    renderCell: ({cashBack, redemptionCount}) =>
      cashBack ? redemptionCount.toLocaleString() : '–',
  },
  {
    heading: 'Spent',
    align: 'right',
    renderCell: ({cashBack, costCents}) =>
      cashBack ? <b>{formatCents(costCents)}</b> : '–',
  },
  {
    heading: 'In review',
    align: 'right',
    renderCell: ({cashBack, inReviewCents}) =>
      cashBack ? formatCents(inReviewCents) : '–',
  },
  {
    heading: 'Worst case',
    align: 'right',
    renderCell: ({cashBack, worstCaseCents}) =>
      cashBack ? formatCents(worstCaseCents) : '–',
  },
  {
    heading: 'Budget',
    align: 'right',
    renderCell: offer => (offer.cashBack ? <BudgetMeter offer={offer} /> : '–'),
  },
];

function describeEnd({phase, cashBack, activationCount}: CatalogOffer): string {
  if (phase === 'scheduled' && activationCount === 0) {
    return 'It will not start. A new last day schedules it again.';
  }
  const remainingUse = cashBack
    ? 'claim purchases made up to today'
    : 'use their code today';
  return `${phase === 'live' ? 'It leaves the app now.' : 'It still runs for shoppers who activated it before its dates changed.'} Shoppers who activated it are told, and can still ${remainingUse}.`;
}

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
      renderAction={offer =>
        offer.isEndable && (
          <ConfirmedAction
            verb="End"
            recordName={offer.title}
            consequence={describeEnd(offer)}
            sendChange={() => api.catalog.endOffer({params: {id: offer.id}})}
          />
        )
      }
    />
  );
}
