import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns getRandom(min, max), whose sequence of values depends only on seedText. */
export function createSeededRandom(seedText) {
  const seed = [...seedText].reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) | 0,
    0,
  );
  const generator = xoroshiro128plus(seed);
  // The first outputs of similar seeds are correlated.
  generator.jump();
  return (min = 0, max = 1) => min + uniformFloat64(generator) * (max - min);
}
