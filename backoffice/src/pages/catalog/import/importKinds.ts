import type {ImportKind} from '@cartpenny/domain';
import circularsTemplateUrl from '../templates/circulars.csv?url';
import offersTemplateUrl from '../templates/offers.csv?url';
import retailersTemplateUrl from '../templates/retailers.csv?url';
import storesTemplateUrl from '../templates/stores.csv?url';

export const IMPORT_KIND_DETAILS: Record<
  ImportKind,
  {label: string; templateUrl: string; note: string}
> = {
  retailers: {
    label: 'Retailers',
    templateUrl: retailersTemplateUrl,
    note: 'Import retailers first: the other files refer to them by name. Add logos under Retailers afterwards.',
  },
  offers: {
    label: 'Offers',
    templateUrl: offersTemplateUrl,
    note: 'Add images under Offers afterwards. A later import keeps them.',
  },
  stores: {
    label: 'Stores',
    templateUrl: storesTemplateUrl,
    note: "USDA's SNAP retailer file also works as it is. Its stores are matched to your retailers by name, and the rest are skipped.",
  },
  circulars: {
    label: 'Circulars',
    templateUrl: circularsTemplateUrl,
    note: 'One row for each deal. A file can hold several retailers and weeks. Add images under Circulars afterwards.',
  },
};
