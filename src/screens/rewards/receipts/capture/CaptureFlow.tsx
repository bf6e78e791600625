import {formatCount, MAX_RECEIPT_IMAGE_COUNT} from '@cartpenny/domain';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useEffect, useState, type ReactElement} from 'react';
import ImageSourceChooser from '../../../../components/photos/ImageSourceChooser';
import PhotoCamera from '../../../../components/photos/PhotoCamera';
import {useDialogs} from '../../../../context/DialogContext';
import {useAccountScope} from '../../../../context/RuntimeContext';
import type {TemporaryDocument, TemporaryImage} from '../../../../device';
import {useAction} from '../../../../hooks/useAction';
import {useSyncTasks} from '../../../../hooks/useSyncTasks';
import {hasUsableFile} from '../../../../services/receipts/unsentReceipt';
import {
  ACTIVATION_TASK_NAME,
  OFFER_TASK_NAME,
} from '../../../../stores/offerStore';
import {describeErrorCode} from '../../../../utils/errorMessages';
import {useUnsentReceipt} from '../useUnsentReceipt';
import DraftForm from './DraftForm';
import FramingGuide from './FramingGuide';
import OnlineOrderActions, {
  type OnlineOrderHandlers,
} from './OnlineOrderActions';
import PhotoPreview from './PhotoPreview';
import {useSharedFiles} from './useSharedFiles';

const CAMERA_PURPOSE = 'photograph your receipts';
const TASK_NAMES = [ACTIVATION_TASK_NAME, OFFER_TASK_NAME];

interface CaptureFlowProps {
  receiptId: string;
  /** The retailer of a new draft. */
  retailerId?: string;
  /** The rejected receipt that a new draft replaces. */
  retakenReceiptId?: string;
  /** Files from another app, which are not yet in a draft. */
  sharedFiles?: TemporaryDocument[];
  onSubmitted(): void;
}

/** Shows the camera, then a preview of each photo, then the draft's form. A file or text goes straight to the form. */
export default function CaptureFlow({
  receiptId,
  retailerId,
  retakenReceiptId,
  sharedFiles,
  onSubmitted,
}: CaptureFlowProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const {services, stores} = useAccountScope();
  const {showToast} = useDialogs();
  const draft = useUnsentReceipt(receiptId);
  const files = draft?.photos ?? [];
  const photos = files.filter(({document}) => !document);
  const [step, setStep] = useState<'camera' | 'preview' | 'form'>(
    draft || sharedFiles ? 'form' : 'camera',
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

  const {receiptDrafts} = services;
  const draftOptions = {
    retakenReceiptId,
    initialValues: retailerId ? {retailerId} : {},
  };
  const showDraftIfSaved = (): void => {
    const {unsentReceipts} = stores.receipts.getState();
    setStep(
      unsentReceipts.some(({id}) => id === receiptId) ? 'form' : 'camera',
    );
  };
  const orderHandlers: OnlineOrderHandlers = {
    async onAddFiles(addedFiles) {
      const otherDraftCount = await receiptDrafts
        .addFiles(receiptId, addedFiles, draftOptions)
        .finally(showDraftIfSaved);
      if (otherDraftCount > 0) {
        showToast(
          `${formatCount(otherDraftCount, 'more draft')} saved in Rewards.`,
        );
      }
    },
    onAddText: text =>
      receiptDrafts
        .addText(receiptId, text, draftOptions)
        .then(showDraftIfSaved),
  };
  useSharedFiles(sharedFiles, files, orderHandlers.onAddFiles);

  const saveImages = (images: TemporaryImage[]): Promise<void> =>
    receiptDrafts.addPhotos(receiptId, images, {
      ...draftOptions,
      replacedPath: currentPhoto?.path,
    });
  const handleCapture = async (image: TemporaryImage): Promise<void> => {
    await saveImages([image]);
    setStep('preview');
  };
  const handleLibrary = useAction(async () => {
    const images = await services.device.imagePicker.pickImages(maxImageCount);
    if (images.length > 0) {
      await saveImages(images).finally(showDraftIfSaved);
    }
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
      <>
        {!hasUsableFile(photos) && (
          <OnlineOrderActions {...orderHandlers} style={styles.orderActions} />
        )}
        <PhotoCamera
          purpose={CAMERA_PURPOSE}
          onCapture={handleCapture}
          onOpenLibrary={handleLibrary}>
          <FramingGuide
            photoIndex={photoIndex}
            previousPath={photos[photoIndex - 1]?.path}
          />
        </PhotoCamera>
      </>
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
        {...orderHandlers}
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

const useStyles = makeStyles(({colors}) => ({
  orderActions: {paddingHorizontal: 15, backgroundColor: colors.card},
}));
