/*
 * Refits the matcher's logistic weights on labelled pairs, starting from the
 * committed ones: a weight moves only as far as the pairs support it.
 */
import {writeFileSync} from 'node:fs';
import {mapValues, round} from 'es-toolkit';
import weights from '../../domain/src/receiptLines/data/weights.json';
import {createDescriptionComparer} from '../../domain/src/receiptLines/matchDescription';
import {getOfferTerms} from '../../domain/src/receiptLines/offerTerms';
import {readReceiptLine} from '../../domain/src/receiptLines/readReceiptLine';
import {readLabelledPairs, type LabelledPair} from './labelledPairs';

type Aspect = keyof typeof weights;

interface Parameter {
  initialValue: number;
  value: number;
  gradient: number;
  squaredGradientSum: number;
}

interface Example {
  isMatch: boolean;
  /** The nonzero features of each aspect, with its bias. */
  featureLists: [parameter: Parameter, value: number][][];
}

const WEIGHTS_PATH = 'domain/src/receiptLines/data/weights.json';
const ASPECTS = Object.keys(weights) as Aspect[];
/** Labellers write "any variety" mostly on earned offers, so the pairs overrate these features. */
const FIXED_FEATURES = ['isAnyVariety', 'mayBeAnyVariety', 'isBrandOnlyTitle'];
/** The cost of a false match, in misses. */
const FALSE_MATCH_COST = 1.5;
/** The assumed share of wrong labels, which bounds the loss of one pair. */
const LABEL_ERROR_RATE = 0.004;
/** The L2 penalty on the distance from the committed weights. */
const REGULARIZATION = 4;
const LEARNING_RATE = 0.3;
const ITERATION_COUNT = 1000;

const parameters = mapValues(weights, (values: Record<string, number>) =>
  mapValues(values, value => ({
    initialValue: value,
    value,
    gradient: 0,
    squaredGradientSum: Number.EPSILON,
  })),
);

/** Returns no example for a pair that no weight can turn into a match. */
function createExamples({
  description,
  offer,
  isMatch,
}: LabelledPair): Example[] {
  const comparison = createDescriptionComparer(readReceiptLine(description))(
    getOfferTerms(offer),
  );
  if (!comparison || comparison.conditions === 'different') {
    return [];
  }
  const featureLists = ASPECTS.map(aspect =>
    Object.entries({bias: 1, ...comparison[aspect].features})
      .filter(([, value]) => Number(value) !== 0)
      .map(([name, value]): [Parameter, number] => [
        parameters[aspect][name]!,
        Number(value),
      ]),
  );
  return [{isMatch, featureLists}];
}

/** Adds the gradient of the example's log-loss. The probability of a match is the product of the aspects'. */
function addGradient({isMatch, featureLists}: Example): void {
  const probabilities = featureLists.map(features => {
    const logOdds = features.reduce(
      (sum, [parameter, value]) => sum + parameter.value * value,
      0,
    );
    return 1 / (1 + Math.exp(-logOdds));
  });
  const scaledProbability = probabilities.reduce(
    (product, value) => product * value,
    1 - 2 * LABEL_ERROR_RATE,
  );
  const labelProbability = LABEL_ERROR_RATE + scaledProbability;
  const slope = isMatch
    ? -scaledProbability / labelProbability
    : (FALSE_MATCH_COST * scaledProbability) / (1 - labelProbability);
  featureLists.forEach((features, index) =>
    features.forEach(([parameter, value]) => {
      parameter.gradient += slope * (1 - probabilities[index]!) * value;
    }),
  );
}

/** Minimizes the penalized loss by AdaGrad. */
function fitParameters(examples: Example[]): void {
  const allParameters = ASPECTS.flatMap(aspect =>
    Object.entries(parameters[aspect]).flatMap(([name, parameter]) =>
      FIXED_FEATURES.includes(name) ? [] : [parameter],
    ),
  );
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const parameter of allParameters) {
      parameter.gradient =
        REGULARIZATION * (parameter.value - parameter.initialValue);
    }
    examples.forEach(addGradient);
    for (const parameter of allParameters) {
      parameter.squaredGradientSum += parameter.gradient ** 2;
      parameter.value -=
        (LEARNING_RATE * parameter.gradient) /
        Math.sqrt(parameter.squaredGradientSum);
    }
  }
}

const directories = process.argv.slice(2);
if (directories.length === 0) {
  console.error('usage: npm run fit-weights -- DIRECTORY…');
  process.exitCode = 2;
} else {
  const pairs = directories.flatMap(readLabelledPairs);
  fitParameters(pairs.flatMap(createExamples));
  const fittedWeights = mapValues(parameters, values =>
    mapValues(values, ({value}) => round(value, 1)),
  );
  writeFileSync(WEIGHTS_PATH, `${JSON.stringify(fittedWeights, null, 2)}\n`);
  console.log(`Fitted ${WEIGHTS_PATH} on ${pairs.length} pairs.`);
}
