import {normalizeMailbox} from './mailbox';

test.each([
  ['name+1+2@example.com', 'name@example.com'],
  ['first.last@example.com', 'first.last@example.com'],
  [' First.Last+a.b@GoogleMail.com', 'firstlast@gmail.com'],
  ['a.b@gmail.com.example', 'a.b@gmail.com.example'],
  ['+15550100@example.com', '+15550100@example.com'],
  ['+15550100', '+15550100'],
])('%s is the mailbox %s', (email, expectedAddress) => {
  expect(normalizeMailbox(email)).toBe(expectedAddress);
});
