import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { buildUser, NOW, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { WAVEFORM } from "../support/messages";
import { buildCommandError, renderScreen, setOnline } from "../support/renderScreen";

const CONTENT = {
  title: "Audi R8",
  text: "Acompte exigé",
  price_eur: 18_500,
  image_urls: [PHOTO_URL],
  video_url: null,
  voice_note: null,
};
const CASE = {
  target_type: "listing",
  owner_id: "lea",
  status: "open",
  content: CONTENT,
  reason_counts: { spam: 1, scam: 2 },
  decision_reason: "",
  updated_at: NOW.getTime(),
};
const DOCUMENTS = {
  "users/camille": buildUser({ role: "moderator" }),
  "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa" }),
  "moderation_cases/sale": CASE,
  "certification_requests/lea": {
    user_id: "lea",
    status: "pending",
    reason: "Mon club",
    proof_url: "private/proof",
    created_at: NOW.getTime(),
  },
  "moderation_decisions/first": {
    action: "hide",
    target_type: "user",
    subject_id: "lea",
    moderator_id: "camille",
    label: "Léa",
    reason: "Spam",
    created_at: NOW.getTime(),
  },
};

function renderCase(overrides, commands) {
  return renderScreen("ModerationCase", {
    params: { caseId: "sale" },
    documents: DOCUMENTS,
    commands: { getCaseDetail: () => ({ ...CASE, id: "sale", reports: [], ...overrides }), ...commands },
  });
}

function renderProfileOfLea(overrides) {
  const documents = { ...DOCUMENTS, "users/lea": { ...DOCUMENTS["users/lea"], ...overrides } };
  return renderScreen("Profile", { params: { userId: "lea" }, documents });
}

async function renderRequests() {
  const commands = { signCertificationProof: () => ({ url: PHOTO_URL }) };
  const result = await renderScreen("ModerationQueue", { documents: DOCUMENTS, commands });
  await pressControl("tab", "Certifications");
  return result;
}

describe("a user without the role", () => {
  test("has no queue on their profile", async () => {
    await renderScreen("Profile", { params: { userId: "camille" } });

    await screen.findByText("Request certification");

    expect(screen.queryByText("Moderation")).not.toBeOnTheScreen();
  });

  test("is refused the queue", async () => {
    await renderScreen("ModerationQueue");

    expect(await screen.findByText("Moderators only")).toBeOnTheScreen();
  });
});

test("a moderator opens the queue from their profile, with reports grouped by target", async () => {
  await renderScreen("Profile", { params: { userId: "camille" }, documents: DOCUMENTS });

  await pressButton("Moderation");

  expect(
    await screen.findByLabelText("Listing, 3, Audi R8, Scam or fraud · Spam or advertising, @lea.desmo · Just now"),
  ).toBeOnTheScreen();
});

