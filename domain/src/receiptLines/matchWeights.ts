import weights from './data/weights.json';

type Features<Weights> = Partial<
  Record<Exclude<keyof Weights, 'bias'>, number | boolean>
>;
export type BrandFeatures = Features<typeof weights.brand>;
export type ProductFeatures = Features<typeof weights.product>;
export type VarietyFeatures = Features<typeof weights.variety>;

/**
 * Returns the probability that a line agrees with an offer in `aspect`, by a logistic model.
 * A negative weight is a doubt, which other evidence can outweigh.
 */
export function estimateAgreement<Aspect extends keyof typeof weights>(
  aspect: Aspect,
  features: Features<(typeof weights)[Aspect]>,
): number {
  const aspectWeights: Record<string, number> = weights[aspect];
  const logOdds = Object.entries(features).reduce(
    (sum, [name, value]) => sum + Number(value) * aspectWeights[name]!,
    weights[aspect].bias,
  );
  return 1 / (1 + Math.exp(-logOdds));
}
