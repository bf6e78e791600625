import {
  getErrorCode,
  RECEIPT_PAGE_SIZE,
  type ReceiptSearchQuery,
  type ReceiptStatusFilter,
} from '@cartpenny/domain';
import {Divider, makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import ActionPill from '../../../../components/ActionPill';
import AppButton from '../../../../components/AppButton';
import BottomSheet from '../../../../components/BottomSheet';
import ChipScroller from '../../../../components/ChipScroller';
import OfflineBanner from '../../../../components/OfflineBanner';
import OptionList, {type Option} from '../../../../components/OptionList';
import type {IconName} from '../../../../components/AppIcon';
import QueryLoadState from '../../../../components/QueryLoadState';
import Screen from '../../../../components/Screen';
import SearchField from '../../../../components/SearchField';
import StateView from '../../../../components/StateView';
import {useAppStore} from '../../../../context/RuntimeContext';
import {useReceiptSearchQuery} from '../../../../queries/receipts';
import {formatMonth} from '../../spending/months';
import ReceiptRow from '../ReceiptRow';

const STATUS_OPTIONS: Option<ReceiptStatusFilter>[] = [
  {value: 'waiting', title: 'Waiting for review'},
  {value: 'earned', title: 'Earned cash back'},
  {value: 'rejected', title: 'Rejected'},
  {value: 'spending_only', title: 'Spending only'},
];

interface FilterPillProps<Value> {
  name: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterPill<Value extends string>({
  name,
  icon,
  options,
  value,
  onChange,
}: FilterPillProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const anyOption = {value: null, title: `Any ${name}`};
  const {title} = options.find(option => option.value === value) ?? anyOption;
  return (
    <>
      <ActionPill
        icon={value ? 'check' : icon}
        title={title}
        label={`${title}, filter by ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={`Filter by ${name}`}
          onClose={() => setIsOpen(false)}>
          <OptionList<Value | null>
            options={[anyOption, ...options]}
            selectedValue={value ?? null}
            onSelect={selectedValue => {
              setIsOpen(false);
              onChange(selectedValue ?? undefined);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

function RowSeparator(): ReactElement {
  return <Divider />;
}

export default function ReceiptSearchScreen(): ReactElement {
  const styles = useStyles();
  const [search, setSearch] = useState<ReceiptSearchQuery>({});
  const {text = '', status, month} = search;
  const query = useReceiptSearchQuery({
    ...search,
    text: text.trim() || undefined,
  });
  const savedReceipts = useAppStore(
    'receipts',
    state => state.receiptList?.receipts,
  );
  const isFiltered = Boolean(text.trim() || status || month);
  const pages = query.data?.pages;
  const receipts =
    pages?.flatMap(page => page.receipts) ??
    (isFiltered ? undefined : savedReceipts);
  const months = new Set([
    ...(pages?.[0]?.months ?? []),
    ...(month ? [month] : []),
  ]);

  const emptyView = isFiltered ? (
    <StateView
      icon="search-off"
      title="No receipts match"
      message={
        status || month
          ? 'Try another status or month.'
          : 'Try a store, a product, or a total such as 54.20.'
      }
      action={{label: 'Show all receipts', onPress: () => setSearch({})}}
    />
  ) : (
    <StateView
      icon="receipt-long"
      title="No receipts yet"
      message="Add one from Rewards after your next trip."
    />
  );
  return (
    <Screen>
      <View style={styles.search}>
        <SearchField
          label="Store, item or $"
          value={text}
          onChange={value => setSearch({...search, text: value})}
        />
      </View>
      <ChipScroller>
        <FilterPill
          name="status"
          icon="filter-list"
          options={STATUS_OPTIONS}
          value={status}
          onChange={value => setSearch({...search, status: value})}
        />
        <FilterPill
          name="month"
          icon="calendar-month"
          options={Array.from(months, value => ({
            value,
            title: formatMonth(value),
          }))}
          value={month}
          onChange={value => setSearch({...search, month: value})}
        />
      </ChipScroller>
      {receipts && (
        <OfflineBanner
          message="Search needs a connection."
          errorCode={query.error && getErrorCode(query.error)}
        />
      )}
      <FlatList
        data={receipts}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        initialNumToRender={RECEIPT_PAGE_SIZE}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          pages && !query.isPlaceholderData ? (
            emptyView
          ) : (
            <QueryLoadState subject="your receipts" query={query} />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <AppButton
              type="clear"
              title="Show more"
              label="Show more receipts"
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          ) : null
        }
        renderItem={({item}) => (
          <View style={styles.row}>
            <ReceiptRow receipt={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({colors}) => ({
  search: {paddingHorizontal: 10, paddingTop: 10},
  content: {flexGrow: 1, paddingTop: 4},
  row: {backgroundColor: colors.card},
}));
