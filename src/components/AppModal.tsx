import type {ReactElement} from 'react';
import {Modal, type ModalProps} from 'react-native';
import {useKeyboardDismissal} from '../hooks/useKeyboardDismissal';
import ToastLayer from './ToastLayer';

/** A Modal that toasts show over. */
export default function AppModal({
  children,
  ...modalProps
}: ModalProps): ReactElement {
  useKeyboardDismissal();
  return (
    <Modal {...modalProps}>
      {children}
      <ToastLayer />
    </Modal>
  );
}
