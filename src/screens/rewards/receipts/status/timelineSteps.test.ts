import {listSentSteps} from './timelineSteps';

test('the cash back of a receipt with a reopened offer is pending until its last credit clears', () => {
  const receipt = {
    status: 'partially_approved',
    submittedAt: '2027-03-01T12:00:00.000Z',
    decidedAt: '2027-03-08T12:00:00.000Z',
    claims: [
      {availableAt: '2027-03-03T12:00:00.000Z'},
      {availableAt: '2027-03-10T12:00:00.000Z'},
      {availableAt: null},
    ],
  };
  const getClearingState = instant =>
    listSentSteps(receipt, new Date(instant)).pop().state;

  expect(getClearingState('2027-03-09T12:00:00Z')).toBe('current');
  expect(getClearingState('2027-03-10T12:00:00Z')).toBe('done');
});
