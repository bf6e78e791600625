import {useState, type ReactElement} from 'react';
import ActionPill from '../../../components/ActionPill';
import type {IconName} from '../../../components/AppIcon';
import BottomSheet from '../../../components/BottomSheet';
import OptionList, {type Option} from '../../../components/OptionList';

interface OptionPillProps<Value> {
  /** The title of the sheet. */
  label: string;
  icon: IconName;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A pill that shows the selected option and opens a sheet to change it. */
export default function OptionPill<Value extends string | null>({
  label,
  icon,
  options,
  selectedValue,
  onSelect,
}: OptionPillProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title =
    options.find(({value}) => value === selectedValue)?.title ?? label;
  return (
    <>
      <ActionPill
        title={title}
        icon={icon}
        label={`${label}: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList
            options={options}
            selectedValue={selectedValue}
            onSelect={value => {
              setIsOpen(false);
              onSelect(value);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
