import {getCountry, getTimeZone} from 'react-native-localize';
import type {LocaleProvider} from '../system';

export const locale: LocaleProvider = {getRegion: getCountry, getTimeZone};
