import {MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import Geolocation from 'react-native-geolocation-service';
import type {LocationProvider} from '../system';

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({code, message}) =>
          reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
        {
          accuracy: {android: 'balanced', ios: 'hundredMeters'},
          timeout: 15 * SECOND_MS,
          maximumAge: 5 * MINUTE_MS,
        },
      );
    }),
};
