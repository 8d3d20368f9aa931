import fc from "fast-check";
import { readCounters, runSteps, stepArbitrary } from "../support/counterSimulation";

// The steps are sampled, not shrunk: each replay of a sequence takes seconds.
test.each([1, 2, 3])("counts and indexes equal their documents after 50 random steps with seed %d", async (seed) => {
  await runSteps(fc.sample(stepArbitrary, { seed, numRuns: 50, unbiased: true }));

  const { stored, expected } = await readCounters();

  expect(stored).toEqual(expected);
});
