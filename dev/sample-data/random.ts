import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface RandomSource {
  /** Returns a uniform value in [0, 1). */
  nextUniform(): number;
  /** Returns a value from the standard normal distribution. */
  nextNormal(): number;
}

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  const nextUniform = (): number => uniformFloat64(generator);
  return {
    nextUniform,
    // The Box–Muller transform.
    nextNormal: () =>
      Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(2 * Math.PI * nextUniform()),
  };
}
