import {formatCount, MAX_RECEIPT_IMAGE_COUNT} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDialogs} from '../../../../context/DialogContext';
import type {TemporaryDocument} from '../../../../device';
import {useAction} from '../../../../hooks/useAction';
import type {StackScreenProps} from '../../../../navigation/types';
import {isImageFile} from '../../../../services/receipts/ReceiptDraftService';
import {
  hasUsableFile,
  type ReceiptPhoto,
} from '../../../../services/receipts/unsentReceipt';

/** Adds each shared file once: to this draft if that replaces nothing and the shopper agrees, else to a new one. */
export function useSharedFiles(
  sharedFiles: TemporaryDocument[] | undefined,
  photos: ReceiptPhoto[],
  addFiles: (files: TemporaryDocument[]) => Promise<void>,
): void {
  const navigation =
    useNavigation<StackScreenProps<'ReceiptCapture'>['navigation']>();
  const {requestConfirmation} = useDialogs();
  const [receivedUris] = useState(() => new Set<string>());

  const confirmSections = async (
    files: TemporaryDocument[],
  ): Promise<boolean> =>
    files.every(isImageFile) &&
    !photos[0]?.document &&
    photos.length + files.length <= MAX_RECEIPT_IMAGE_COUNT &&
    requestConfirmation({
      title: 'Add to this receipt?',
      message: `You shared ${formatCount(files.length, 'image')}. A new receipt keeps this one as a draft.`,
      confirmLabel: 'Add',
      cancelLabel: 'New receipt',
    });
  const receiveFiles = useAction(async (files: TemporaryDocument[]) => {
    navigation.setParams({sharedFiles: undefined});
    if (!hasUsableFile(photos) || (await confirmSections(files))) {
      await addFiles(files);
    } else {
      navigation.push('ReceiptCapture', {sharedFiles: files});
    }
  });

  useEffect(() => {
    const files = (sharedFiles ?? []).filter(({uri}) => !receivedUris.has(uri));
    if (files.length > 0) {
      files.forEach(({uri}) => receivedUris.add(uri));
      void receiveFiles(files);
    }
  }, [receivedUris, receiveFiles, sharedFiles]);
}
