import {displayNameSchema} from './user';

test.each([
  '',
  ' ',
  '\u200b',
  '\u200d \u2060',
  '\u3164',
  '\u2800',
  '\u00ad\ufe0f',
  '\u202e',
  '\u{e0041}',
  '\u0007',
])('invisible name %# is refused', name => {
  expect(displayNameSchema.safeParse(name).error.issues).toMatchObject([
    {message: 'Enter a name'},
  ]);
});

test.each(['J', '李', '👩\u200d🍳', 'علی\u200cرضا', 'Zoe\u0308'])(
  'the name %s is kept as typed',
  name => {
    expect(displayNameSchema.parse(name)).toBe(name);
  },
);
