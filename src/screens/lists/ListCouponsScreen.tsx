import {formatCents, type ShoppingList} from '@cartpenny/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import AllergenLabels from '../../components/lists/AllergenLabels';
import {useListAllergenIds} from '../../components/lists/useListAllergenIds';
import LoadState from '../../components/LoadState';
import OfferCard from '../../components/offers/OfferCard';
import OfflineBanner from '../../components/OfflineBanner';
import RetailerScopeBar from '../../components/retailers/RetailerScopeBar';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import StateView from '../../components/StateView';
import SummaryFigures from '../../components/SummaryFigures';
import {useAppStore} from '../../context/RuntimeContext';
import {useOfferActivation} from '../../hooks/useOfferActivation';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import type {StackScreenProps} from '../../navigation/types';
import {ACTIVATION_TASK_NAME, OFFER_TASK_NAME} from '../../stores/offerStore';
import ListDeals from './ListDeals';
import MissingList from './MissingList';
import RetailerPicker from './trip/RetailerPicker';
import {useList} from './useList';
import {useListOffers} from './useListOffers';
import {useRetailerFilter, useTripRetailer} from './useRetailerFilter';

const TASK_NAMES = [OFFER_TASK_NAME, ACTIVATION_TASK_NAME];

function CouponList({list}: {list: ShoppingList}): ReactElement {
  const {filteredList} = useRetailerFilter(list);
  const retailerId = useTripRetailer(list.id)?.id ?? null;
  const allergenIds = useListAllergenIds(list.id);
  const navigation = useNavigation();
  const sync = useSyncTasks(TASK_NAMES);
  const hasFeed = useAppStore('offers', state => state.hasFeed);
  const activateOffers = useOfferActivation();
  const offers = useListOffers(filteredList);
  const {matches = [], activatableOffers = []} = offers ?? {};

  return (
    <>
      {hasFeed && (
        <OfflineBanner
          message="Showing saved coupons."
          errorCode={sync.errorCode}
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={({offer}) => offer.id}
        contentContainerStyle={layoutStyles.cardList}
        refreshing={sync.isRefreshing}
        onRefresh={sync.refresh}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {retailerId ? (
              <Row isWrapping style={styles.retailer}>
                <AppText color="secondaryText">Shopping at</AppText>
                <RetailerPicker listId={list.id} retailerId={retailerId} />
              </Row>
            ) : (
              <RetailerScopeBar />
            )}
            {offers && matches.length > 0 && (
              <Card>
                <SummaryFigures
                  figures={[
                    {
                      label: 'Save up to',
                      value: formatCents(offers.totalCents),
                      color: 'success',
                    },
                    {
                      label: 'Activated',
                      value: `${offers.activatedCount} of ${matches.length}`,
                    },
                  ]}
                />
                <AppText variant="caption" color="secondaryText" isCentered>
                  For the quantities on your list. Each product you buy earns
                  one coupon.
                </AppText>
              </Card>
            )}
          </>
        }
        ListEmptyComponent={
          hasFeed && offers ? (
            <StateView
              icon="local-offer"
              title="No coupons for this list"
              message="Coupons show up here as soon as one matches an item."
              action={{
                label: 'Browse all offers',
                onPress: () =>
                  navigation.dispatch(
                    StackActions.popTo('Tabs', {screen: 'Offers'}),
                  ),
              }}
            />
          ) : (
            <LoadState
              subject="coupons"
              errorCode={hasFeed ? null : sync.errorCode}
              onRetry={sync.refresh}
            />
          )
        }
        ListFooterComponent={<ListDeals list={filteredList} />}
        renderItem={({item: match}) => (
          <OfferCard
            offer={match.offer}
            note={`For ${match.items.map(({text}) => text).join(', ')}`}
            onActivate={activateOffers}>
            {allergenIds.length > 0 && (
              <AllergenLabels
                name={match.offer.title}
                gtins={match.offer.productBarcodes}
                allergenIds={allergenIds}
              />
            )}
          </OfferCard>
        )}
      />
      {activatableOffers.length > 0 && (
        <ScreenFooter>
          <AppButton
            icon="done-all"
            title="Activate all"
            onPress={() => activateOffers(activatableOffers)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export default function ListCouponsScreen({
  route,
}: StackScreenProps<'ListCoupons'>): ReactElement {
  const list = useList(route.params.listId);
  return (
    <Screen>
      {list ? (
        <CouponList list={list} />
      ) : (
        <MissingList listId={route.params.listId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: 10},
  retailer: {paddingLeft: 4, marginVertical: -6},
});
