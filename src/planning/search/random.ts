const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Park–Miller generator of numbers between 0 and 1. Its arithmetic is exact, so every device agrees. */
export function createRandom(seed: number): () => number {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
