import typeNamesByLine from './fixtures/line-types.json';
import {getLineProfile} from './lineProfile';
import {findTypeByName, isSameOrSubtype} from '../groceries/taxonomy/taxonomy';

test('an ingredient before a product does not put its type in doubt', () => {
  expect(getLineProfile('PEPPERONI PIZZA').namedTypes).toMatchObject([
    {name: 'pizza'},
  ]);
});

test('most receipt lines get a type, and none gets a wrong one', () => {
  const results = Object.entries(typeNamesByLine).flatMap(([line, typeName]) =>
    (getLineProfile(line)?.namedTypes ?? []).map(type => ({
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
