import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../camera';

export const imagePicker: ImagePicker = {
  async pickImages(maxImageCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxImageCount,
      // Together these make iOS convert HEIC to JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
      // Keeps full-resolution photos under the upload limits and long screenshots readable.
      maxWidth: 4096,
      maxHeight: 8192,
    });
    if (errorCode) {
      throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
    }
    // Android's older document picker ignores selectionLimit.
    return assets
      .flatMap(({uri, fileSize = 0}) =>
        uri ? [{uri, byteSize: fileSize}] : [],
      )
      .slice(0, maxImageCount);
  },
};
