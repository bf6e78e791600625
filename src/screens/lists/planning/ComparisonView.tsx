import {formatCount, type RetailerComparison} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import ScreenFooter from '../../../components/ScreenFooter';
import type {SyncControl} from '../../../hooks/useSyncTasks';
import SectionHeading from '../detail/SectionHeading';
import type {RetailerGetter} from './comparisonTexts';
import ItemPriceCard from './ItemPriceCard';
import RetailerRanking from './RetailerRanking';
import SplitCard from './SplitCard';
import type {PlanActions} from './usePlanActions';

interface ComparisonViewProps {
  /** Must have a retailer. */
  comparison: RetailerComparison;
  actions: PlanActions;
  sync: SyncControl;
  getRetailer: RetailerGetter;
  onEditRetailers(): void;
}

export default function ComparisonView({
  comparison,
  actions,
  sync,
  getRetailer,
  onEditRetailers,
}: ComparisonViewProps): ReactElement {
  const {items, totals, split} = comparison;
  const [selectedId, setSelectedId] = useState<string>();
  const total =
    totals.find(({retailerId}) => retailerId === selectedId) ?? totals[0]!;
  const {name} = getRetailer(total.retailerId);
  const inactiveOfferCount = actions.listInactiveOffers(total.purchases).length;
  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({item}) => item.id}
        initialNumToRender={4}
        contentContainerStyle={layoutStyles.cardList}
        refreshing={sync.isRefreshing}
        onRefresh={sync.refresh}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <RetailerRanking
              comparison={comparison}
              selectedId={total.retailerId}
              getRetailer={getRetailer}
              onSelect={setSelectedId}
            />
            {split && (
              <SplitCard
                split={split}
                items={items}
                inactiveOfferCount={
                  actions.listInactiveOffers(split.purchases).length
                }
                getRetailer={getRetailer}
                onApply={() => actions.applySplit(split)}
              />
            )}
            <SectionHeading title={`Prices at ${name}`}>
              <ActionPill
                icon="edit"
                title="My stores"
                label="Edit my stores"
                onPress={onEditRetailers}
              />
            </SectionHeading>
          </>
        }
        renderItem={({item}) => (
          <ItemPriceCard
            comparableItem={item}
            total={total}
            totals={totals}
            getRetailer={getRetailer}
          />
        )}
        ListFooterComponent={
          <AppText variant="caption" color="secondaryText" isCentered>
            A price is this week&apos;s sale, or else what you last paid at that
            store, before tax. Different sizes are compared by unit price.
          </AppText>
        }
      />
      <ScreenFooter>
        <AppButton
          icon="storefront"
          title={`Shop at ${name}`}
          onPress={() => actions.chooseRetailer(total, comparison)}
        />
        {inactiveOfferCount > 0 && (
          <AppText variant="caption" color="secondaryText" isCentered>
            Also activates {formatCount(inactiveOfferCount, 'offer')}.
          </AppText>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({header: {gap: 10, marginBottom: -10}});
