import fc from 'fast-check';
import {getLexicon} from './lexicon';
import {getStatus} from './testing/getStatus';

const allergen = fc.constantFrom(
  ['peanuts', 'peanuts'],
  ['milk', 'milk'],
  ['egg', 'eggs'],
  ['soy', 'soy'],
  ['wheat', 'wheat'],
  ['cashews', 'nuts'],
  ['sesame', 'sesame'],
  ['lait', 'milk'],
  ['trigo', 'wheat'],
);
const listTemplate = fc.constantFrom(
  'Sugar, _, salt',
  '_; sugar; salt',
  'Sugar\n_\nSalt',
  'Filling (sugar, _), salt.',
  'Sugar, salt. May contain _.',
  'Sugar, _ rice, salt',
  'Sucre, sel de _, eau',
);

function expectNoAllClear(template, word, allergenId) {
  const ingredients = template.replace('_', () => word);
  expect([ingredients, getStatus({ingredients}, allergenId)]).not.toContain(
    'none_listed',
  );
}

test('an unknown word anywhere in a list prevents none_listed', () => {
  fc.assert(
    fc.property(
      listTemplate,
      fc.stringMatching(/^([bdgkmprtz][aeiou]){3,4}$/),
      (template, word) => {
        fc.pre(!getLexicon().knownWords.has(word));
        expectNoAllClear(template, word, 'peanuts');
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('markup or a symbol inside an allergen does not hide it', () => {
  const insertion = fc.constantFrom(
    ...[
      '<b>',
      '</b>',
      '<br>',
      '<wbr>',
      '&nbsp;',
      '&shy;',
      '&#8203;',
      '\u200b',
      '\u00ad',
      ' ',
      '-\n',
    ],
    ...'/|*·?.',
  );
  fc.assert(
    fc.property(
      listTemplate,
      allergen,
      insertion,
      fc.nat(),
      (template, [name, allergenId], text, offset) => {
        const index = 1 + (offset % (name.length - 1));
        expectNoAllClear(
          template,
          name.slice(0, index) + text + name.slice(index),
          allergenId,
        );
      },
    ),
    {seed: 1, numRuns: 1500},
  );
});

test('a symbol or an entity in place of an inner letter does not hide an allergen', () => {
  const replacement = fc.constantFrom(
    ...'?*#@!|$\ufffd\u2588\u24d4',
    '&#101;',
    'Ã©',
  );
  fc.assert(
    fc.property(
      listTemplate,
      allergen,
      replacement,
      fc.nat(),
      (template, [name, allergenId], text, offset) => {
        const index = 1 + (offset % (name.length - 2));
        expectNoAllClear(
          template,
          name.slice(0, index) + text + name.slice(index + 1),
          allergenId,
        );
      },
    ),
    {seed: 1, numRuns: 1500},
  );
});

test('a misspelled allergen in a remark prevents none_listed', () => {
  const template = fc.constantFrom(
    'Sugar, salt. Made in Ohio with _.',
    'Sugar, salt. Store away from _',
  );
  fc.assert(
    fc.property(
      template,
      allergen,
      fc.constantFrom(...'jkqxz'),
      fc.nat(),
      (text, [name, allergenId], letter, offset) => {
        const index = offset % name.length;
        expectNoAllClear(
          text,
          name.slice(0, index) + letter + name.slice(index),
          allergenId,
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test.each([
  ['Sugar, <b>pea</b>nuts, salt', 'peanuts', 'contains'],
  ['Sugar, m/i/l/k, salt', 'milk', 'contains'],
  ['Coconut<br>Milk<br>Sugar', 'milk', 'contains'],
  ['Bl&eacute;, &oelig;ufs', 'eggs', 'contains'],
  ['Coffee, half &amp; half', 'milk', 'contains'],
  ['Grapes, SO₂', 'sulphites', 'contains'],
  ['Raisins, conservateur E.224', 'sulphites', 'contains'],
  ['Sugar, <span class="allergen">milk</span>, salt', 'peanuts', 'none_listed'],
  ['Sugar, <img alt="peanuts">, salt', 'peanuts', 'contains'],
  ['Sugar, ???, salt', 'peanuts', 'no_data'],
  ['Beans, jack, salt', 'milk', 'no_data'],
  ['Ham; swiss; lettuce', 'milk', 'no_data'],
  ['Rice, mixed seeds, salt', 'sesame', 'no_data'],
  ['Hardtack, salt', 'wheat', 'no_data'],
  ['Rice, salt. Made in Ohio with mlk.', 'milk', 'no_data'],
  ['Rice, salt. Product of Poland, zawiera gorczyce.', 'mustard', 'no_data'],
  ['Huile de toumesol, sel, extraitde romarin', 'peanuts', 'none_listed'],
  ['Sugar, citic acid, lodized slat', 'peanuts', 'none_listed'],
])('%j gives %s %s', (ingredients, allergenId, expectedStatus) => {
  expect(getStatus({ingredients}, allergenId)).toBe(expectedStatus);
});

test.each([
  [{traces: ['orzeszki-ziemne']}, 'no_data'],
  [{allergens: ['花生']}, 'no_data'],
  [{name: 'Pindakaas'}, 'no_data'],
  [{allergens: ['kiwi'], traces: ['nuts']}, 'none_listed'],
])('beside an understood list, %j gives %s', (facts, expectedStatus) => {
  expect(getStatus({...facts, ingredients: 'Sugar, salt'})).toBe(
    expectedStatus,
  );
});
