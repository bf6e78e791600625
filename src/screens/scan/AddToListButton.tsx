import {useState, type ComponentProps, type ReactElement} from 'react';
import AppButton from '../../components/AppButton';
import AddToListSheet from '../../components/lists/AddToListSheet';

interface AddToListButtonProps extends Pick<
  ComponentProps<typeof AppButton>,
  'type' | 'icon' | 'style'
> {
  /** Without it, the sheet asks for a name. */
  text?: string;
  barcode?: string;
}

export default function AddToListButton({
  text,
  barcode,
  ...buttonProps
}: AddToListButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton
        {...buttonProps}
        title="Add to list"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddToListSheet
          text={text}
          barcode={barcode}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
