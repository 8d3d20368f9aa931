// Importing this module gives a test file the documents of accessTable.js, written once, under firestore.rules.
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { ACCESS_TABLE, CALLER_DOCUMENTS, CALLER_IDS } from "./accessTable";

// An ID token keeps its claim after a suspension or a revocation.
const USER_IDS_WITH_MODERATOR_CLAIM = ["moderator", "suspended", "revoked"];

const clients = new Map();
let environment;

function writeTableDocuments(rulesContext) {
  const firestore = rulesContext.firestore();
  const batch = firestore.batch();
  [...ACCESS_TABLE, ...CALLER_DOCUMENTS].forEach(([path, fields]) => batch.set(firestore.doc(path), fields));
  return batch.commit();
}

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    // Not the worker's project, from whose queries the required indexes are derived.
    projectId: `demo-rules-${process.env.JEST_WORKER_ID}`,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(writeTableDocuments);
});

afterAll(() => environment.cleanup());

/** Returns the plain Firestore SDK signed in as `userId` with `claims`, or signed out when `userId` is null. */
export function createClient(userId, claims) {
  return (userId ? environment.authenticatedContext(userId, claims) : environment.unauthenticatedContext()).firestore();
}

export function getClient(userId) {
  if (!clients.has(userId)) {
    const claims = USER_IDS_WITH_MODERATOR_CLAIM.includes(userId) ? { role: "moderator" } : {};
    clients.set(userId, createClient(userId, claims));
  }
  return clients.get(userId);
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") {
      throw error;
    }
    return false;
  }
}

/** Resolves to those of CALLER_IDS for whom the rules allow `sendRequest(client)`. */
export async function listAllowedCallers(sendRequest) {
  const results = await Promise.all(CALLER_IDS.map((userId) => isAllowed(sendRequest(getClient(userId)))));
  return CALLER_IDS.filter((userId, index) => results[index]);
}

/** Builds the query, without a limit, of a row of ACCESS_TABLE. */
export function buildRowQuery(client, [path, fields, { filters }]) {
  const equalities = Object.entries(fields).map(([field, value]) => [field, "==", value]);
  return (filters ?? equalities).reduce((query, filter) => query.where(...filter), client.doc(path).parent);
}
