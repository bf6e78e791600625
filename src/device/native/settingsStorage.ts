import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../storage';

export const settingsStorage: KeyValueStorage = createAsyncStorage('settings');
