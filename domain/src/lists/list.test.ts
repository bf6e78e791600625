import fc from 'fast-check';
import {itemFormSchema} from './itemForm';
import {fitItemText, MAX_ITEM_TEXT_LENGTH} from './list';

test('fitItemText returns storable text of at most the maximum length', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('abc', ' ', '\n', '\0', '🥑', '\ud83e', '\udd51'),
    size: 'max',
    maxLength: 150,
  });
  fc.assert(
    fc.property(textArbitrary, text => {
      const fittedText = fitItemText(text);
      expect(fittedText.length).toBeLessThanOrEqual(MAX_ITEM_TEXT_LENGTH);
      expect(fittedText.isWellFormed()).toBe(true);
      expect(fittedText).not.toMatch(/\p{Cc}/u);
      expect(fitItemText(fittedText)).toBe(fittedText);
    }),
    {seed: 3},
  );
});

test.each(['', '0', '100', '1.5', 'two'])(
  'the item form refuses quantity "%s"',
  quantity => {
    expect(
      itemFormSchema.shape.quantity.safeParse(quantity).error.issues,
    ).toMatchObject([{message: 'Enter a whole number from 1 to 99'}]);
  },
);

test.each([
  ['$3.49', 349],
  ['3,5', 350],
  [' ', null],
  ['cheap', undefined],
  ['-1', undefined],
])('the item form reads the price "%s" as %s', (text, expectedCents) => {
  expect(itemFormSchema.shape.priceCents.safeParse(text).data).toBe(
    expectedCents,
  );
});
