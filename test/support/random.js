/** Returns a function that picks from a list, in a sequence fixed by `seed` (Lehmer generator). */
export function createRandomPicker(seed) {
  let state = seed;
  return function pickValue(values) {
    state = (state * 48_271) % 2_147_483_647;
    return values[state % values.length];
  };
}
