import {AISLES, findAisle, type CircularDeal} from '@cartpenny/domain';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import AddDealSheet from '../../components/lists/AddDealSheet';
import LoadState from '../../components/LoadState';
import {useCircularSync} from '../../components/offers/useCircularSync';
import OfflineBanner from '../../components/OfflineBanner';
import FoodPicture from '../../components/pictures/FoodPicture';
import RetailerBanner from '../../components/retailers/RetailerBanner';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import type {StackScreenProps} from '../../navigation/types';
import DealCard from './circulars/DealCard';
import {describeCircular} from './circulars/describeCircular';

function groupByAisle(
  deals: CircularDeal[],
): {key: (typeof AISLES)[number]['id']; title: string; data: CircularDeal[]}[] {
  const {compare} = new Intl.Collator('en');
  const aisles = deals.map(({title}) => findAisle(title));
  return AISLES.map(aisle => ({
    key: aisle.id,
    title: aisle.label,
    data: deals
      .filter((_deal, index) => aisles[index] === aisle)
      .sort((left, right) => compare(left.title, right.title)),
  })).filter(({data}) => data.length > 0);
}

export default function CircularScreen({
  navigation,
  route,
}: StackScreenProps<'Circular'>): ReactElement {
  const {retailerId} = route.params;
  const retailer = useAppStore(
    'offers',
    state => state.retailersById[retailerId],
  );
  const deals = useAppStore(
    'circulars',
    state => state.dealsByRetailerId[retailerId],
  );
  const circular = useAppStore(
    'circulars',
    state => state.circularsByRetailerId[retailerId],
  );
  const isLoaded =
    useAppStore('circulars', state => state.hasFeed) &&
    (!circular || deals !== undefined);
  const recordOpenedCircular = useAction(
    useAppStore('offerView', state => state.recordOpenedCircular),
  );
  // Recording the retailer downloads its deals.
  useEffect(() => {
    void recordOpenedCircular(retailerId);
  }, [recordOpenedCircular, retailerId]);
  const sync = useCircularSync();
  const sections = useMemo(() => groupByAisle(deals ?? []), [deals]);
  const [dealToAdd, setDealToAdd] = useState<CircularDeal | null>(null);

  return (
    <Screen>
      {retailer && circular && (
        <RetailerBanner
          retailer={retailer}
          subtitle={describeCircular(circular)}
        />
      )}
      {isLoaded && (
        <OfflineBanner
          message="Showing saved deals."
          errorCode={sync.errorCode}
        />
      )}
      <SectionList
        sections={sections}
        renderSectionHeader={({section}) => (
          <Row style={styles.aisle}>
            <FoodPicture aisleId={section.key} size={28} isPlain />
            <AppText
              variant="heading"
              role="heading"
              style={layoutStyles.shrink}>
              {section.title}
            </AppText>
          </Row>
        )}
        renderItem={({item}) => (
          <DealCard deal={item} isRetailerShown={false} onAdd={setDealToAdd} />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={layoutStyles.cardList}
        refreshing={sync.isRefreshing}
        onRefresh={sync.refresh}
        ListEmptyComponent={
          isLoaded ? (
            <StateView
              icon="newspaper"
              title="No deals this week"
              message="This store hasn't posted a new circular yet."
              action={{
                label: 'See other circulars',
                onPress: () =>
                  navigation.popTo('Tabs', {
                    screen: 'Offers',
                    params: {section: 'circulars'},
                  }),
              }}
            />
          ) : (
            <LoadState
              subject="this circular"
              errorCode={sync.errorCode}
              onRetry={sync.refresh}
            />
          )
        }
      />
      {dealToAdd && (
        <AddDealSheet deal={dealToAdd} onClose={() => setDealToAdd(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({aisle: {paddingLeft: 4}});
