const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  // Hashing the seed decorrelates the sequences of consecutive seeds.
  let state = (((Math.imul(seed + 1, 0x9e3779b1) ^ Math.imul(seed + 7, seed + 0x85ebca6b)) >>> 0) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}
