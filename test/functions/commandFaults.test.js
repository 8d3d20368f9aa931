import { purgeAccount } from "../../functions/account/purgeAccount";
import { removeUnreferencedMedia } from "../../functions/media/removeUnreferencedMedia";
import { runMaintenance } from "../../functions/runMaintenance";
import {
  findRowError,
  listChangedPaths,
  prepareScenario,
  readAllDocuments,
  runRow,
  runScenario,
} from "../support/commandScenario";
import { context, readCollection } from "../support/server";

// The handlers log each failure of an adapter.
jest.mock("firebase-functions/logger");

const TWO_DAYS_LATER = new Date("2027-04-10T08:00:00Z");

function rejectCall() {
  return Promise.reject(new Error("unreachable"));
}

beforeEach(prepareScenario);

test("a command that is repeated after a lost response succeeds and changes no document", async () => {
  const changedPaths = [];

  const errors = await runScenario(async (row) => {
    await runRow(row);
    const documents = await readAllDocuments();
    const error = await findRowError(row);
    changedPaths.push(...(await listChangedPaths(documents)));
    return error;
  });

  expect(errors).toEqual({ sendPing: "ping_too_soon" });
  // A repeated createUpload registers another upload, which maintenance removes.
  expect(changedPaths).toEqual([expect.stringMatching(/^media\/\w{20}$/)]);
});

test("while Push fails, every command succeeds and stores its notification", async () => {
  const push = { ...context.push, send: rejectCall };

  await runScenario((row) => runRow(row, { push }));

  const { docs: notifications } = await context.db.collectionGroup("notifications").get();
  expect(notifications.map((notification) => notification.get("type")).sort()).toEqual([
    "certification_refused",
    "certification_revoked",
    "content_hidden",
    "content_hidden",
    "gathering_like",
    "report_resolved",
  ]);
});

test("while the MediaStore fails, only commands on an upload fail, and maintenance deletes the released media", async () => {
  const mediaStore = { ...context.mediaStore, read: rejectCall, write: rejectCall, remove: rejectCall };

  const errors = await runScenario((row) => findRowError(row, { mediaStore }));
  await removeUnreferencedMedia({ ...context, now: TWO_DAYS_LATER });

  expect(errors).toEqual({ finalizeUpload: "unreachable", removeUpload: "unreachable" });
  expect((await readCollection("media")).map(({ id }) => id)).toEqual(["avatar", "cover", "voice"]);
});

test("a second delivery of the purgeAccount trigger changes no document", async () => {
  await runScenario(runRow);
  await purgeAccount(context, "lea");
  const documents = await readAllDocuments();

  await purgeAccount(context, "lea");

  expect(await listChangedPaths(documents)).toEqual([]);
});

test("a second delivery of the maintenance schedule changes no document", async () => {
  await runScenario(runRow);
  await runMaintenance({ ...context, now: TWO_DAYS_LATER });
  const documents = await readAllDocuments();

  await runMaintenance({ ...context, now: TWO_DAYS_LATER });

  expect(await listChangedPaths(documents)).toEqual([]);
});
