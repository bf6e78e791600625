import type {Retailer} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import ChipScroller from '../../../components/ChipScroller';
import ChoiceChip from '../../../components/ChoiceChip';

interface RetailerChipsProps {
  retailers: Retailer[];
  /** Null for all stores. */
  selectedId: string | null;
  onSelect(retailerId: string | null): void;
}

export default function RetailerChips({
  retailers,
  selectedId,
  onSelect,
}: RetailerChipsProps): ReactElement | null {
  const styles = useStyles();
  return retailers.length === 0 ? null : (
    <View role="radiogroup" aria-label="Stores" style={styles.strip}>
      <ChipScroller>
        {[{id: null, name: 'All stores'}, ...retailers].map(({id, name}) => (
          <ChoiceChip
            key={id}
            title={name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
