// Clients of the worker's emulator project that are subject to firestore.rules.
import { readFileSync } from "node:fs";
import { createDatabase } from "@core/lib/database";
import { createQueryClient } from "@core/lib/queryClient";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { runCommand, WORKER_PROJECT_ID } from "./server";

let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: WORKER_PROJECT_ID,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
});

afterAll(() => environment.cleanup());

/** Returns a session for the app's service functions: real queries under the real rules, and the real handlers. */
export function createServiceSession(userId, claims) {
  return {
    userId,
    database: createDatabase(environment.authenticatedContext(userId, claims).firestore()),
    queryClient: createQueryClient(),
    runCommand: (name, input) => runCommand(userId, name, input, { token: claims }),
  };
}

/** Resolves to the result of `operation(firestore)`, run with the client SDK but outside the rules. */
export async function runWithoutRules(operation) {
  let result;
  await environment.withSecurityRulesDisabled(async (rulesContext) => {
    result = await operation(rulesContext.firestore());
  });
  return result;
}
