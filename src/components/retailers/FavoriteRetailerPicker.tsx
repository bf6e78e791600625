import {
  formatCount,
  formatDistance,
  normalizeSearchText,
  splitSearchWords,
  type Retailer,
  type RetailerSuggestion,
} from '@cartpenny/domain';
import {difference} from 'es-toolkit/array/difference';
import {useState, type ReactElement} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {useAppStore} from '../../context/RuntimeContext';
import {useAction} from '../../hooks/useAction';
import {useSyncTasks} from '../../hooks/useSyncTasks';
import {OFFER_TASK_NAME} from '../../stores/offerStore';
import {PREFERENCE_TASK_NAME} from '../../stores/preferenceStore';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import LoadState from '../LoadState';
import Row from '../Row';
import SearchField from '../SearchField';
import Touchable from '../Touchable';
import NearbySearchRow from './NearbySearchRow';
import RetailerLogo from './RetailerLogo';
import {useRegionRetailers, useRetailerSuggestions} from './useRetailers';

const TASK_NAMES = [OFFER_TASK_NAME, PREFERENCE_TASK_NAME];
const MIN_SEARCHABLE_RETAILER_COUNT = 9;

function describeSuggestion(
  {receiptCount, distanceKm}: RetailerSuggestion,
  region: string,
): string {
  return [
    receiptCount > 0 && formatCount(receiptCount, 'receipt'),
    distanceKm !== null && `${formatDistance(distanceKm, region)} away`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function RetailerRow({
  retailer,
  suggestion,
}: {
  retailer: Retailer;
  suggestion?: RetailerSuggestion;
}): ReactElement {
  const region = useAppStore('session', state => state.region);
  const isFavorite = useAppStore('preferences', state =>
    state.favoriteRetailers.has(retailer.id),
  );
  const setPreferences = useAppStore(
    'preferences',
    state => state.setPreferences,
  );
  const handleToggle = useAction(() =>
    setPreferences('favoriteRetailers', [
      [retailer.id, isFavorite ? null : true],
    ]),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavorite}
      onPress={() => handleToggle()}>
      <Row gap={12} style={styles.row}>
        <RetailerLogo retailer={retailer} size={40} />
        <View style={layoutStyles.fill}>
          <AppText variant="large">{retailer.name}</AppText>
          {suggestion && (
            <AppText color="secondaryText">
              {describeSuggestion(suggestion, region)}
            </AppText>
          )}
        </View>
        <AppIcon
          name={isFavorite ? 'check-box' : 'check-box-outline-blank'}
          color={isFavorite ? 'link' : 'secondaryText'}
        />
      </Row>
    </Touchable>
  );
}

/** A scrolling checklist of "My stores" for a sheet or a screen. Each tap is saved at once. */
export default function FavoriteRetailerPicker(): ReactElement {
  const sync = useSyncTasks(TASK_NAMES);
  const hasFeed = useAppStore('offers', state => state.hasFeed);
  const retailersById = useAppStore('offers', state => state.retailersById);
  const retailers = useRegionRetailers();
  const suggestions = useRetailerSuggestions();
  // The sections follow the initial choice, so that a tapped row does not move.
  const [initialFavorites] = useState(
    useAppStore('preferences', state => state.favoriteRetailers),
  );
  const [query, setQuery] = useState('');

  const searchWords = splitSearchWords(query);
  const chosenRetailers = retailers.filter(({id}) => initialFavorites.has(id));
  const suggestedRetailers = suggestions.flatMap(
    ({retailerId}) => retailersById[retailerId] ?? [],
  );
  const otherRetailers = difference(retailers, [
    ...chosenRetailers,
    ...suggestedRetailers,
  ]);
  const sections = [
    {key: 'chosen', title: 'Chosen', data: chosenRetailers},
    {
      key: 'suggested',
      title: 'Suggested',
      data: difference(suggestedRetailers, chosenRetailers),
    },
    {
      key: 'other',
      title:
        otherRetailers.length < retailers.length ? 'More stores' : 'All stores',
      data: otherRetailers,
    },
  ]
    .map(section => ({
      ...section,
      data: section.data.filter(({name}) =>
        searchWords.every(word => normalizeSearchText(name).includes(word)),
      ),
    }))
    .filter(({data}) => data.length > 0);

  return (
    <>
      {retailers.length >= MIN_SEARCHABLE_RETAILER_COUNT && (
        <View style={styles.search}>
          <SearchField
            label="Search stores"
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <SectionList
        sections={sections}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        ListHeaderComponent={
          retailers.length > 0 && query === '' ? <NearbySearchRow /> : null
        }
        renderSectionHeader={({section}) => (
          <AppText
            variant="label"
            color="secondaryText"
            role="heading"
            style={styles.heading}>
            {section.title}
          </AppText>
        )}
        renderItem={({item}) => (
          <RetailerRow
            retailer={item}
            suggestion={suggestions.find(
              ({retailerId}) => retailerId === item.id,
            )}
          />
        )}
        ListEmptyComponent={
          hasFeed || retailers.length > 0 ? (
            <AppText
              color="secondaryText"
              isCentered
              style={styles.emptyMessage}>
              {retailers.length > 0
                ? 'No matches'
                : 'No stores are listed in your region yet.'}
            </AppText>
          ) : (
            <LoadState
              subject="stores"
              errorCode={sync.errorCode}
              onRetry={sync.refresh}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {padding: 10},
  heading: {paddingHorizontal: 15, paddingTop: 12, paddingBottom: 4},
  row: {minHeight: 56, paddingHorizontal: 15, paddingVertical: 8},
  emptyMessage: {padding: 24},
});
