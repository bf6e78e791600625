import type {OfferHighlight} from '@cartpenny/domain';
import {memo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import OfferTile from './OfferTile';

interface HighlightSectionProps {
  title: string;
  highlights: OfferHighlight[];
  onActivate: ActivateOffers;
}

function HighlightSection({
  title,
  highlights,
  onActivate,
}: HighlightSectionProps): ReactElement | null {
  if (highlights.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <FlatList
        horizontal
        data={highlights}
        keyExtractor={({offer}) => offer.id}
        renderItem={({item}) => <OfferTile {...item} onActivate={onActivate} />}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

export default memo(HighlightSection);

const styles = StyleSheet.create({
  // The tiles scroll to the screen's edges, through the feed's padding.
  section: {marginHorizontal: -10, gap: 8, paddingBottom: 4},
  title: {paddingHorizontal: 14},
  tiles: {paddingHorizontal: 10, gap: 8},
});
