import { screen } from "@testing-library/react-native";
import { buildGathering, buildGatheringInput, buildUser, NOW, PHOTO_URL } from "../support/builders";
import { pickDateTime, pressButton, pressControl, typeText } from "../support/interactions";
import { buildCommandError, renderScreen } from "../support/renderScreen";

const DOCUMENTS = {
  "gatherings/ride": buildGathering({
    organiser_id: "camille",
    cover_url: PHOTO_URL,
    attendee_count: 38,
    save_count: 52,
    like_count: 86,
  }),
  "gatherings/march": buildGathering({
    organiser_id: "camille",
    title: "Rasso de mars",
    starts_at: Date.parse("2027-03-14T09:00Z"),
    ends_at: Date.parse("2027-03-14T12:00Z"),
  }),
  "gatherings/ride/attendees/max": { user_id: "max", created_at: NOW.getTime() },
  "users/max": buildUser({ display_name: "Max" }),
};

function renderAsOrganiser(name, commands) {
  return renderScreen(name, { params: { gatheringId: "ride" }, documents: DOCUMENTS, commands });
}

describe("My meets", () => {
  test("shows the attendance, save and like counts", async () => {
    await renderAsOrganiser("MyGatherings");

    const counts = await screen.findAllByText(/^(38|52|86)$/);

    expect(counts.map(({ props }) => props.children[0])).toEqual(["38", "52", "86"]);
  });

  test.each([
    ["2027-04-04T07:00Z", "Postponed to 11 Apr"],
    ["2027-04-18T07:00Z", "Moved to 11 Apr"],
    ["2027-04-11T06:00Z", "Now 11 Apr, 09:00"],
  ])("marks a gathering first planned for %s as %j", async (originalStart, expectedText) => {
    const gathering = buildGathering({ organiser_id: "camille", original_starts_at: Date.parse(originalStart) });

    await renderScreen("MyGatherings", { documents: { "gatherings/ride": gathering } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("lists the ended gatherings under Past", async () => {
    await renderAsOrganiser("MyGatherings");

    await pressControl("tab", "Past");

    expect(await screen.findByText("Rasso de mars")).toBeOnTheScreen();
  });

  test("duplicates a gathering into a form for the next week", async () => {
    const { runCommand } = await renderAsOrganiser("MyGatherings");

    await pressButton("More options");
    await pressButton("Duplicate meet");
    await pressButton("Publish");

    expect(runCommand).toHaveBeenCalledWith("createGathering", {
      gatheringId: "generated-1",
      gathering: buildGatheringInput({
        cover_url: PHOTO_URL,
        starts_at: "2027-04-18T07:00:00.000Z",
        ends_at: "2027-04-18T14:30:00.000Z",
      }),
    });
  });
});

describe("a series", () => {
  test("is previewed from the chosen start", async () => {
    await renderScreen("CreateGathering");

    await pressControl("tab", "Monthly");
    await pickDateTime("Start", "2027-04-25T09:00");

    expect(screen.getAllByText(/^Sun \d+ \w+$/).map(({ props }) => props.children)).toEqual([
      "Sun 25 Apr",
      "Sun 23 May",
      "Sun 27 Jun",
      "Sun 25 Jul",
      "Sun 22 Aug",
      "Sun 26 Sep",
    ]);
  });

  test("is published with the chosen number of dates", async () => {
    const { runCommand } = await renderAsOrganiser("DuplicateGathering");

    await pressControl("tab", "Weekly");
    await pressButton("Remove a date");
    await pressButton("Publish 5 dates");

    expect(runCommand).toHaveBeenCalledWith(
      "createGatheringSeries",
      expect.objectContaining({ recurrence: { frequency: "weekly", dateCount: 5 } }),
    );
  });
});

describe("an announcement", () => {
  test("is posted from the gathering", async () => {
    const { runCommand } = await renderAsOrganiser("GatheringDetail");

    await pressButton("Post an update");
    await typeText("Your message", "Entrée côté nord.");
    await pressButton("Publish");

    expect(runCommand).toHaveBeenCalledWith("postAnnouncement", {
      gatheringId: "ride",
      announcementId: "generated-1",
      text: "Entrée côté nord.",
    });
  });

  test("keeps its id when retried after a lost response", async () => {
    const postAnnouncement = jest.fn().mockRejectedValueOnce(buildCommandError("timeout"));
    await renderAsOrganiser("PostAnnouncement", { postAnnouncement });
    await typeText("Your message", "Entrée côté nord.");
    await pressButton("Publish");

    await pressButton("Publish");

    expect(postAnnouncement.mock.calls.map(([input]) => input.announcementId)).toEqual(["generated-1", "generated-1"]);
  });

  test("over the daily limit is explained", async () => {
    await renderAsOrganiser("PostAnnouncement", {
      postAnnouncement: () => Promise.reject(buildCommandError("announcement_limit_reached", { maxCount: 3 })),
    });

    await typeText("Your message", "Entrée côté nord.");
    await pressButton("Publish");

    expect(await screen.findByText("You have already posted 3 updates for this meet in 24 hours.")).toBeOnTheScreen();
  });
});

test("the organiser sees an attendee who is not a friend", async () => {
  await renderAsOrganiser("GatheringDetail");

  await pressButton(/38 going/);

  expect(await screen.findByText("Max")).toBeOnTheScreen();
});

test("an attendee's row does not offer to accept their friend request", async () => {
  await renderScreen("Attendees", {
    params: { gatheringId: "ride" },
    documents: { ...DOCUMENTS, "users/camille/indexes/relations": { incoming_request_ids: ["max"] } },
  });

  await screen.findByText("Max");

  expect(screen.queryByText("Accept")).not.toBeOnTheScreen();
});
