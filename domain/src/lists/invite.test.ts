import {parseInviteToken} from './invite';

const TOKEN = 'Ab3_-'.repeat(6) + 'z-';

test.each([
  `https://cartpenny.example/invites/${TOKEN}`,
  `cartpenny://invites/${TOKEN}?source=chat`,
  `Join my list “Groceries”:\nhttps://cartpenny.example/api/invites/${TOKEN}.`,
  ` ${TOKEN}\n`,
])('finds the token in %j', text => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each(['', 'milk', `cartpenny://invites/${TOKEN.slice(1)}`])(
  'finds no token in %j',
  text => {
    expect(parseInviteToken(text)).toBeNull();
  },
);
