import {createSharedLock} from '../sharedLock';
import type {BrightnessService} from '../system';
import NativeBrightness from './specs/NativeBrightness';

export const brightness: BrightnessService = {
  maximizeBrightness: createSharedLock(isMaximized =>
    NativeBrightness.setMaximized(isMaximized),
  ),
};
