import type {ImagePicker} from '../../src/device';
import {createTemporaryImage} from '../fakes/device/storage';

export const imagePicker: ImagePicker = {
  pickImages: maxImageCount =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*,.heic',
        multiple: maxImageCount > 1,
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        const files = [...(input.files ?? [])].slice(0, maxImageCount);
        input.remove();
        resolve(files.map(createTemporaryImage));
      };
      document.body.append(input);
      input.click();
    }),
};
