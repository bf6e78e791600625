import type {NewListItem} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {formatItemTitle} from '../../components/lists/listTexts';
import MenuRow from '../../components/MenuRow';
import Touchable from '../../components/Touchable';

interface CheckRowProps {
  item: NewListItem;
  isSelected: boolean;
  onPress(): void;
}

/** An item that can be included in a bulk action. */
export default function CheckRow({
  item,
  isSelected,
  onPress,
}: CheckRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <MenuRow
        icon={isSelected ? 'check-box' : 'check-box-outline-blank'}
        title={formatItemTitle(item)}
        subtitle={item.note ?? undefined}
        color={isSelected ? undefined : 'secondaryText'}
      />
    </Touchable>
  );
}
