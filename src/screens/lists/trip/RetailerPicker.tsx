import type {Retailer, Steps} from '@cartpenny/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useShallow} from 'zustand/react/shallow';
import ActionPill from '../../../components/ActionPill';
import BottomSheet from '../../../components/BottomSheet';
import OptionList from '../../../components/OptionList';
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
  retailers,
  retailerId,
  describeRetailer,
  onSelect,
}: Omit<RetailerPickerProps, 'listId'> & {
  retailers: Retailer[];
  onSelect(retailerId: string): void;
}): ReactElement {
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
      options={retailers.map(({id, name}) => ({
        value: id,
        title: name,
        subtitle:
          describeRetailer && (subtitlesById?.get(id) ?? 'Checking offers…'),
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
  const region = useAppStore('session', state => state.region);
  const retailers = useAppStore(
    'offers',
    useShallow(state =>
      state.retailers.filter(({regions}) => regions.includes(region)),
    ),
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
          <RetailerOptions
            retailers={retailers}
            retailerId={retailerId}
            describeRetailer={describeRetailer}
            onSelect={handleSelect}
          />
        </BottomSheet>
      )}
    </>
  );
}
