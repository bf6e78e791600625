import {suggestRetailers} from './retailerSuggestions';

test('retailers of receipts precede nearby ones, and distant or foreign ones are omitted', () => {
  const createMonth = (...retailerIds) => ({
    retailers: retailerIds.map(retailerId => ({retailerId, receiptCount: 1})),
  });
  expect(
    suggestRetailers({
      retailers: [
        'distant',
        'near',
        'nearest',
        'occasional',
        'regular',
        'unused',
      ].map(id => ({id})),
      spendingMonths: [
        createMonth('regular', null, 'foreign'),
        createMonth('occasional', 'regular'),
      ],
      stores: [
        {retailerId: 'nearest', distanceKm: 1},
        {retailerId: 'near', distanceKm: 2},
        {retailerId: 'regular', distanceKm: 3},
        {retailerId: 'nearest', distanceKm: 4},
        {retailerId: 'distant', distanceKm: 300},
      ],
    }),
  ).toEqual([
    {retailerId: 'regular', receiptCount: 2, distanceKm: 3},
    {retailerId: 'occasional', receiptCount: 1, distanceKm: null},
    {retailerId: 'nearest', receiptCount: 0, distanceKm: 1},
    {retailerId: 'near', receiptCount: 0, distanceKm: 2},
  ]);
});
