import {useState, type ReactElement} from 'react';
import ActionPill from '../../../components/ActionPill';
import BottomSheet from '../../../components/BottomSheet';
import OptionList from '../../../components/OptionList';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

interface RetailerPickerProps {
  listId: string;
  retailerId: string | null;
  describeRetailer?(retailerId: string): string;
}

export default function RetailerPicker({
  listId,
  retailerId,
  describeRetailer,
}: RetailerPickerProps): ReactElement | null {
  const region = useAppStore('session', state => state.region);
  const retailers = useAppStore('offers', state => state.retailers).filter(
    ({regions}) => regions.includes(region),
  );
  const selectRetailer = useAppStore('trip', state => state.selectRetailer);
  const [isOpen, setIsOpen] = useState(false);
  const handleSelect = useAction((selectedId: string) => {
    setIsOpen(false);
    return selectRetailer(listId, selectedId);
  });
  const name = retailers.find(({id}) => id === retailerId)?.name;

  return retailers.length === 0 ? null : (
    <>
      <ActionPill
        icon="storefront"
        title={name ?? 'Choose store'}
        label={name && `Store: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title="Where are you shopping?"
          onClose={() => setIsOpen(false)}>
          <OptionList
            options={retailers.map(({id, name: title}) => ({
              value: id,
              title,
              subtitle: describeRetailer?.(id),
            }))}
            selectedValue={retailerId ?? undefined}
            searchLabel="Search stores"
            onSelect={handleSelect}
          />
        </BottomSheet>
      )}
    </>
  );
}
