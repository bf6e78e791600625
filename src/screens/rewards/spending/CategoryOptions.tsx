import {
  AISLES,
  getLineCategory,
  listCategoryKeys,
  type CategorizedLine,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import OptionList from '../../../components/OptionList';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';

const OPTIONS = AISLES.map(({id, label}) => ({value: id, title: label}));

/** Moves a line's product to the chosen category, on past and future receipts. */
export default function CategoryOptions({
  line,
  onMoved,
}: {
  line: CategorizedLine;
  onMoved(): void;
}): ReactElement {
  const {showToast} = useDialogs();
  const productCategories = useAppStore(
    'preferences',
    state => state.productCategories,
  );
  const setPreferences = useAppStore(
    'preferences',
    state => state.setPreferences,
  );
  const [handleSelect] = useExclusiveAction(async (aisleId: string) => {
    const {value, title} = OPTIONS.find(option => option.value === aisleId)!;
    await setPreferences(
      'productCategories',
      listCategoryKeys(line).map(key => [key, value]),
    );
    onMoved();
    showToast(`Moved to ${title}`);
  });
  return (
    <OptionList
      options={OPTIONS}
      selectedValue={getLineCategory(line, productCategories).id}
      onSelect={handleSelect}
    />
  );
}
