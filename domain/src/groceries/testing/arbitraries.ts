import fc from 'fast-check';
import staples from '../taxonomy/staples.json';
import {getTaxonomy} from '../taxonomy/taxonomy';

export const PROPERTY_OPTIONS = {seed: 1, numRuns: 500};

export const stapleArbitrary = fc.constantFrom(...staples);

export const typeNameArbitrary = fc.constantFrom(
  ...getTaxonomy().types.map(type => type.name),
);

/** Product names, syntax and arbitrary Unicode in any order. */
export const noisyTextArbitrary = fc
  .array(
    fc.oneof(
      typeNameArbitrary,
      fc.string({unit: 'binary', maxLength: 5}),
      fc.constantFrom(
        ...'and or with for , ( ) . \n 0 2 x3 100 % constructor __proto__'.split(
          ' ',
        ),
      ),
    ),
  )
  .map(words => words.join(' '));
