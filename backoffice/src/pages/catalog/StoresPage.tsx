import {formatStoreAddress, type CatalogStore} from '@cartpenny/domain';
import PlaceIcon from '@mui/icons-material/Place';
import type {ReactElement} from 'react';
import {api} from '../../api';
import CatalogList from './components/CatalogList';
import ConfirmedAction from './components/ConfirmedAction';
import type {TableColumn} from '../../components/DataTable';
import StoreDialog from './StoreDialog';

const COLUMNS: TableColumn<CatalogStore>[] = [
  {heading: 'Store', renderCell: ({name}) => <b>{name}</b>},
  {heading: 'Retailer', renderCell: ({retailerName}) => retailerName},
  {heading: 'Number', renderCell: ({externalId}) => externalId},
  {heading: 'Address', renderCell: formatStoreAddress},
  {
    heading: 'Coordinates',
    renderCell: ({lat, lng}) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
  },
];

/** Many stores share their retailer's name. */
function describeStore({name, address}: CatalogStore): string {
  return address ? `${name} at ${address}` : name;
}

export default function StoresPage(): ReactElement {
  return (
    <CatalogList
      title="Stores"
      recordType="store"
      Icon={PlaceIcon}
      Editor={StoreDialog}
      columns={COLUMNS}
      fetchPage={api.catalog.listStores}
      getName={describeStore}
      renderAction={row => (
        <ConfirmedAction
          verb="Delete"
          recordName={describeStore(row)}
          consequence="Shoppers will no longer see it on the map. A file that still lists it adds it again."
          sendChange={() => api.catalog.deleteStore({params: {id: row.id}})}
        />
      )}
    />
  );
}
