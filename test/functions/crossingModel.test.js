import { simulateCrossings } from "../support/crossingSimulation";

test.each([1, 2, 3, 4])("crossings match the reference model after every step with seed %d", async (seed) => {
  const { actual, expected } = await simulateCrossings(seed);

  expect(actual).toEqual(expected);
});
