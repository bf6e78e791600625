import {
  createTestImage,
  createUploadForm,
  uploadTestImage,
} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';

export const accessFixtures: AccessFixtures = {
  uploadImage: async () => ({
    formData: createUploadForm(await createTestImage()),
  }),
  getImage: async (_server, owner) => ({
    params: {key: await uploadTestImage(owner)},
  }),
};
