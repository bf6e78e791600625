import {
  OFFER_CATEGORIES,
  OFFER_CATEGORY_LABELS,
  type OfferFilter,
} from '@cartpenny/domain';
import {useMemo, type ReactElement} from 'react';
import ChipScroller from '../../../components/ChipScroller';
import ChoiceChip from '../../../components/ChoiceChip';
import FoodPicture from '../../../components/pictures/FoodPicture';
import {useAppStore} from '../../../context/RuntimeContext';

interface FilterChipsProps {
  filter: OfferFilter;
  onChange(changes: Partial<OfferFilter>): void;
}

export default function FilterChips({
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  const offers = useAppStore('offers', state => state.offers);
  const usedCategories = useMemo(
    () => new Set(offers.map(({category}) => category)),
    [offers],
  );
  return (
    <ChipScroller>
      <ChoiceChip
        role="checkbox"
        title="Activated"
        icon={filter.isActivatedOnly ? 'check-circle' : 'check-circle-outline'}
        isSelected={filter.isActivatedOnly}
        onPress={() => onChange({isActivatedOnly: !filter.isActivatedOnly})}
      />
      {[
        null,
        ...OFFER_CATEGORIES.filter(
          category =>
            usedCategories.has(category) || category === filter.category,
        ),
      ].map(category => (
        <ChoiceChip
          key={category}
          title={category ? OFFER_CATEGORY_LABELS[category] : 'All'}
          picture={
            category && <FoodPicture category={category} size={24} isPlain />
          }
          isSelected={category === filter.category}
          onPress={() => onChange({category})}
        />
      ))}
    </ChipScroller>
  );
}
