import {classifyText} from '../groceries/classifyText';
import {findPreviousSpan, type Head} from '../groceries/clauses';
import {NON_FOOD_CATEGORIES} from '../groceries/departments';
import {findSpans} from '../groceries/phraseSpans';
import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {createToken, type Token} from '../groceries/tokens';
import type {Brand} from './brands';
import {resolveBrandTypes} from './brandTypes';
import {compareType} from './compareType';
import {listWordStems} from './titleWords';
import {listNameStems, listUsualStems} from './vocabulary';

/** Reads the "and" between two products as "or": "Dressing & Dip". */
function separateProducts(tokens: Token[]): Token[] {
  const spans = findSpans(tokens).filter(
    ({phrase}) => phrase.kind === 'type' && phrase.type?.role === 'product',
  );
  return tokens.map((token, index) =>
    token.stem === 'and' &&
    spans.some(({endIndex}) => endIndex === index) &&
    spans.some(({startIndex}) => startIndex === index + 1)
      ? createToken('or')
      : token,
  );
}

/** Returns the brand's main type, unless the title ends in the noun of another, which can look like packaging: "Containers". */
function findImpliedType(tokens: Token[], {types}: Brand): ProductType {
  const noun = tokens[tokens.length - 1]?.stem;
  return types.find(({stems}) => stems[stems.length - 1] === noun) ?? types[0]!;
}

/** Returns the subtype that precedes its class, as in "Citrus Fruit", or else the type of `head`. */
function narrowHeadType({type, span, clause}: Head): ProductType {
  const previousSpan = findPreviousSpan(clause, span);
  const subtype = previousSpan?.phrase.type;
  return subtype &&
    previousSpan.phrase.kind === 'type' &&
    previousSpan.endIndex === span.startIndex &&
    isSameOrSubtype(subtype, type)
    ? subtype
    : type;
}

/** True if `head` ends its clause and is written as a product, not as a flavor, a form or a package. */
function isFinalNoun({type, span, clause}: Head): boolean {
  return (
    !span.phrase.isWeak &&
    !type.isForm &&
    (type.role !== 'flavor' || clause.tokens[span.endIndex - 1]!.isPlural) &&
    clause.tokens.slice(span.endIndex).every(token => token.isDescriptor)
  );
}

/**
 * Returns the types that `head` denotes under `brand`. Unlike a line, a title is not cut short,
 * so its final noun is a product even if the brand is not known to sell it: "Vita Coco Coconut Oil".
 */
function resolveHeadTypes(head: Head, brand: Brand): ProductType[] {
  const {type, span, clause} = head;
  const stems = listWordStems(
    clause.tokens.slice(span.startIndex, span.endIndex),
  );
  const types = resolveBrandTypes(
    {type, stems, isWeak: span.phrase.isWeak},
    brand,
  );
  if (!isFinalNoun(head)) {
    return types;
  }
  const noun = stems[stems.length - 1]!;
  const namesakeTypes = types.filter(
    other =>
      [noun, 'mix', 'dough'].includes(other.stems[other.stems.length - 1]!) ||
      other.aisleId !== type.aisleId ||
      compareType(other, new Set(), type) !== 'different',
  );
  const isFlavor =
    types.length === 0 &&
    brand.kind === 'specialized' &&
    brand.types.some(other =>
      listUsualStems(other).concat(listNameStems(other)).includes(noun),
    );
  return namesakeTypes.length > 0 || isFlavor ? namesakeTypes : [type];
}

/** Returns the types that a title's `tokens` name on a product of `brands`, or else those that the brands imply. */
export function findTitleTypes(
  tokens: Token[],
  category: string,
  brands: Brand[],
): ProductType[] {
  const {types, head, isImpliedByBrand} = classifyText(
    separateProducts(tokens),
    NON_FOOD_CATEGORIES.includes(category) ? category : null,
  );
  const namedTypes = (
    isImpliedByBrand && brands.some(brand => brand.types.length > 0)
      ? []
      : types.map(type => (type === head?.type ? narrowHeadType(head) : type))
  ).flatMap(type =>
    brands.length > 0
      ? brands.flatMap(brand => [
          ...(type === head?.type
            ? resolveHeadTypes(head, brand)
            : resolveBrandTypes(
                {type, stems: type.stems, isWeak: false},
                brand,
              )),
          // "Utz Snacks" covers its chips and pretzels.
          ...brand.types.filter(
            other =>
              type.isForm &&
              (other.aisleId === type.name ||
                compareType(other, new Set(), type) === 'same'),
          ),
        ])
      : [type],
  );
  return [
    ...new Set(
      namedTypes.length > 0
        ? namedTypes
        : brands.flatMap(brand =>
            brand.kind === 'specialized' ? findImpliedType(tokens, brand) : [],
          ),
    ),
  ];
}
