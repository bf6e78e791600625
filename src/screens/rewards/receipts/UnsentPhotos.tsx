import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import PhotoStrip from '../../../components/photos/PhotoStrip';
import type {PhotoActions} from '../../../components/photos/PhotoViewer';
import ProgressBar from '../../../components/ProgressBar';
import {useAppStore} from '../../../context/RuntimeContext';
import type {UnsentReceipt} from '../../../services/receipts/unsentReceipt';
import {describeErrorCode} from '../../../utils/errorMessages';
import {useCanUpload} from './useUnsentReceipt';

interface UnsentPhotosProps extends PhotoActions {
  receipt: UnsentReceipt;
  onAdd?(): void;
}

/** An unsent receipt's photos, with their upload progress and refusals. */
export default function UnsentPhotos({
  receipt: {photos, errorCode},
  ...actions
}: UnsentPhotosProps): ReactElement {
  const progress = useAppStore('receipts', state => state.uploadProgress);
  const canUpload = useCanUpload();
  const waitingPhotos = photos.filter(photo => !photo.key && !photo.errorCode);
  const finishedCount = photos.length - waitingPhotos.length;
  const currentFraction = waitingPhotos.some(
    ({path}) => path === progress?.path,
  )
    ? (progress?.fraction ?? 0)
    : 0;
  const {onRemove} = actions;
  return (
    <>
      <PhotoStrip
        {...actions}
        addLabel="Add section"
        photos={photos.map(photo => ({
          path: photo.path,
          ...(!photo.key && {badge: photo.errorCode ? 'refused' : 'waiting'}),
        }))}
      />
      {canUpload && waitingPhotos.length > 0 && errorCode === null && (
        <>
          <ProgressBar
            label="Upload progress"
            fraction={(finishedCount + currentFraction) / photos.length}
          />
          <AppText color="secondaryText">
            Uploading photo {finishedCount + 1} of {photos.length}…
          </AppText>
        </>
      )}
      {photos.map(
        (photo, index) =>
          photo.errorCode !== null && (
            <Notice
              key={photo.path}
              tone="error"
              message={`Photo ${index + 1}: ${describeErrorCode(photo.errorCode)}`}
              action={
                onRemove && {label: 'Remove', onPress: () => onRemove(index)}
              }
            />
          ),
      )}
    </>
  );
}
