import { DAY_MS } from "../../functions/domain/durations";
import { parseMediaUrl } from "../../functions/domain/media";
import { maintainCases } from "../../functions/moderation/maintainCases";
import { listModerationData, removeModerationData } from "../../functions/moderation/userData";
import { buildVehicleInput, NOW } from "../support/builders";
import {
  createCommunity,
  decideCase,
  hideTarget,
  openCase,
  publishTarget,
  readCase,
  reportTarget,
  reuseVehicleId,
  runAsModerator,
} from "../support/moderationCommands";
import { context, readCollection, readDocument, runCommand } from "../support/server";
import { publishStory } from "../support/storyCommands";

function addDays(dayCount) {
  return new Date(NOW.getTime() + dayCount * DAY_MS);
}

async function getCaseDetail(targetType) {
  return runAsModerator("getCaseDetail", { caseId: (await readCase(targetType)).id });
}

beforeEach(createCommunity);

test.each([
  ["user", { title: "lea" }],
  ["gathering", { title: "Balade du Beaujolais", text: "Départ à 9 h 30, plein fait.\nPlace Guichard, Lyon 3e" }],
  ["story", { text: "Au col" }],
  ["vehicle", { title: "Ducati SuperSport S", text: "Deuxième main, carnet complet." }],
  ["listing", { title: "Ducati SuperSport S", price_eur: 9400 }],
  ["message", { text: "Salut" }],
])("a report keeps a copy of the %s", async (targetType, expectedContent) => {
  await openCase(targetType);

  expect(await readCollection("reports")).toMatchObject([{ status: "open", content: expectedContent }]);
});

describe("a report is refused", () => {
  test("on the reporter's own content", () =>
    expect(reportTarget("user", { reporterId: "lea" })).rejects.toMatchObject({ reason: "own_report" }));

  test("for the reason other without details", () =>
    expect(reportTarget("user", { reason: "other" })).rejects.toMatchObject({ reason: "invalid_input" }));

  test("when ownerId is not the author", () =>
    expect(reportTarget("user", { ownerId: "max" })).rejects.toMatchObject({ reason: "not_found" }));

  test("on a message of another conversation", async () => {
    await publishTarget("message");

    await expect(reportTarget("message", { reporterId: "max" })).rejects.toMatchObject({ reason: "not_found" });
  });

  test("on a friends-only story of a stranger", async () => {
    await publishStory("lea", "sunrise", { audience: "friends" });

    await expect(reportTarget("story", { reporterId: "max" })).rejects.toMatchObject({ reason: "not_found" });
  });

  test("on hidden content", async () => {
    await hideTarget("vehicle");

    await expect(reportTarget("vehicle", { reporterId: "max" })).rejects.toMatchObject({ reason: "not_found" });
  });
});

test("a sender cannot prevent a report by blocking the recipient", async () => {
  await publishTarget("message");
  await runCommand("lea", "blockUser", { otherUserId: "camille" });

  await reportTarget("message");

  expect(await readCase("message")).toMatchObject({ status: "open" });
});

describe("a reported vehicle", () => {
  beforeEach(() => openCase("vehicle"));

  test("groups its reports in one case", async () => {
    await reportTarget("vehicle", { reporterId: "max", reason: "spam" });

    expect(await readCollection("moderation_cases")).toMatchObject([{ reason_counts: { scam: 1, spam: 1 } }]);
  });

  test("does not share its case with another user's vehicle of the same id", async () => {
    await reuseVehicleId();

    await reportTarget("vehicle", { ownerId: "max" });

    expect(await readCollection("moderation_cases")).toHaveLength(2);
  });

  test("counts one report per reporter", async () => {
    await reportTarget("vehicle");

    expect((await readCase("vehicle")).reason_counts).toEqual({ scam: 1 });
  });

  test("is reopened by a report after a dismissal", async () => {
    await decideCase("vehicle", "dismiss");

    await reportTarget("vehicle");

    expect(await readCase("vehicle")).toMatchObject({ status: "open", reason_counts: { scam: 1 } });
  });

  test("shows the moderator each version that was reported", async () => {
    await runCommand("lea", "updateVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput({ model: "Monster" }) });
    await reportTarget("vehicle", { reporterId: "max", now: addDays(1) });

    expect(await getCaseDetail("vehicle")).toMatchObject({
      content: { title: "Ducati SuperSport S" },
      reports: [{ content: { title: "Ducati Monster" } }, { content: null }],
    });
  });

  test.each([
    ["dismiss", 89, 1],
    ["dismiss", 90, 0],
    ["hide", 90, 1],
  ])("after %s and %i days keeps %i report", async (action, dayCount, expectedCount) => {
    await decideCase("vehicle", action);

    await maintainCases({ ...context, now: addDays(dayCount) });

    expect(await readCollection("reports")).toHaveLength(expectedCount);
  });

  test("is in its reporter's export without the copy", async () => {
    expect((await listModerationData(context, "camille")).reports).toEqual([
      {
        id: expect.any(String),
        target_type: "vehicle",
        target_id: "ducati",
        reason: "scam",
        details: "",
        status: "open",
        created_at: NOW,
      },
    ]);
  });

  test("can be decided after its reporter's data is removed", async () => {
    await removeModerationData(context, "camille");

    await decideCase("vehicle", "hide");

    expect(await readCollection("reports")).toMatchObject([{ reporter_id: null, status: "actioned" }]);
  });

  test("leaves only an anonymous decision once its owner's data is removed", async () => {
    await decideCase("vehicle", "hide");

    await removeModerationData(context, "lea");

    expect(await readCollection("moderation_cases")).toEqual([]);
    expect(await readCollection("reports")).toEqual([]);
    expect(await readCollection("moderation_decisions")).toMatchObject([{ subject_id: null, label: "", reason: "" }]);
  });
});

describe("a reported friends-only story that its author deleted", () => {
  let mediaPath;

  beforeEach(async () => {
    const url = await publishStory("lea", "sunrise", { audience: "friends" });
    mediaPath = `media/${parseMediaUrl(url).mediaId}`;
    await reportTarget("story");
    await runCommand("lea", "deleteStory", { storyId: "sunrise" });
  });

  test("still shows its picture to a moderator", async () => {
    const { content } = await getCaseDetail("story");

    expect((await fetch(content.image_urls[0])).status).toBe(200);
  });

  test("can still be decided", async () => {
    await decideCase("story", "hide");

    expect(await getCaseDetail("story")).toMatchObject({ status: "hidden", is_target_deleted: true });
  });

  test("releases its picture when the case is deleted", async () => {
    await decideCase("story", "dismiss");

    await maintainCases({ ...context, now: addDays(90) });

    expect((await readDocument(mediaPath)).reference_paths).toEqual([]);
  });
});
