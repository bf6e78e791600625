import {median, sumBy} from 'es-toolkit';
import type {Reading} from './textBox';

export interface DecodedText extends Reading {
  meanProbability: number;
  alternatives: Reading[];
}

interface Glyph {
  character: string;
  probability: number;
  firstStep: number;
  lastStep: number;
  /** The model's output at the step where `character` is most probable. */
  classProbabilities: Float32Array;
}

const MIN_ALTERNATIVE_PROBABILITY = 0.01;
/** The distance between glyphs, in character pitches, from which they are separate words. */
const MIN_WORD_DISTANCE = 1.7;
/** In steps. CTC needs a blank inside a doubled character, which in narrow type widens its distance. */
const MAX_DOUBLED_DISTANCE = 3.5;

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

function decodeGlyphs(values: Float32Array, alphabet: string[]): Glyph[] {
  const classCount = alphabet.length;
  const glyphs: Glyph[] = [];
  for (let step = 0; step < values.length / classCount; step++) {
    const classProbabilities = values.subarray(
      step * classCount,
      (step + 1) * classCount,
    );
    const probability = classProbabilities.reduce((maximum, value) =>
      Math.max(maximum, value),
    );
    const character = alphabet[classProbabilities.indexOf(probability)] ?? '';
    const previous = glyphs.at(-1);
    if (previous?.character === character && previous.lastStep === step - 1) {
      Object.assign(
        previous,
        {lastStep: step},
        probability > previous.probability && {probability, classProbabilities},
      );
    } else if (character !== '') {
      glyphs.push({
        character,
        probability,
        firstStep: step,
        lastStep: step,
        classProbabilities,
      });
    }
  }
  return glyphs;
}

/** The model often omits spaces. Receipts are monospaced, so the distance between glyphs restores them. */
function restoreSpaces(glyphs: Glyph[]): string[] {
  const positions = glyphs.map(glyph => (glyph.firstStep + glyph.lastStep) / 2);
  const distances = positions
    .slice(1)
    .map((position, index) => position - positions[index]!);
  const medianDistance = median(distances);
  // Positions are whole steps, so in a narrow crop the letters of one word are one or two steps apart.
  const letterDistances = distances.filter(
    distance => distance <= Math.max(1.5 * medianDistance, medianDistance + 1),
  );
  const pitch =
    sumBy(letterDistances, distance => distance) / letterDistances.length;
  return glyphs.map(({character}, index) => {
    const distance = distances[index - 1] ?? 0;
    const isDoubled =
      character === glyphs[index - 1]?.character &&
      distance <= MAX_DOUBLED_DISTANCE;
    return distance >= MIN_WORD_DISTANCE * pitch && !isDoubled
      ? ` ${character}`
      : character;
  });
}

/** The digit 1 and punctuation have wide margins, so a gap beside them is no space. */
function insertSpaces(glyphs: Glyph[], wordGapSteps: number[]): string[] {
  return glyphs.map(({character, firstStep}, index) => {
    const previous = glyphs[index - 1];
    return previous &&
      /^(?:[a-z,%&)][a-z\d&(]|[02-9][a-z])$/i.test(
        previous.character + character,
      ) &&
      wordGapSteps.some(
        step => step > previous.lastStep + 0.5 && step <= firstStep + 0.5,
      )
      ? ` ${character}`
      : character;
  });
}

function joinCharacters(characters: string[]): string {
  return characters.join('').replace(/ +/g, ' ').trim();
}

/** Decodes CTC output greedily. Each alternative replaces one character with a less probable digit. */
export function decodeText(
  values: Float32Array,
  alphabet: string[],
  wordGapSteps?: number[],
): DecodedText {
  const glyphs = decodeGlyphs(values, alphabet);
  const characters = wordGapSteps
    ? insertSpaces(glyphs, wordGapSteps)
    : restoreSpaces(glyphs);
  const visibleGlyphs = glyphs.filter(glyph => glyph.character !== ' ');
  const digitGlyphs = glyphs.filter(glyph => isDigit(glyph.character));
  const digitClasses = [...alphabet.entries()].filter(([, character]) =>
    isDigit(character),
  );
  const meanProbability =
    sumBy(visibleGlyphs, glyph => glyph.probability) /
    Math.max(1, visibleGlyphs.length);
  return {
    text: joinCharacters(characters),
    confidence:
      digitGlyphs.length > 0
        ? Math.min(...digitGlyphs.map(glyph => glyph.probability))
        : meanProbability,
    meanProbability,
    alternatives: glyphs.flatMap((glyph, index) =>
      digitClasses.flatMap(([classIndex, character]) => {
        const confidence = glyph.classProbabilities[classIndex]!;
        return character !== glyph.character &&
          confidence >= MIN_ALTERNATIVE_PROBABILITY
          ? [
              {
                text: joinCharacters(
                  characters.with(
                    index,
                    characters[index]!.slice(0, -1) + character,
                  ),
                ),
                confidence,
              },
            ]
          : [];
      }),
    ),
  };
}
