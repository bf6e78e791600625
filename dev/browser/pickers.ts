import type {
  DocumentPicker,
  ImagePicker,
  TemporaryDocument,
} from '../../src/device';
import {DOCUMENT_EXTENSIONS} from '../../src/device/documentTypes';
import {createTemporaryDocument} from '../fakes/device/documents';
import {assertNoModal} from '../fakes/device/modalRule';
import {createTemporaryImage} from '../fakes/device/storage';

function pickFiles(accept: string, maxFileCount: number): Promise<File[]> {
  assertNoModal('pickFiles');
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxFileCount > 1,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])].slice(0, maxFileCount));
    };
    document.body.append(input);
    input.click();
  });
}

export function convertFiles(files: File[]): TemporaryDocument[] {
  return files.map(file => createTemporaryDocument(file, file.name));
}

export const imagePicker: ImagePicker = {
  pickImages: async maxImageCount =>
    (await pickFiles('image/*,.heic', maxImageCount)).map(createTemporaryImage),
};

export const documentPicker: DocumentPicker = {
  pickDocuments: async maxDocumentCount =>
    convertFiles(await pickFiles(DOCUMENT_EXTENSIONS.join(), maxDocumentCount)),
};
