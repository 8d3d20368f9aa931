// The emulator runs any query without an index, but reports the composite indexes that production would need.
import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { requestJson } from "../dev/emulators/restClient.js";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../dev/settings.js";

async function fetchRequiredIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const { reports = [] } = await requestJson(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
  }));
}

function listDeclaredIndexes() {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map(({ queryScope, ...mode }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] })),
  );
  return [...indexes, ...singleFieldIndexes];
}

function isAutomatic({ queryScope, fields }) {
  return queryScope === "COLLECTION" && fields.length < 2;
}

/** Returns whether firestore.indexes.json covers every query that the tests ran. A full run must have run some. */
export async function checkIndexes({ isFullRun }) {
  const workerProjectIds = Array.from({ length: availableParallelism() }, (value, index) => `demo-worker-${index + 1}`);
  const requiredIndexes = (await Promise.all([PROJECT_ID, ...workerProjectIds].map(fetchRequiredIndexes))).flat();
  if (isFullRun && requiredIndexes.length === 0) {
    console.error("The emulator's index report is empty.");
    return false;
  }
  const declaredIndexes = new Set(listDeclaredIndexes().map((index) => JSON.stringify(index)));
  const missingIndexes = new Set(
    requiredIndexes
      .filter((index) => !isAutomatic(index))
      .map((index) => JSON.stringify(index))
      .filter((index) => !declaredIndexes.has(index)),
  );
  missingIndexes.forEach((index) => console.error(`Missing from firestore.indexes.json: ${index}`));
  return missingIndexes.size === 0;
}
