import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import {layoutStyles} from '../../components/layoutStyles';
import LoadState from '../../components/LoadState';
import OfferCard from '../../components/offers/OfferCard';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import TabHeader from '../../components/TabHeader';
import {useAppStore} from '../../context/RuntimeContext';
import {useOfferActivation} from '../../hooks/useOfferActivation';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import {ACTIVATION_TASK_NAME, OFFER_TASK_NAME} from '../../stores/offerStore';

const TASK_NAMES = [OFFER_TASK_NAME, ACTIVATION_TASK_NAME];

export default function OffersScreen(): ReactElement {
  const offers = useAppStore('offers', state => state.offers);
  const hasFeed = useAppStore('offers', state => state.hasFeed);
  const sync = useSyncTasks(TASK_NAMES);
  const handleActivate = useOfferActivation();

  return (
    <Screen>
      <TabHeader title="Offers" />
      {hasFeed && (
        <OfflineBanner
          message="Showing saved offers."
          errorCode={sync.errorCode}
        />
      )}
      <FlatList
        data={offers}
        renderItem={({item}) => (
          <OfferCard offer={item} onActivate={handleActivate} />
        )}
        contentContainerStyle={layoutStyles.cardList}
        refreshing={sync.isRefreshing}
        onRefresh={sync.refresh}
        ListEmptyComponent={
          hasFeed ? (
            <StateView
              icon="local-offer"
              title="No offers right now"
              message="New offers arrive every week."
            />
          ) : (
            <LoadState
              subject="offers"
              errorCode={sync.errorCode}
              onRetry={sync.refresh}
            />
          )
        }
      />
    </Screen>
  );
}
