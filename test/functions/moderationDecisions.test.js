import { maintainCases } from "../../functions/moderation/maintainCases";
import { CONVERSATION_PATH } from "../support/messages";
import {
  createCommunity,
  decideCase,
  hideTarget,
  openCase,
  publishTarget,
  publishVehicle,
  readCase,
  reportTarget,
  runAsModerator,
  suspendLea,
} from "../support/moderationCommands";
import { context, readCollection, readDocument, writeDocuments } from "../support/server";

const CONTENT_PATHS = [
  "gatherings/ride",
  "stories/sunrise",
  "vehicles/ducati",
  "listings/sale",
  `${CONVERSATION_PATH}/messages/first`,
];

async function listHiddenIds() {
  const documents = await Promise.all(CONTENT_PATHS.map(readDocument));
  return documents.filter((document) => document.is_hidden).map(({ id }) => id);
}

beforeEach(createCommunity);

describe("a decision", () => {
  beforeEach(() => openCase("vehicle"));

  test("to hide gives the author the reason", async () => {
    await decideCase("vehicle", "hide");

    expect(await readCollection("users/lea/notifications")).toMatchObject([
      { type: "content_hidden", params: { target_type: "vehicle", label: "Ducati SuperSport S", reason: "Arnaque" } },
    ]);
  });

  test("to dismiss is not sent to the author", async () => {
    await decideCase("vehicle", "dismiss");

    expect(await readCollection("users/lea/notifications")).toEqual([]);
  });

  test.each([
    ["hide", true],
    ["dismiss", false],
  ])("to %s gives the reporter the outcome", async (action, isActioned) => {
    await decideCase("vehicle", action);

    expect(await readCollection("users/camille/notifications")).toMatchObject([
      { type: "report_resolved", params: { is_actioned: isActioned } },
    ]);
  });

  test("is logged once when it is sent twice", async () => {
    await decideCase("vehicle", "hide");
    await decideCase("vehicle", "hide");

    expect(await readCollection("moderation_decisions")).toMatchObject([
      { action: "hide", moderator_id: "alex", subject_id: "lea", reason: "Arnaque", is_pending: false },
    ]);
  });

  test("to dismiss is refused once the content is hidden", async () => {
    await decideCase("vehicle", "hide");

    await expect(decideCase("vehicle", "dismiss")).rejects.toMatchObject({ reason: "already_decided" });
  });
});

test.each([
  ["getCaseDetail", {}],
  ["decideCase", { action: "dismiss" }],
])("%s refuses a case about the moderator", async (name, input) => {
  await reportTarget("user", { targetId: "alex", ownerId: "alex" });
  const { id: caseId } = await readCase("user");

  await expect(runAsModerator(name, { caseId, ...input })).rejects.toMatchObject({ reason: "own_case" });
});

describe("a suspended account", () => {
  beforeEach(suspendLea);

  test("has its reason in a private document", async () => {
    expect(await readDocument("users/lea/private/suspension")).toMatchObject({ reason: "Arnaques répétées" });
  });

  test("cannot publish", () => expect(publishVehicle("ducati")).rejects.toMatchObject({ reason: "account_suspended" }));

  test("is active again once its case is restored", async () => {
    await decideCase("user", "restore");

    expect(await readDocument("users/lea")).toMatchObject({ is_hidden: false, is_suspended: false });
  });

  test("cannot be restored during its deletion", async () => {
    await writeDocuments({ "users/lea": { deleted_at: context.now } });

    await expect(decideCase("user", "restore")).rejects.toMatchObject({ reason: "not_found" });
  });
});

test("hiding a reported profile suspends its account", async () => {
  await hideTarget("user");

  expect(await readDocument("users/lea")).toMatchObject({ is_hidden: true, is_suspended: true });
});

describe("the content of an account", () => {
  beforeEach(async () => {
    await publishTarget("gathering");
    await publishTarget("story");
    await publishTarget("listing");
    await publishTarget("message");
  });

  test("is hidden by its suspension", async () => {
    await suspendLea();

    expect(await listHiddenIds()).toEqual(["ride", "sunrise", "ducati", "sale", "first"]);
  });

  test("returns when the suspension is lifted, except what was hidden separately", async () => {
    await reportTarget("vehicle");
    await suspendLea();
    await decideCase("vehicle", "hide");

    await decideCase("user", "restore");

    expect(await listHiddenIds()).toEqual(["ducati", "sale"]);
  });

  test("stays hidden when it is restored during the suspension", async () => {
    await reportTarget("story");
    await decideCase("story", "hide");
    await suspendLea();

    await decideCase("story", "restore");

    expect(await readDocument("stories/sunrise")).toMatchObject({ is_hidden: true });
  });
});

test("maintenance completes an interrupted suspension", async () => {
  await publishTarget("vehicle");
  await suspendLea();
  const [decision] = await readCollection("moderation_decisions");
  await writeDocuments({
    [`moderation_decisions/${decision.id}`]: { is_pending: true },
    "vehicles/ducati": { is_hidden: false, hiding_case_ids: [] },
  });

  await maintainCases(context);

  expect(await readDocument("vehicles/ducati")).toMatchObject({ is_hidden: true });
});
