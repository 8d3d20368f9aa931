import { buildVehicleInput } from "../support/builders";
import { buildMessageInput, CONVERSATION_PATH } from "../support/messages";
import {
  createCommunity,
  decideCase,
  hideTarget,
  openCase,
  publishListing,
  publishTarget,
  publishVehicle,
  reportTarget,
  reuseVehicleId,
} from "../support/moderationCommands";
import { readCollection, readDocument, runCommand } from "../support/server";

beforeEach(createCommunity);

describe("a hidden gathering", () => {
  beforeEach(() => hideTarget("gathering"));

  test("leaves the map and its organiser's count", async () => {
    expect((await readDocument("map_regions/84")).pins).toEqual({});
    expect(await readDocument("users/lea")).toMatchObject({ gathering_count: 0 });
  });

  test("records the event that notifies its savers", async () => {
    expect(await readCollection("gatherings/ride/events")).toMatchObject([{ type: "gathering_hidden" }]);
  });

  test("records another event for its savers when restored", async () => {
    await decideCase("gathering", "restore");

    const events = await readCollection("gatherings/ride/events");
    expect(events.map(({ type }) => type).sort()).toEqual(["gathering_hidden", "gathering_restored"]);
  });

  test("returns to the map and the count when restored", async () => {
    await decideCase("gathering", "restore");

    expect((await readDocument("map_regions/84")).pins).toHaveProperty("ride");
    expect(await readDocument("users/lea")).toMatchObject({ gathering_count: 1 });
  });
});

test("a restored cancelled gathering gets no pin", async () => {
  await openCase("gathering");
  await runCommand("lea", "cancelGathering", { gatheringId: "ride", cancellationReason: "Pluie" });
  await decideCase("gathering", "hide");

  await decideCase("gathering", "restore");

  expect((await readDocument("map_regions/84")).pins).toEqual({});
});

describe("a hidden story", () => {
  beforeEach(() => hideTarget("story"));

  test("leaves the summaries", async () => {
    expect(await readCollection("story_summaries")).toEqual([]);
  });

  test("returns to the summaries when restored", async () => {
    await decideCase("story", "restore");

    expect(await readDocument("story_summaries/lea_public")).toMatchObject({ stories: [{ id: "sunrise" }] });
  });
});

describe("a hidden vehicle", () => {
  beforeEach(async () => {
    await publishTarget("listing");
    await publishVehicle("monster", { model: "Monster" }, new Date("2027-04-09T08:00:00Z"));
    await reportTarget("vehicle");
    await decideCase("vehicle", "hide");
  });

  test("leaves its owner's profile", async () => {
    expect(await readDocument("users/lea")).toMatchObject({ vehicle_count: 1, main_vehicle: { id: "monster" } });
  });

  test("hides its listing", async () => {
    expect(await readDocument("listings/sale")).toMatchObject({ is_hidden: true });
  });

  test("returns to its owner's profile when restored", async () => {
    await decideCase("vehicle", "restore");

    expect(await readDocument("users/lea")).toMatchObject({ vehicle_count: 2, main_vehicle: { id: "ducati" } });
  });

  test("is for sale again when restored", async () => {
    await decideCase("vehicle", "restore");

    expect(await readDocument("vehicles/ducati")).toMatchObject({ is_hidden: false, active_listing_id: "sale" });
  });

  test("is not subtracted from the count again when deleted", async () => {
    await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });

    expect(await readDocument("users/lea")).toMatchObject({ vehicle_count: 1 });
  });
});

test("hiding a deleted vehicle leaves another user's vehicle with the same id visible", async () => {
  await openCase("vehicle");
  await reuseVehicleId();

  await decideCase("vehicle", "hide");

  expect(await readDocument("vehicles/ducati")).toMatchObject({ is_hidden: false });
});

describe("a hidden listing", () => {
  beforeEach(() => hideTarget("listing"));

  test("no longer marks its vehicle for sale", async () => {
    expect(await readDocument("vehicles/ducati")).toMatchObject({ is_hidden: false, active_listing_id: null });
  });

  test("is restored with the edits made to its vehicle", async () => {
    await runCommand("lea", "updateVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput({ model: "Monster" }) });

    await decideCase("listing", "restore");

    expect(await readDocument("listings/sale")).toMatchObject({ status: "active", vehicle: { model: "Monster" } });
  });

  test.each([
    ["listed again", () => publishListing("second")],
    ["deleted", () => runCommand("lea", "deleteVehicle", { vehicleId: "ducati" })],
    ["deleted and its id reused by another user", reuseVehicleId],
  ])("is restored as withdrawn when its vehicle was %s", async (description, changeVehicle) => {
    await changeVehicle();

    await decideCase("listing", "restore");

    expect(await readDocument("listings/sale")).toMatchObject({ is_hidden: false, status: "withdrawn" });
  });
});

describe("a hidden message", () => {
  beforeEach(() => hideTarget("message"));

  test("leaves the conversation's preview", async () => {
    expect(await readDocument(CONVERSATION_PATH)).toMatchObject({ last_message: { kind: "hidden", text: "" } });
  });

  test("leaves the unread count", async () => {
    expect(await readDocument("users/camille/indexes/messages")).toMatchObject({ unread_counts: { lea: 0 } });
  });

  test("returns to the preview when restored", async () => {
    await decideCase("message", "restore");

    expect(await readDocument(CONVERSATION_PATH)).toMatchObject({ last_message: { kind: "text", text: "Salut" } });
  });

  test("does not replace a newer preview when restored", async () => {
    const message = { kind: "text", text: "Tu es là ?" };
    await runCommand("camille", "sendMessage", buildMessageInput("lea", { messageId: "second", message }));

    await decideCase("message", "restore");

    expect(await readDocument(CONVERSATION_PATH)).toMatchObject({ last_message: { text: "Tu es là ?" } });
  });
});

test("hiding a message that was read changes no unread count", async () => {
  await openCase("message");
  await runCommand("camille", "markConversationRead", { otherUserId: "lea" });

  await decideCase("message", "hide");

  expect((await readDocument("users/camille/indexes/messages")).unread_counts).toEqual({});
});
