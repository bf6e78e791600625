import type {ReactElement} from 'react';
import LoadState from '../../../components/LoadState';
import StateView from '../../../components/StateView';
import type {ProductLookup} from '../../../stores/productStore';

interface MissingProductProps {
  /** Undefined while loading. */
  lookup: Exclude<ProductLookup, {status: 'found'}> | undefined;
  onRetry(): void;
}

/** Says why there are no product facts to show. */
export default function MissingProduct({
  lookup,
  onRetry,
}: MissingProductProps): ReactElement {
  switch (lookup?.status) {
    case 'no_data':
      return (
        <StateView
          icon="search-off"
          title="No product data for this code"
          message="You can still give it a name and add it to a list."
        />
      );
    case 'store_label':
      return (
        <StateView
          icon="scale"
          title="Store label"
          message="The store printed this code for its own use, so it has no product details. Check the package for ingredients and allergens."
        />
      );
    case 'offline':
      return (
        <StateView
          icon="cloud-off"
          title="You're offline"
          message="This product's details will load when you're back online."
          action={{label: 'Retry', onPress: onRetry}}
        />
      );
    default:
      return lookup?.isRetryScheduled ? (
        <StateView
          icon="hourglass-empty"
          title="This one needs a minute"
          message="We can only look up a few new products at a time. We'll try again automatically."
        />
      ) : (
        <LoadState
          subject="this product"
          errorCode={lookup?.errorCode ?? null}
          onRetry={onRetry}
        />
      );
  }
}
