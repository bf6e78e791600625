import {type CodeFormat, expandUpcE, normalizeGtin} from '../../common';
import type {ProductContent} from '../scanContent';

const GROUP_SEPARATOR = '\u001d';
const SYMBOLOGY_IDENTIFIER_PATTERN = /^\](C1|d2|e0|Q3)/i;
/** Element lengths, including the application identifier, by the identifier's first two digits. */
const FIXED_ELEMENT_LENGTHS: [prefixPattern: RegExp, length: number][] = [
  [/00/, 20],
  [/0[12]/, 16],
  [/1[1-7]/, 8],
  [/20/, 4],
  [/3[1-6]/, 10],
  [/41/, 16],
];

/** Splits a `group` that contains no group separator. Returns null if it is malformed. */
function splitGroup(group: string): string[] | null {
  const elements: string[] = [];
  for (let index = 0; index < group.length;) {
    const prefix = group.slice(index, index + 2);
    const fixedLength = FIXED_ELEMENT_LENGTHS.find(([prefixPattern]) =>
      prefixPattern.test(prefix),
    )?.[1];
    const element = group.slice(index, index + (fixedLength ?? group.length));
    const isValid = fixedLength
      ? element.length === fixedLength && /^\d+$/.test(element)
      : /^\d\d/.test(element);
    if (!isValid) {
      return null;
    }
    elements.push(element);
    index += element.length;
  }
  return elements;
}

function findElementStringGtin(value: string): string | undefined {
  const elementString = value.replace(SYMBOLOGY_IDENTIFIER_PATTERN, '');
  const groups = elementString.split(GROUP_SEPARATOR);
  if (/^\(\d{2,4}\)/.test(elementString)) {
    return /\(01\) ?(\d{14})\s*(?:\(\d{2,4}\)|$)/.exec(groups.join(''))?.[1];
  }
  const elements = groups.flatMap(splitGroup);
  return elements.includes(null)
    ? undefined
    : elements.find(element => element?.startsWith('01'))?.slice(2);
}

function findBarcode(
  value: string,
  format: CodeFormat,
): string | null | undefined {
  switch (format) {
    case 'ean13':
    case 'ean8':
    case 'upc_a':
      return value;
    case 'upc_e':
      return value.length === 8 ? expandUpcE(value) : value;
    case 'itf':
    case 'databar':
      return value.length === 14 ? value : findElementStringGtin(value);
    default:
      return findElementStringGtin(value);
  }
}

/** Parses a retail barcode, or a GS1 element string with application identifier 01. */
export function parseProduct(
  value: string,
  format: CodeFormat,
): ProductContent | null {
  const gtin = normalizeGtin(findBarcode(value, format) ?? '');
  return gtin ? {contentType: 'product', gtin} : null;
}