test("the queue replaces a thumbnail that fails to load", async () => {
  await renderScreen("ModerationQueue", { documents: DOCUMENTS });
  await screen.findByText("Audi R8");

  fireEvent(screen.UNSAFE_getByType(Image), "error");

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test("the queue does not request the public URL of a hidden photo", async () => {
  const documents = { ...DOCUMENTS, "moderation_cases/sale": { ...CASE, status: "hidden" } };
  await renderScreen("ModerationQueue", { documents });

  await pressControl("radio", /^Hidden/);

  await screen.findByText("Audi R8");
  expect(screen.UNSAFE_queryAllByType(Image).length).toBe(0);
});

test("the queue leaves out a case about the moderator", async () => {
  const documents = { ...DOCUMENTS, "moderation_cases/sale": { ...CASE, owner_id: "camille" } };

  await renderScreen("ModerationQueue", { documents });

  expect(await screen.findByText("All clear")).toBeOnTheScreen();
});

describe("a case", () => {
  test("shows the queue's copy before its reports have loaded", async () => {
    await renderScreen("ModerationQueue", {
      documents: DOCUMENTS,
      commands: { getCaseDetail: () => new Promise(() => {}) },
    });

    await pressButton(/^Listing/);

    expect(await screen.findByText("Acompte exigé")).toBeOnTheScreen();
  });

  test.each([
    ["Dismiss", "open", "listings", false],
    ["Restore", "hidden", "listings", true],
    ["Restore", "hidden", "gatherings", false],
  ])("%s on a listing in status %s leaves %s with isInvalidated %s", async (label, status, collection, expected) => {
    const { session } = await renderCase({ status });
    session.queryClient.setQueryData([collection], []);

    await pressButton(label);
    await pressButton("Confirm");
    await screen.findByText(/^(Reports dismissed|Content restored)$/);

    expect(session.queryClient.getQueryState([collection]).isInvalidated).toBe(expected);
  });

  test("is hidden with a reason", async () => {
    const { runCommand } = await renderCase();

    await pressButton("Hide");
    await typeText("Reason", "Arnaque");
    await pressButton("Hide content");

    expect(runCommand).toHaveBeenCalledWith("decideCase", { caseId: "sale", action: "hide", reason: "Arnaque" });
  });

  test("keeps the typed reason offline", async () => {
    await renderCase();
    await pressButton("Hide");
    await typeText("Reason", "Arnaque");
    setOnline(false);

    await pressButton("Hide content");

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Arnaque");
  });

  test("leads to the suspension of its author", async () => {
    const { runCommand } = await renderCase();

    await pressButton("Suspend");
    await typeText("Reason", "Arnaques répétées");
    await pressButton("Suspend account");

    expect(runCommand).toHaveBeenCalledWith("suspendUser", { otherUserId: "lea", reason: "Arnaques répétées" });
  });

  test.each([
    ["Dismiss", { status: "open" }, "dismiss"],
    ["Restore", { status: "hidden" }, "restore"],
    ["Lift suspension", { status: "hidden", target_type: "user" }, "restore"],
  ])("offers %s for %j", async (label, overrides, expectedAction) => {
    const { runCommand } = await renderCase(overrides);

    await pressButton(label);
    await pressButton("Confirm");

    await waitFor(() =>
      expect(runCommand).toHaveBeenCalledWith("decideCase", { caseId: "sale", action: expectedAction }),
    );
  });

  test("says when another moderator decided first", async () => {
    await renderCase({}, { decideCase: () => Promise.reject(buildCommandError("already_decided")) });

    await pressButton("Dismiss");
    await pressButton("Confirm");

    expect(await screen.findByText(/^Another moderator has already decided/)).toBeOnTheScreen();
  });

  test("loads a reported video", async () => {
    await renderCase({ target_type: "story", content: { ...CONTENT, video_url: "https://media.example/story.mp4" } });

    expect((await screen.findByTestId("video")).props.player.source).toBe("https://media.example/story.mp4");
  });

  test("can play a reported voice note", async () => {
    const voiceNote = { url: "https://media.example/voice.m4a", duration_ms: 18_000, waveform: WAVEFORM };
    await renderCase({ target_type: "message", content: { ...CONTENT, image_urls: [], voice_note: voiceNote } });

    await pressButton(/^Play/);

    expect(await screen.findByRole("button", { name: /^Pause/ })).toBeOnTheScreen();
  });
});

describe("a certification request", () => {
  test("is listed without signing its proof", async () => {
    const { runCommand } = await renderRequests();

    await screen.findByText("View proof");

    expect(runCommand).not.toHaveBeenCalled();
  });

  test("opens its proof", async () => {
    await renderRequests();

    await pressButton("View proof");

    expect(await screen.findByRole("button", { name: "Close" })).toBeOnTheScreen();
  });

  test("is approved after a confirmation", async () => {
    const { runCommand } = await renderRequests();

    await pressButton("Approve");
    await pressButton("Confirm");

    await waitFor(() =>
      expect(runCommand).toHaveBeenCalledWith("decideCertification", { applicantId: "lea", status: "approved" }),
    );
  });

  test("is refused with a reason", async () => {
    const { runCommand } = await renderRequests();

    await pressButton("Refuse");
    await typeText("Reason", "Sans preuve");
    await pressButton("Refuse request");

    expect(runCommand).toHaveBeenCalledWith("decideCertification", {
      applicantId: "lea",
      status: "refused",
      reason: "Sans preuve",
    });
  });
});

test("the log names each decision and its moderator", async () => {
  await renderScreen("DecisionLog", { documents: DOCUMENTS });

  expect(await screen.findByText("Account suspended")).toBeOnTheScreen();
  expect(screen.getByText("8 Apr, 10:00 · by @camille.flat")).toBeOnTheScreen();
});

describe("an account whose deletion is in progress", () => {
  const blankProfile = buildUser({ handle: "", display_name: "", is_hidden: true, deleted_at: NOW.getTime() });

  test("is named as deleted in the log", async () => {
    await renderScreen("DecisionLog", { documents: { ...DOCUMENTS, "users/lea": blankProfile } });

    expect(await screen.findByText(/^Deleted account/)).toBeOnTheScreen();
  });

  test("has no profile page", async () => {
    await renderProfileOfLea(blankProfile);

    expect(await screen.findByText("This profile is not available")).toBeOnTheScreen();
  });
});

test("a suspended profile says so to a moderator", async () => {
  await renderProfileOfLea({ is_hidden: true, is_suspended: true });

  expect(await screen.findByText("Account suspended")).toBeOnTheScreen();
});

test("a moderator removes a certification from a profile, with a reason", async () => {
  const { runCommand } = await renderProfileOfLea({ certified: true });

  await pressButton("More options");
  await pressButton("Remove certification");
  await typeText("Reason", "Club dissous");
  await pressButton("Remove badge");

  expect(runCommand).toHaveBeenCalledWith("revokeCertification", { otherUserId: "lea", reason: "Club dissous" });
});

test("a profile that is not certified offers no removal", async () => {
  await renderProfileOfLea();

  await pressButton("More options");
  await screen.findByText("Suspend");

  expect(screen.queryByText("Remove certification")).not.toBeOnTheScreen();
});

test("a moderator grants the role from a profile", async () => {
  const { runCommand } = await renderProfileOfLea();

  await pressButton("More options");
  await pressButton("Make moderator");
  await pressButton("Confirm");

  await waitFor(() => expect(runCommand).toHaveBeenCalledWith("setRole", { otherUserId: "lea", role: "moderator" }));
});
