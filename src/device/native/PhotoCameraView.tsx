import {stat} from '@dr.pogodin/react-native-fs';
import {useImperativeHandle, useState, type ReactElement} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import type {PhotoCameraHandle, PhotoCameraViewProps} from '../camera';
import {CameraPreview} from './CameraPreview';
import {formatFileUri} from './fileUri';

export function PhotoCameraView({
  ref,
  ...previewProps
}: PhotoCameraViewProps): ReactElement {
  const output = usePhotoOutput({
    // iOS captures HEIC by default.
    containerFormat: 'jpeg',
    // Five megapixels keep receipt text legible and the upload small.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  const [isStarted, setIsStarted] = useState(false);
  useImperativeHandle<PhotoCameraHandle | null, PhotoCameraHandle | null>(
    ref,
    () =>
      isStarted
        ? {
            async takePhoto() {
              const {filePath} = await output.capturePhotoToFile(
                {flashMode: 'off'},
                {},
              );
              const {size} = await stat(filePath);
              return {uri: formatFileUri(filePath), byteSize: size};
            },
          }
        : null,
    [isStarted, output],
  );

  return (
    <CameraPreview
      {...previewProps}
      output={output}
      onStartedChange={setIsStarted}
    />
  );
}
