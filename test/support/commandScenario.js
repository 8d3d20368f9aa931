import { isDeepStrictEqual } from "node:util";
import { requestJson } from "../../dev/emulators/restClient";
import { buildToken } from "./account";
import { NOW } from "./builders";
import { buildMediaUrl, COMMAND_TABLE, MEDIA_KINDS_BY_ID } from "./commandTable";
import { context, createImage, createUsers, runCommand, WORKER_PROJECT_ID, writeDocuments } from "./server";

// Workers share the media directory.
const UPLOAD_KEY = `uploads/${WORKER_PROJECT_ID}`;

function buildMedia(overrides) {
  return {
    owner_id: "lea",
    upload_key: "uploads/removed",
    keys: [],
    reference_paths: [],
    created_at: NOW,
    ...overrides,
  };
}

/** Creates what the calls of COMMAND_TABLE need. Tom is a friend of Camille and a stranger to Léa. */
export async function prepareScenario() {
  const mediaEntries = Object.entries(MEDIA_KINDS_BY_ID).map(([mediaId, kind]) => {
    const result = { url: buildMediaUrl(mediaId), mediaType: "image", durationMs: null };
    return [`media/${mediaId}`, buildMedia({ kind, result })];
  });
  await createUsers("lea", "camille", "alex", "nina", "tom");
  await context.auth.importUsers([{ uid: "nina" }]);
  await context.mediaStore.write(UPLOAD_KEY, await createImage().jpeg().toBuffer());
  await writeDocuments({
    ...Object.fromEntries(mediaEntries),
    "media/pending": buildMedia({ kind: "cover", upload_key: UPLOAD_KEY, result: null }),
    "users/alex": { role: "moderator" },
    "users/nina": { certified: true },
    "users/tom/indexes/relations": { friend_ids: ["camille"] },
  });
  await runCommand("camille", "sendFriendRequest", { otherUserId: "lea" });
  await runCommand("nina", "sendFriendRequest", { otherUserId: "lea" });
}

/** Runs a row of COMMAND_TABLE. Every token has the moderator claim, which only Alex's profile confirms. */
export function runRow([name, userId, input], contextOverrides) {
  return runCommand(userId, name, input, { token: { ...buildToken(), role: "moderator" }, ...contextOverrides });
}

/** Like runRow, but resolves to the reason of a refusal, the message of any other error, or undefined. */
export async function findRowError(row, contextOverrides) {
  try {
    await runRow(row, contextOverrides);
    return undefined;
  } catch (error) {
    return error.reason ?? error.message;
  }
}

/** Calls `runStep(row)` for each row of COMMAND_TABLE in order, and resolves to its results by command name. */
export async function runScenario(runStep) {
  const resultsByName = {};
  for (const row of COMMAND_TABLE) {
    const [name] = row;
    resultsByName[name] = await runStep(row);
  }
  return resultsByName;
}

/** Resolves to the fields of every document, by path. Only the REST interface can query all collections at once. */
export async function readAllDocuments() {
  const root = `projects/${WORKER_PROJECT_ID}/databases/(default)/documents`;
  const results = await requestJson(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
    method: "POST",
    token: "owner",
    body: { structuredQuery: { from: [{ allDescendants: true }] } },
  });
  return Object.fromEntries(results.map(({ document }) => [document.name.replace(`${root}/`, ""), document.fields]));
}

/** Resolves to the paths of the documents that differ from `previousDocuments`, rate limits aside. */
export async function listChangedPaths(previousDocuments) {
  const documents = await readAllDocuments();
  return Object.keys({ ...previousDocuments, ...documents }).filter(
    (path) => !path.includes("/rate_limits/") && !isDeepStrictEqual(previousDocuments[path], documents[path]),
  );
}
