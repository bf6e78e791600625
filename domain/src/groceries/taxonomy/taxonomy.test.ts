import {parseItemQuery} from '../itemQuery';
import {parseItemEntry} from '../parseItemEntry';
import {findTypeByName, getTaxonomy} from './taxonomy';

const {types, brandNames} = getTaxonomy();

test('no two types share a name or synonym', () => {
  expect(
    types.flatMap(type =>
      [type.name, ...type.synonyms].filter(
        name => findTypeByName(name) !== type,
      ),
    ),
  ).toEqual([]);
});

test('every type name is classified as its type', () => {
  expect(
    types
      .filter(type => parseItemQuery(type.name).primaryType !== type)
      .map(type => type.name),
  ).toEqual([]);
});

test('item entry keeps every name, synonym and brand whole', () => {
  const names = [
    ...brandNames,
    ...types.flatMap(type => [type.name, ...type.synonyms]),
  ];
  expect(
    names.filter(
      name => parseItemEntry(name)[0].text !== name.replace(/\.$/, ''),
    ),
  ).toEqual([]);
});
