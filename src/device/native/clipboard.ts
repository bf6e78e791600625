import Clipboard from '@react-native-clipboard/clipboard';
import type {ClipboardService} from '../actions';

export const clipboard: ClipboardService = {
  copyText: async text => Clipboard.setString(text),
  readText: () => Clipboard.getString(),
};
