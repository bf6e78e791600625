import zipcodes from 'zipcodes';
import {findPostalArea} from './postalCodeTable';

test('every listed Canadian prefix is located in Canada, except the reserved H0H', async () => {
  const unlocatedPrefixes: string[] = [];
  for (const {zip, country} of Object.values(zipcodes.codes)) {
    if (country === 'Canada') {
      const origin = (await findPostalArea(zip))?.origin;
      if (!origin || origin.lat < 41 || origin.lng > -52 || origin.lng < -141) {
        unlocatedPrefixes.push(zip);
      }
    }
  }
  expect(unlocatedPrefixes).toEqual(['H0H']);
});
