import {formatCount} from '@cartpenny/domain';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import ChipScroller from '../../components/ChipScroller';
import ChoiceChip from '../../components/ChoiceChip';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import QueryLoadState from '../../components/QueryLoadState';
import RetailerLogo from '../../components/retailers/RetailerLogo';
import Screen from '../../components/Screen';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import type {StackScreenProps} from '../../navigation/types';
import {useCardsQuery} from '../../queries/scans';
import {ACTIVATION_TASK_NAME} from '../../stores/offerStore';
import {SCAN_TASK_NAME} from '../../stores/scanStore';
import SectionToolbar from '../offers/SectionToolbar';
import CardFormDialog from './CardFormDialog';
import CodePager from './CodePager';
import EmptyCheckout from './EmptyCheckout';
import {useCodeGroups, type CodeGroup} from './useCodeGroups';

const TASK_NAMES = [SCAN_TASK_NAME, ACTIVATION_TASK_NAME];

function getRetailerId(group: CodeGroup | undefined): string | null {
  return group?.retailer?.id ?? null;
}

export default function CheckoutScreen({
  navigation,
  route,
}: StackScreenProps<'Checkout'>): ReactElement {
  const {retailerId, pageId} = route.params ?? {};
  const query = useCardsQuery();
  const groups = useCodeGroups(query.data ?? [], retailerId);
  const selectedGroup =
    groups.find(group => getRetailerId(group) === retailerId) ??
    groups.find(({pages}) => pages.some(({id}) => id === pageId)) ??
    groups[0];
  const [isAddingCard, setIsAddingCard] = useState(false);
  useSyncTasks(TASK_NAMES);

  useLayoutEffect(() => {
    const renderButton = (): ReactElement => (
      <IconButton
        icon="add-card"
        label="Add a card"
        color="onFill"
        onPress={() => setIsAddingCard(true)}
      />
    );
    navigation.setOptions({headerRight: renderButton});
  }, [navigation]);

  if (!query.data) {
    return <QueryLoadState subject="your cards" query={query} />;
  }
  const notice = selectedGroup && selectedGroup.waitingCount > 0 && (
    <Notice
      tone="warning"
      message={`Go online to get ${formatCount(selectedGroup.waitingCount, 'more coupon code')}.`}
    />
  );
  return (
    <Screen>
      {selectedGroup && (
        <SectionToolbar
          chips={
            <ChipScroller>
              {groups.map(group => (
                <ChoiceChip
                  key={getRetailerId(group)}
                  title={group.retailer?.name ?? 'Other cards'}
                  picture={
                    group.retailer && (
                      <RetailerLogo retailer={group.retailer} size={24} />
                    )
                  }
                  isSelected={group === selectedGroup}
                  onPress={() =>
                    navigation.setParams({
                      retailerId: getRetailerId(group),
                      pageId: undefined,
                    })
                  }
                />
              ))}
            </ChipScroller>
          }
        />
      )}
      {selectedGroup?.pages.length ? (
        <CodePager
          key={`${getRetailerId(selectedGroup)} ${pageId}`}
          pages={selectedGroup.pages}
          initialPageId={pageId}
          onDone={navigation.goBack}>
          {notice}
        </CodePager>
      ) : (
        <EmptyCheckout onAddCard={() => setIsAddingCard(true)}>
          {notice}
        </EmptyCheckout>
      )}
      {isAddingCard && (
        <CardFormDialog
          retailerId={getRetailerId(selectedGroup)}
          onSave={card =>
            navigation.setParams({retailerId: card.retailerId, pageId: card.id})
          }
          onClose={() => setIsAddingCard(false)}
        />
      )}
    </Screen>
  );
}
