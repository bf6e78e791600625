import {uploadTestImage} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';

export const accessFixtures: AccessFixtures = {
  getImage: async (_server, owner) => ({
    params: {key: await uploadTestImage(owner)},
  }),
};
