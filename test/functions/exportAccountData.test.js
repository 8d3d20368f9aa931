import { createActiveUser, createFriendship, sendText } from "../support/account";
import { createUsers, runCommand, uploadMedia, writeDocuments } from "../support/server";

async function exportData() {
  const { json } = await runCommand("zoltan", "exportAccountData", {}, { token: { email: "zoltan@example.fr" } });
  return JSON.parse(json);
}

test("holds the caller's data of every feature", async () => {
  const mediaIds = await createActiveUser();

  expect(await exportData()).toMatchObject({
    exported_at: "2027-04-08T08:00:00.000Z",
    email: "zoltan@example.fr",
    profile: { handle: "zoltan" },
    settings: [{ id: "consents", crossings_enabled: true }, { language: "fr" }],
    relations: { friend_ids: ["lea"], blocked_user_ids: ["tom"] },
    gatherings: [{ id: "beaujolais" }, { id: "zoltan-past" }],
    vehicles: [{ id: "zoltan-vehicle" }],
    listings: [{ price_eur: 9400 }],
    stories: [{ audience: "friends" }, { audience: "public" }],
    interactions: [
      { type: "likes", target: "gatherings/vercors" },
      { type: "likes", target: "stories/lea-story" },
      { type: "likes", target: "vehicles/lea-vehicle" },
      { type: "saves" },
      { type: "attendees" },
      { type: "views" },
    ],
    conversations: [{ other_user_id: "lea", sent_messages: [{ text: "Salut" }, { kind: "photo" }] }],
    notifications: expect.arrayContaining([expect.objectContaining({ type: "vehicle_like" })]),
    pings: [{ geohash6: "u05kq5" }],
    crossings: [{ user_ids: ["lea", "zoltan"] }],
    devices: [{ platform: "ios" }],
    media: mediaIds.map((id) => ({ id })),
    certification_requests: [{ reason: "Club" }],
    reports: [{ target_id: "lea-vehicle" }],
  });
});

describe("the export of a new account", () => {
  beforeEach(() => createUsers("zoltan", "lea"));

  test("does not reveal who blocked the caller", async () => {
    await runCommand("lea", "blockUser", { otherUserId: "zoltan" });

    expect(JSON.stringify(await exportData())).not.toContain("lea");
  });

  test("omits received messages", async () => {
    await createFriendship("lea", "zoltan");
    await sendText("lea", "zoltan", "received");

    expect(JSON.stringify(await exportData())).not.toContain("Salut");
  });

  test("omits push tokens", async () => {
    await runCommand("zoltan", "registerPushToken", { token: "secret-device-push-token", platform: "ios" });

    expect(JSON.stringify(await exportData())).not.toContain("secret-device-push-token");
  });

  test("links to a private file with a working URL", async () => {
    await uploadMedia("zoltan", "chat_photo");

    const { media } = await exportData();

    expect(await fetch(media[0].download_url)).toHaveProperty("status", 200);
  });

  test("is available during a suspension", async () => {
    await writeDocuments({ "users/zoltan": { is_suspended: true, is_hidden: true } });

    expect(await exportData()).toMatchObject({ profile: { handle: "zoltan" } });
  });
});
