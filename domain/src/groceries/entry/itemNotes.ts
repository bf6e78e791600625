import {convertUnit, parseIngredient, unitsOfMeasure} from 'parse-ingredient';
import {getItemKey} from '../itemKey';
import {parseNumberWord} from '../tokens';
import {MEASURE_TERM_PATTERN} from './measures';

interface Amount {
  value: number;
  /** As typed. */
  unit: string;
  /** Null for a unit that has no conversion, such as "slices". */
  unitId: string | null;
}

const TERM_SEPARATOR = ' + ';
const FRACTION_DENOMINATORS = [1, 2, 3, 4, 8];
const ROUNDING_TOLERANCE = 0.004;
const METRIC_UNIT_PATTERN = /gram|liter/;

function isMeasure(term: string): boolean {
  return MEASURE_TERM_PATTERN.test(term);
}

function splitNote(note: string | null): string[] {
  return (note ?? '')
    .split(/, | \+ /)
    .map(term => term.trim())
    .filter(Boolean);
}

function replaceNumberWords(measure: string): string {
  return measure
    .replace(/^[a-z]+/i, word =>
      String(parseNumberWord(word.toLowerCase()) ?? word),
    )
    .replace(/^(\d+) and a half/i, '$1 1/2')
    .replace(/^(?:a )?half(?: an?)?\b/i, '1/2')
    .replace(/^an? (?!few|couple|third|quarter)/i, '1 ')
    .replace(/^(\d+),(?=\d\d?\D)/, '$1.');
}

/** Returns null for a range, a vague amount or a measure with further words. */
function parseAmount(measure: string): Amount | null {
  // The library recognizes a unit only before a description, so "x" stands for one.
  const [parsed] = parseIngredient(`${replaceNumberWords(measure)} x`);
  if (!parsed?.quantity || parsed.quantity2 !== null) {
    return null;
  }
  const {quantity, unitOfMeasure, unitOfMeasureID, description} = parsed;
  return (unitOfMeasure ? /^x$/ : /^(?:[a-z]+ )?x$/i).test(description)
    ? {
        value: quantity,
        unit: unitOfMeasure ?? description.slice(0, -2),
        unitId: unitOfMeasureID,
      }
    : null;
}

function isNearInteger(value: number, scale: number): boolean {
  return (
    Math.abs(Math.round(value * scale) / scale - value) < ROUNDING_TOLERANCE
  );
}

/** Returns `value` as a mixed number, or null if no kitchen fraction equals it. */
function formatFraction(value: number): string | null {
  const denominator = FRACTION_DENOMINATORS.find(scale =>
    isNearInteger(value, scale),
  );
  if (!denominator) {
    return null;
  }
  const numerator = Math.round(value * denominator);
  const remainder = numerator % denominator;
  return [
    Math.floor(numerator / denominator),
    remainder && `${remainder}/${denominator}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function formatUnit(value: number, {unit, unitId}: Amount): string {
  return value > 1 && unit.toLowerCase() === unitId
    ? (unitsOfMeasure[unitId]?.plural ?? unit)
    : unit;
}

/** Returns the sum in the larger unit, or null if the units do not convert or the sum is no kitchen fraction. */
function addMeasures(leftMeasure: string, rightMeasure: string): string | null {
  const left = parseAmount(leftMeasure);
  const right = parseAmount(rightMeasure);
  if (!left || !right) {
    return null;
  }
  const ratio =
    getItemKey(left.unit) === getItemKey(right.unit) && !left.unitId
      ? 1
      : convertUnit(1, right.unit, left.unit);
  if (!ratio) {
    return null;
  }
  const isRightUnit = ratio > 1 || (ratio === 1 && right.value > left.value);
  const base = isRightUnit ? right : left;
  const value = (left.value + right.value * ratio) / (isRightUnit ? ratio : 1);
  const decimal = String(Number(value.toFixed(3)));
  const number = METRIC_UNIT_PATTERN.test(base.unitId ?? '')
    ? decimal
    : (formatFraction(value) ?? (ratio === 1 ? decimal : null));
  return number && `${number} ${formatUnit(value, base)}`.trim();
}

/** Returns each amount that `note` states, or null in place of one that is not exact. */
export function listNoteAmounts(note: string | null): (Amount | null)[] {
  return splitNote(note).filter(isMeasure).map(parseAmount);
}

/** True if `note` states an amount, such as "2 cups". A preparation or the size of a package is none. */
export function hasMeasure(note: string | null): boolean {
  return splitNote(note).some(isMeasure);
}

/**
 * Returns a note with the measures of both, then their distinct remarks.
 * Measures are summed where their units convert, and otherwise joined by "+".
 */
export function combineNotes(
  left: string | null,
  right: string | null,
): string | null {
  if (!left || !right) {
    return left || right || null;
  }
  const measures: string[] = [];
  const remarksByKey = new Map<string, string>();
  for (const term of [...splitNote(left), ...splitNote(right)]) {
    if (isMeasure(term)) {
      const sums = measures.map(measure => addMeasures(measure, term));
      const index = sums.findIndex(Boolean);
      measures[index < 0 ? measures.length : index] = sums[index] ?? term;
    } else if (!remarksByKey.has(getItemKey(term))) {
      remarksByKey.set(getItemKey(term), term);
    }
  }
  return (
    [measures.join(TERM_SEPARATOR), ...remarksByKey.values()]
      .filter(Boolean)
      .join(', ') || null
  );
}
