import {
  formatCount,
  getRegionName,
  type CatalogRetailer,
} from '@cartpenny/domain';
import StorefrontIcon from '@mui/icons-material/Storefront';
import {Avatar, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {api} from '../../api';
import CatalogList from './components/CatalogList';
import ConfirmedAction from './components/ConfirmedAction';
import type {TableColumn} from '../../components/DataTable';
import {getOfferImageUrl} from './offers/OfferThumbnail';
import RetailerDialog from './RetailerDialog';

function renderRetailer({name, logoKey, color}: CatalogRetailer): ReactElement {
  return (
    <Stack direction="row" spacing={1.5} sx={{alignItems: 'center'}}>
      <Avatar
        aria-hidden
        alt=""
        src={logoKey ? getOfferImageUrl(logoKey) : undefined}
        sx={({palette}) => ({
          bgcolor: color ?? palette.primary.main,
          color: palette.getContrastText(color ?? palette.primary.main),
        })}>
        <StorefrontIcon />
      </Avatar>
      <b>{name}</b>
    </Stack>
  );
}

const COLUMNS: TableColumn<CatalogRetailer>[] = [
  {heading: 'Retailer', renderCell: renderRetailer},
  {
    heading: 'Regions',
    renderCell: ({regions}) => regions.map(getRegionName).join(', '),
  },
  {heading: 'Other names', renderCell: ({aliases}) => aliases.join(' · ')},
  {
    heading: 'Stores',
    align: 'right',
    renderCell: ({storeCount}) => storeCount.toLocaleString(),
  },
];

export default function RetailersPage(): ReactElement {
  return (
    <CatalogList
      title="Retailers"
      recordType="retailer"
      Icon={StorefrontIcon}
      Editor={RetailerDialog}
      columns={COLUMNS}
      hasRetailerFilter={false}
      fetchPage={api.catalog.listRetailers}
      getName={row => row.name}
      renderAction={row => (
        <ConfirmedAction
          verb="Delete"
          recordName={row.name}
          consequence={`This also deletes its circular deals and ${formatCount(row.storeCount, 'store')}. It cannot be undone.`}
          sendChange={() => api.catalog.deleteRetailer({params: {id: row.id}})}
        />
      )}
    />
  );
}
