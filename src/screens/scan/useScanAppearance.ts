import {isLoyaltyCard, type Retailer} from '@cartpenny/domain';
import {useAppStore} from '../../context/RuntimeContext';
import type {Scan} from '../../stores/scanStore';
import {getContentAppearance, type ContentAppearance} from './contentTypes';

interface ScanAppearance extends ContentAppearance {
  /** The shopper's name for the scan, or else its retailer's. */
  name: string | null;
  retailer: Retailer | undefined;
}

export function useScanAppearance(scan: Scan): ScanAppearance {
  const retailer = useAppStore(
    'offers',
    state => state.retailersById[scan.retailerId ?? ''],
  );
  const cardLabel =
    scan.name && retailer ? `${retailer.name} card` : 'Loyalty card';
  return {
    ...(isLoyaltyCard(scan)
      ? {label: cardLabel, icon: 'credit-card'}
      : getContentAppearance(scan.content)),
    name: scan.name ?? retailer?.name ?? null,
    retailer,
  };
}
