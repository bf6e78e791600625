import {partition} from 'es-toolkit/array/partition';
import type {ReactElement} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import AppText from '../AppText';
import Row from '../Row';
import RetailerLogo from './RetailerLogo';

const MAX_LOGO_COUNT = 4;

/** Small logos of those of `retailerIds` that are in the shopper's region, their own stores first. */
export default function RetailerLogoRow({
  retailerIds,
}: {
  retailerIds: string[];
}): ReactElement {
  const region = useAppStore('session', state => state.region);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const favorites = useAppStore(
    'preferences',
    state => state.favoriteRetailers,
  );
  const retailers = partition(
    retailerIds
      .flatMap(id => retailersById[id] ?? [])
      .filter(({regions}) => regions.includes(region)),
    ({id}) => favorites.has(id),
  ).flat();
  return (
    <Row aria-hidden gap={3}>
      {retailers.slice(0, MAX_LOGO_COUNT).map(retailer => (
        <RetailerLogo key={retailer.id} retailer={retailer} size={20} />
      ))}
      {retailers.length > MAX_LOGO_COUNT && (
        <AppText
          variant="caption"
          color="secondaryText"
          allowFontScaling={false}>
          +{retailers.length - MAX_LOGO_COUNT}
        </AppText>
      )}
    </Row>
  );
}
