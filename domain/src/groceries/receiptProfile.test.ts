import typeNamesByLine from './fixtures/receipt-lines.json';
import {getReceiptProfile} from './receiptProfile';
import {findTypeByName, isSameOrSubtype} from './taxonomy/taxonomy';

test('most receipt lines get a type, and none gets a wrong one', () => {
  const results = Object.entries(typeNamesByLine).flatMap(([line, typeName]) =>
    (getReceiptProfile(line)?.namedTypes ?? []).map(type => ({
      line,
      typeName: type.name,
      isCorrect:
        typeName !== null &&
        (isSameOrSubtype(type, findTypeByName(typeName)) ||
          isSameOrSubtype(findTypeByName(typeName), type)),
    })),
  );
  expect(results.filter(({isCorrect}) => !isCorrect)).toEqual([]);
  expect(results.length).toBeGreaterThanOrEqual(75);
});
