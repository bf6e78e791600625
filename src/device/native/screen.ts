import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createScreenService} from '../screen';

export const screen = createScreenService(isAwake =>
  isAwake ? activateKeepAwake() : deactivateKeepAwake(),
);
