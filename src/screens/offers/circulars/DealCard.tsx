import type {CircularDeal} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import IconButton from '../../../components/IconButton';
import DealSummary from '../../../components/offers/DealSummary';
import CardRow from '../CardRow';

interface DealCardProps {
  deal: CircularDeal;
  isRetailerShown: boolean;
  isLowestPrice?: boolean;
  onAdd(deal: CircularDeal): void;
}

function DealCard({deal, onAdd, ...summaryProps}: DealCardProps): ReactElement {
  return (
    <CardRow>
      <DealSummary deal={deal} {...summaryProps} />
      <IconButton
        color="link"
        style={useStyles().addButton}
        icon="playlist-add"
        label={`Add ${deal.title} to a list`}
        onPress={() => onAdd(deal)}
      />
    </CardRow>
  );
}

export default memo(DealCard);

const useStyles = makeStyles(({colors}) => ({
  addButton: {
    marginLeft: -6,
    borderRadius: 24,
    backgroundColor: colors.selected,
  },
}));
