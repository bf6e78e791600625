import {getImageUrl} from './getImageUrl';

const API_URL = 'https://cartpenny.example';
const ROUTE_URL = `${API_URL}/products/3017620422003/image`;

test.each([
  [`${ROUTE_URL}?version=1`, `${ROUTE_URL}?version=1`],
  ['https://provider.example/front.jpg', ROUTE_URL],
  [null, null],
])('the saved imageUrl %s loads from %s', (imageUrl, expectedUrl) => {
  expect(getImageUrl({barcode: '3017620422003', imageUrl}, API_URL)).toBe(
    expectedUrl,
  );
});
