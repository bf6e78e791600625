import {normalizeSearchText, splitSearchWords} from '@cartpenny/domain';
import {Divider, makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import MenuRow from './MenuRow';
import SearchField from './SearchField';
import Touchable from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  /** What a search matches, if more than the title. */
  searchText?: string;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValue?: Value;
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  searchLabel?: string;
  onSelect(value: Value): void;
}

/** A single-choice list for a sheet or a screen. */
export default function OptionList<Value extends string | null>({
  options,
  selectedValue,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  searchLabel = 'Search',
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchWords = splitSearchWords(query);
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={options.filter(({title, searchText = title}) =>
          searchWords.every(searchWord =>
            normalizeSearchText(searchText).includes(searchWord),
          ),
        )}
        keyExtractor={({value}) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={OptionSeparator}
        ListEmptyComponent={
          <AppText color="secondaryText" isCentered style={styles.emptyMessage}>
            No matches
          </AppText>
        }
        renderItem={({item: {value, title, subtitle}}) => (
          <Touchable
            role="radio"
            aria-checked={value === selectedValue}
            style={value === selectedValue && styles.selectedOption}
            onPress={() => onSelect(value)}>
            <MenuRow
              title={title}
              subtitle={subtitle}
              trailingElement={
                value === selectedValue && <AppIcon name="check" color="link" />
              }
            />
          </Touchable>
        )}
      />
    </>
  );
}

function OptionSeparator(): ReactElement {
  return <Divider />;
}

const useStyles = makeStyles(({colors}) => ({
  search: {padding: 10},
  emptyMessage: {padding: 24},
  selectedOption: {backgroundColor: colors.selected},
}));
