import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildListing, buildUser, buildVehicle, NOW, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { buildConversation, buildMessage, CONVERSATION_PATH, FRIENDSHIP_DOCUMENTS } from "../support/messages";
import { buildCommandError, renderScreen, setOnline } from "../support/renderScreen";
import { buildStory } from "../support/stories";

const REQUEST_PATH = "certification_requests/camille";
const DOCUMENTS = {
  ...FRIENDSHIP_DOCUMENTS,
  "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa" }),
  "vehicles/ducati": buildVehicle({ active_listing_id: "sale" }),
  "listings/sale": buildListing(),
  "stories/sunrise": buildStory({ author_id: "lea" }),
  [CONVERSATION_PATH]: buildConversation(),
  [`${CONVERSATION_PATH}/messages/first`]: buildMessage(),
};

function renderReportForm() {
  return renderScreen("Report", {
    params: { targetType: "user", targetId: "lea", ownerId: "lea" },
    documents: DOCUMENTS,
  });
}

async function sendScamReport() {
  await pressControl("radio", "Scam or fraud");
  await pressButton("Send report");
}

describe("a report", () => {
  test.each([
    ["Profile", { userId: "lea" }, "Report profile", { targetType: "user", targetId: "lea" }],
    ["VehicleDetail", { vehicleId: "ducati" }, "Report vehicle", { targetType: "vehicle", targetId: "ducati" }],
    ["VehicleDetail", { vehicleId: "ducati" }, "Report listing", { targetType: "listing", targetId: "sale" }],
    ["StoryViewer", { authorId: "lea" }, "Report story", { targetType: "story", targetId: "sunrise" }],
  ])("is sent from %s %j with %s", async (routeName, params, label, expectedTarget) => {
    const { runCommand } = await renderScreen(routeName, { params, documents: DOCUMENTS });

    await pressButton("More options");
    await pressButton(label);
    await sendScamReport();

    expect(runCommand).toHaveBeenCalledWith("createReport", {
      ...expectedTarget,
      ownerId: "lea",
      reason: "scam",
      details: "",
    });
  });

  test("is sent from a long press on a received message", async () => {
    const { runCommand } = await renderScreen("Chat", { params: { userId: "lea" }, documents: DOCUMENTS });

    fireEvent(await screen.findByText("Salut"), "longPress");
    await pressButton("Report message");
    await sendScamReport();

    expect(runCommand).toHaveBeenCalledWith(
      "createReport",
      expect.objectContaining({ targetType: "message", targetId: "first", ownerId: "lea" }),
    );
  });

  test("is sent from the profile of a blocked user", async () => {
    const relations = { blocked_user_ids: ["lea"], excluded_user_ids: ["lea"] };
    const documents = { ...DOCUMENTS, "users/camille/indexes/relations": relations };
    await renderScreen("Profile", { params: { userId: "lea" }, documents });

    await pressButton("Report profile");
    await sendScamReport();

    expect(await screen.findByText("Thanks for your report")).toBeOnTheScreen();
  });

  test("needs a reason", async () => {
    await renderReportForm();

    await pressButton("Send report");

    expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
  });

  test("keeps its draft offline", async () => {
    await renderReportForm();
    await typeText("Details", "Il demande un acompte");
    setOnline(false);

    await sendScamReport();

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Il demande un acompte")).toBeOnTheScreen();
  });

  test("offers to block the author afterwards", async () => {
    const { runCommand } = await renderReportForm();
    await sendScamReport();

    await pressButton("Block @lea.desmo");

    expect(runCommand).toHaveBeenCalledWith("blockUser", { otherUserId: "lea" });
  });
});

describe("certification", () => {
  test("is requested from the own profile, with a proof", async () => {
    const { runCommand } = await renderScreen("Profile", { params: { userId: "camille" } });

    await pressButton("Request certification");
    await typeText("Why certify your profile?", "Je dirige un club");
    await pressButton("Add a photo");
    await pressButton("Choose from library");
    await screen.findByRole("button", { name: "Change" });
    await pressButton("Send request");

    await waitFor(() =>
      expect(runCommand).toHaveBeenCalledWith("requestCertification", {
        requestId: expect.any(String),
        reason: "Je dirige un club",
        proofUrl: PHOTO_URL,
      }),
    );
  });

  test("is retried with the same requestId after a lost response", async () => {
    const requestCertification = jest.fn().mockRejectedValueOnce(buildCommandError("timeout"));
    await renderScreen("Certification", { commands: { requestCertification } });
    await typeText("Why certify your profile?", "Je dirige un club");
    await pressButton("Send request");
    await screen.findByText("The server is taking too long. Try again.");

    await pressButton("Send request");

    const [[firstInput], [secondInput]] = requestCertification.mock.calls;
    expect(secondInput).toEqual(firstInput);
  });

  test("shows the status of a sent request", async () => {
    function requestCertification({ reason }, database) {
      database.setDocument(REQUEST_PATH, { status: "pending", reason, created_at: NOW.getTime() });
    }
    await renderScreen("Certification", { commands: { requestCertification } });

    await typeText("Why certify your profile?", "Je dirige un club");
    await pressButton("Send request");

    expect(await screen.findByText("Sent on 8 April 2027")).toBeOnTheScreen();
  });

  test("explains a refusal and dates the next request", async () => {
    const request = { status: "refused", moderator_note: "Justificatif illisible", decided_at: NOW.getTime() };
    await renderScreen("Certification", { documents: { [REQUEST_PATH]: request } });

    expect(await screen.findByText("You can apply again from 8 May 2027 at 10:00.")).toBeOnTheScreen();
    expect(screen.getByText("Justificatif illisible")).toBeOnTheScreen();
  });
});
