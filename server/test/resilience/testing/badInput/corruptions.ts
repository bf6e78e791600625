import {randomUUID} from 'node:crypto';
import {MAX_JSON_BYTE_SIZE} from '../../../../src/http/readBody';
import type {JsonSchema, SampleField} from './createSampleRequest';

const NESTED_ARRAY = JSON.parse('['.repeat(200) + ']'.repeat(200));
const OVERSIZED_TEXT = 'x'.repeat(MAX_JSON_BYTE_SIZE);
const EXTREME_DATES = [
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
];

function listStringBoundaries(value: string, {maxLength = 5000}: JsonSchema) {
  if (/^\d{4}-\d\d($|-)/.test(value)) {
    const dateLength = Math.min(10, value.length);
    return EXTREME_DATES.map(
      date => date.slice(0, dateLength) + value.slice(dateLength),
    );
  }
  // Distinct three-byte characters do not compress, so they can exceed an index entry's size limit.
  const longText = Array.from({length: maxLength}, (_character, index) =>
    String.fromCharCode(0x4e00 + ((index * 7919) % 20_000)),
  ).join('');
  return [
    '',
    ' ',
    randomUUID(),
    value.toUpperCase(),
    longText,
    `${longText}x`,
    // Each of these grows under case folding or Unicode normalization.
    '\u0130\u0958\ufdfa'.repeat(maxLength).slice(0, maxLength),
    '%_\'"{,}(:*\r\n\\',
    'constructor',
  ];
}

function listBoundaries({schema, value}: SampleField): unknown[] {
  if (typeof value === 'string') {
    return listStringBoundaries(value, schema);
  }
  if (typeof value === 'number') {
    const {minimum = -1, maximum = 2 ** 31 - 1} = schema;
    return [0, 0.5, 5e-324, minimum, minimum - 1, maximum, maximum + 1];
  }
  if (Array.isArray(value)) {
    const [item] = value;
    const uppercaseItem = JSON.parse(
      JSON.stringify(item ?? null).replace(/[\da-f-]{36}/g, id =>
        id.toUpperCase(),
      ),
    );
    return [
      [],
      [item, item],
      [item, uppercaseItem],
      Array(schema.maxItems ?? 10_000).fill(item),
    ];
  }
  return typeof value === 'boolean' ? [!value] : [];
}

/** Lists the replacements of one field's value by category. Some are still valid, and those reach the handler. */
export function listCorruptions(field: SampleField): [string, unknown][] {
  const text = String(field.value).slice(0, -1);
  return Object.entries({
    'wrong type': [undefined, null, true, 7, 'text', [], {}],
    NUL: [`${text}\0`],
    'lone surrogate': [`${text}\ud800`],
    'huge number': [2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308],
    'deep nesting': [NESTED_ARRAY],
    oversized: [OVERSIZED_TEXT],
    boundary: listBoundaries(field),
  }).flatMap(([category, values]) =>
    [...new Set(values)]
      .filter(value => value !== field.value)
      .map((value): [string, unknown] => [category, value]),
  );
}
