import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {ClaimableOffer} from '@cartpenny/domain';

export interface LabelledPair {
  description: string;
  offer: ClaimableOffer;
  /** False for a near miss. */
  isMatch: boolean;
}

function parseOffer(text: string): ClaimableOffer {
  const [category, brand, title] = text.split(';').map(part => part.trim());
  if (!category || brand === undefined || !title) {
    throw new Error(
      `an offer must be "category;brand;title", received "${text}"`,
    );
  }
  return {
    id: text,
    category,
    brand,
    title,
    productBarcodes: [],
    aliases: [],
    itemNumbers: [],
  };
}

/** Reads the `.psv` files of `directory`. A row is `chain|receipt|LINE|offer|near miss|…`, or a comment after `#`. */
export function readLabelledPairs(directory: string): LabelledPair[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.psv'))
    .sort()
    .flatMap(fileName =>
      readFileSync(path.join(directory, fileName), 'utf8').split('\n'),
    )
    .filter(row => row.trim() !== '' && !row.startsWith('#'))
    .flatMap(row => {
      const [, , description, ...offers] = row.split('|');
      if (!description || offers.length === 0) {
        throw new Error(
          `a row must be "chain|receipt|LINE|offer|near miss", received "${row}"`,
        );
      }
      return offers.map((text, index) => ({
        description,
        offer: parseOffer(text),
        isMatch: index === 0,
      }));
    });
}
