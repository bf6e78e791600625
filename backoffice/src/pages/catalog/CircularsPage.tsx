import {formatDate, formatShortDate, type CatalogDeal} from '@cartpenny/domain';
import NewspaperIcon from '@mui/icons-material/Newspaper';
import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {api} from '../../api';
import CatalogList from './components/CatalogList';
import ConfirmedAction from './components/ConfirmedAction';
import type {TableColumn} from '../../components/DataTable';
import DealDialog from './DealDialog';
import OfferThumbnail, {getOfferImageUrl} from './offers/OfferThumbnail';

const COLUMNS: TableColumn<CatalogDeal>[] = [
  {
    heading: 'Product',
    renderCell: ({title, imageKey}) => (
      <Stack direction="row" spacing={1.5} sx={{alignItems: 'center'}}>
        <OfferThumbnail
          imageUrl={imageKey && getOfferImageUrl(imageKey)}
          size={36}
        />
        <b>{title}</b>
      </Stack>
    ),
  },
  {heading: 'Price', renderCell: ({priceText}) => priceText},
  {heading: 'Retailer', renderCell: ({retailerName}) => retailerName},
  {
    heading: 'Dates',
    renderCell: ({weekStart, weekEnd}) =>
      `${formatShortDate(weekStart)} – ${formatDate(weekEnd)}`,
  },
];

export default function CircularsPage(): ReactElement {
  return (
    <CatalogList
      title="Circulars"
      recordType="deal"
      Icon={NewspaperIcon}
      Editor={DealDialog}
      columns={COLUMNS}
      fetchPage={api.catalog.listDeals}
      getName={row => row.title}
      renderAction={row => (
        <ConfirmedAction
          verb="Delete"
          recordName={row.title}
          consequence="Shoppers will no longer see it in the circular."
          sendChange={() => api.catalog.deleteDeal({params: {id: row.id}})}
        />
      )}
    />
  );
}
