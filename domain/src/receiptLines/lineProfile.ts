import {memoizeByKey} from '../groceries/collections';
import {expandTypes, type ProductProfile} from '../groceries/productProfile';
import {stemWord} from '../groceries/stemWord';
import {findStorageForm} from '../groceries/storageForm';
import {
  createToken,
  getPhraseKey,
  getStems,
  tokenizeText,
} from '../groceries/tokens';
import {readReceiptLine} from './readReceiptLine';
import {isTypeCertain} from './typeCertainty';

/** Returns what a line sells, for comparison with list items, or null unless its words settle that. */
export const getLineProfile = memoizeByKey(
  (description): ProductProfile | null => {
    const reading = readReceiptLine(description);
    const {brand, brandMatches, product} = reading;
    const namedTypes = isTypeCertain(reading) ? product.types.slice(0, 1) : [];
    if (namedTypes.length === 0 && product.head && !brand) {
      return null;
    }
    const stems = [
      ...product.words.map(word =>
        word.stems.length === 1 ? word.stems[0]! : stemWord(word.text),
      ),
      ...(brand?.isFrozen ? ['frozen'] : []),
    ];
    const brandKeywords = brandMatches
      .map(match => tokenizeText(match.brand.name))
      .flatMap(tokens => [getPhraseKey(tokens), ...getStems(tokens)]);
    return {
      types: expandTypes(
        namedTypes,
        stems.map(stem => createToken(stem, stem)),
      ),
      namedTypes,
      modifiers: [],
      unrestrictedTypes: [],
      keywords: [
        ...stems,
        ...namedTypes.flatMap(type => type.stems),
        ...product.words.map(({text}) => stemWord(text)),
        ...brandKeywords,
      ],
      brandKeywords,
      isAnyVariety: false,
      storageForm: findStorageForm(namedTypes[0], stems),
    };
  },
);
