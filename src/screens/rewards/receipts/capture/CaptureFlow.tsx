import {MAX_RECEIPT_IMAGE_COUNT} from '@cartpenny/domain';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import ImageSourceChooser from '../../../../components/photos/ImageSourceChooser';
import PhotoCamera from '../../../../components/photos/PhotoCamera';
import {useDialogs} from '../../../../context/DialogContext';
import {useAccountScope} from '../../../../context/RuntimeContext';
import type {TemporaryImage} from '../../../../device';
import {useAction} from '../../../../hooks/useAction';
import {useSyncTasks} from '../../../../hooks/useSyncTasks';
import {
  ACTIVATION_TASK_NAME,
  OFFER_TASK_NAME,
} from '../../../../stores/offerStore';
import {describeErrorCode} from '../../../../utils/errorMessages';
import {useUnsentReceipt} from '../useUnsentReceipt';
import DraftForm from './DraftForm';
import FramingGuide from './FramingGuide';
import PhotoPreview from './PhotoPreview';

const CAMERA_PURPOSE = 'photograph your receipts';
const TASK_NAMES = [ACTIVATION_TASK_NAME, OFFER_TASK_NAME];

interface CaptureFlowProps {
  receiptId: string;
  /** The retailer of a new draft. */
  retailerId?: string;
  /** The rejected receipt that a new draft replaces. */
  retakenReceiptId?: string;
  onSubmitted(): void;
}

/** Shows the camera, then a preview of each photo, then the draft's form. */
export default function CaptureFlow({
  receiptId,
  retailerId,
  retakenReceiptId,
  onSubmitted,
}: CaptureFlowProps): ReactElement | null {
  const navigation = useNavigation();
  const {services, stores} = useAccountScope();
  const {showToast} = useDialogs();
  const draft = useUnsentReceipt(receiptId);
  const photos = draft?.photos ?? [];
  const [step, setStep] = useState<'camera' | 'preview' | 'form'>(
    draft ? 'form' : 'camera',
  );
  /** The photo being taken: an existing index for a retake, else the next one. */
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const currentPhoto = photos[photoIndex];
  const freeSlotCount = MAX_RECEIPT_IMAGE_COUNT - photos.length;
  const maxImageCount = currentPhoto ? 1 : freeSlotCount;

  useSyncTasks(TASK_NAMES);
  usePreventRemove(step === 'camera' && draft !== undefined, () =>
    setStep('form'),
  );
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const isDraft = stores.receipts
          .getState()
          .unsentReceipts.some(
            ({id, submission}) => id === receiptId && !submission,
          );
        if (isDraft && step !== 'camera') {
          showToast('Draft saved. Finish it from Rewards.');
        }
      }),
    [navigation, receiptId, showToast, step, stores],
  );

  const saveImages = (images: TemporaryImage[]): Promise<void> =>
    services.receiptDrafts.addPhotos(receiptId, images, {
      replacedPath: currentPhoto?.path,
      retakenReceiptId,
      initialValues: retailerId ? {retailerId} : {},
    });
  const handleCapture = async (image: TemporaryImage): Promise<void> => {
    await saveImages([image]);
    setStep('preview');
  };
  const handleLibrary = useAction(async () => {
    const images = await services.device.imagePicker.pickImages(maxImageCount);
    await saveImages(images).finally(() => {
      const {unsentReceipts} = stores.receipts.getState();
      if (
        images.length > 0 &&
        unsentReceipts.some(({id}) => id === receiptId)
      ) {
        setStep('form');
      }
    });
  });
  const openCamera = (index: number): void => {
    setPhotoIndex(index);
    setStep('camera');
  };
  const openChooser = (index: number): void => {
    if (index < MAX_RECEIPT_IMAGE_COUNT) {
      setPhotoIndex(index);
      setIsChooserOpen(true);
    } else {
      showToast(describeErrorCode('too_many_images'));
    }
  };

  if (step === 'camera') {
    return (
      <PhotoCamera
        purpose={CAMERA_PURPOSE}
        onCapture={handleCapture}
        onOpenLibrary={handleLibrary}>
        <FramingGuide
          photoIndex={photoIndex}
          previousPath={photos[photoIndex - 1]?.path}
        />
      </PhotoCamera>
    );
  }
  if (step === 'preview' && currentPhoto) {
    return (
      <PhotoPreview
        path={currentPhoto.path}
        onRetake={() => openCamera(photoIndex)}
        onAdd={freeSlotCount > 0 ? () => openCamera(photos.length) : undefined}
        onContinue={() => setStep('form')}
      />
    );
  }
  return draft ? (
    <>
      <DraftForm
        draft={draft}
        onChoosePhoto={openChooser}
        onSubmitted={onSubmitted}
      />
      {isChooserOpen && (
        <ImageSourceChooser
          title={
            currentPhoto ? `Retake photo ${photoIndex + 1}` : 'Add a section'
          }
          purpose={CAMERA_PURPOSE}
          maxImageCount={maxImageCount}
          onPick={saveImages}
          onOpenCamera={() => setStep('camera')}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  ) : null;
}
