import type {ReactElement} from 'react';
import Notice from '../../../components/Notice';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

/** Names the offer whose stores are shown. */
export default function OfferFilterNotice(): ReactElement | null {
  const {offer, selectOffer} = useAppStore('storeLocator', state => state);
  const handleSelect = useAction(selectOffer);
  return (
    offer && (
      <Notice
        tone="info"
        icon="local-offer"
        message={`Only stores for ${offer.title}`}
        action={{label: 'Show all', onPress: () => handleSelect(null)}}
      />
    )
  );
}
