import type {ReactElement} from 'react';
import {Modal, type ModalProps} from 'react-native';
import {useKeyboardDismissal} from '../hooks/useKeyboardDismissal';
import {useSystemSheetDismissal} from './modals/useSystemSheetDismissal';
import ToastLayer from './ToastLayer';

/** A Modal that toasts show over. Opening a system sheet closes it through `onRequestClose`. */
export default function AppModal({
  children,
  visible = true,
  ...modalProps
}: ModalProps & {onRequestClose(): void}): ReactElement {
  useKeyboardDismissal();
  const dismissalProps = useSystemSheetDismissal(
    visible,
    modalProps.onRequestClose,
  );
  return (
    <Modal {...modalProps} {...dismissalProps}>
      {children}
      <ToastLayer />
    </Modal>
  );
}
