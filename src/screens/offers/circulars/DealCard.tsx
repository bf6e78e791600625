import type {CircularDeal} from '@cartpenny/domain';
import {memo, type ReactElement} from 'react';
import ActionPill from '../../../components/ActionPill';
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
      <ActionPill
        title="Add"
        icon="playlist-add"
        label={`Add ${deal.title} to a list`}
        onPress={() => onAdd(deal)}
      />
    </CardRow>
  );
}

export default memo(DealCard);
