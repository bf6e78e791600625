import {
  createScreenService,
  type ScreenService,
} from '../../../src/device/screen';

export type FakeScreenService = ScreenService & {isAwake: boolean};

export function createFakeScreenService(): FakeScreenService {
  const screen: FakeScreenService = {
    isAwake: false,
    ...createScreenService(isAwake => (screen.isAwake = isAwake)),
  };
  return screen;
}
