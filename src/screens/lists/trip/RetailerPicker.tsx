import type {Steps} from '@cartpenny/domain';
import {useCallback, useState, type ReactElement} from 'react';
import ActionPill from '../../../components/ActionPill';
import BottomSheet from '../../../components/BottomSheet';
import OptionList from '../../../components/OptionList';
import {
  useRegionRetailers,
  useRetailerOptions,
} from '../../../components/retailers/useRetailers';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useSlicedResult} from '../../../hooks/useSlicedResult';

interface RetailerPickerProps {
  listId: string;
  retailerId: string | null;
  /** Runs for each retailer when the sheet opens, and again when its identity changes. */
  describeRetailer?(retailerId: string): Steps<string>;
}

function RetailerOptions({
  retailerId,
  describeRetailer,
  onSelect,
}: Omit<RetailerPickerProps, 'listId'> & {
  onSelect(retailerId: string): void;
}): ReactElement {
  const retailers = useRegionRetailers();
  const options = useRetailerOptions(null);
  const subtitlesById = useSlicedResult(
    useCallback(
      function* () {
        const subtitles = new Map<string, string | undefined>();
        for (const {id} of retailers) {
          subtitles.set(id, describeRetailer && (yield* describeRetailer(id)));
        }
        return subtitles;
      },
      [describeRetailer, retailers],
    ),
  );
  return (
    <OptionList
      options={options.map(option => ({
        ...option,
        subtitle:
          describeRetailer &&
          (subtitlesById?.get(option.value) ?? 'Checking offers…'),
      }))}
      selectedValue={retailerId ?? undefined}
      searchLabel="Search stores"
      onSelect={onSelect}
    />
  );
}

export default function RetailerPicker({
  listId,
  retailerId,
  describeRetailer,
}: RetailerPickerProps): ReactElement | null {
  const retailers = useRegionRetailers();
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
          <RetailerOptions
            retailerId={retailerId}
            describeRetailer={describeRetailer}
            onSelect={handleSelect}
          />
        </BottomSheet>
      )}
    </>
  );
}
