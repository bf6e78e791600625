import type {ShoppingList} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import BottomSheet from '../../../components/BottomSheet';
import type {SwipeAction} from '../../../components/SwipeableRow';
import AisleOrderPage from './AisleOrderPage';
import AllergenPage from './AllergenPage';
import MenuPage, {PAGE_TITLES, type PageName} from './MenuPage';
import TransferPage from './TransferPage';

interface ListMenuSheetProps {
  list: ShoppingList;
  removalAction: SwipeAction;
  onRename(): void;
  onClose(): void;
}

/** The pages share one sheet, since iOS cannot present a modal while another is closing. */
export default function ListMenuSheet(
  menuProps: ListMenuSheetProps,
): ReactElement {
  const {list, onClose} = menuProps;
  const [pageName, setPageName] = useState<PageName>('menu');
  return (
    <BottomSheet title={PAGE_TITLES[pageName]} onClose={onClose}>
      {pageName === 'menu' && (
        <MenuPage {...menuProps} onOpenPage={setPageName} />
      )}
      {pageName === 'allergens' && (
        <AllergenPage list={list} onClose={onClose} />
      )}
      {pageName === 'aisles' && <AisleOrderPage list={list} />}
      {pageName === 'transfer' && (
        <TransferPage list={list} onClose={onClose} />
      )}
    </BottomSheet>
  );
}
