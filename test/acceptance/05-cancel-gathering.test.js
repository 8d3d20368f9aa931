import { screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, publishGathering, quitApp, readCollection } from "../support/acceptance";
import { openLink, pressButton, typeText } from "../support/interactions";

test("a saver receives a push and sees a cancelled badge when the organiser cancels", async () => {
  const organiser = await createAccount("lea");
  const saver = await createAccount("max");
  await publishGathering(organiser, "ride");
  await saver.runCommand("setReaction", { type: "gathering_save", targetId: "ride", isActive: true });

  await launchApp(organiser);
  await pressButton("Balade du Beaujolais");
  await pressButton("More options");
  await pressButton("Cancel meet");
  await typeText("Reason", "Storm warning.");
  await pressButton("Confirm cancellation");
  await screen.findByText("Your meet is cancelled");

  await waitFor(async () =>
    expect(await readCollection("recorded_pushes")).toMatchObject([
      { user_id: saver.userId, payload: { title: "Cancelled: Balade du Beaujolais" } },
    ]),
  );
  await quitApp();
  await launchApp(saver);
  await openLink("pleinsphares://favourites");
  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("the badge appears in Favourites that are already open", async () => {
  const organiser = await createAccount("lea");
  const saver = await createAccount("max");
  await publishGathering(organiser, "ride");
  await saver.runCommand("setReaction", { type: "gathering_save", targetId: "ride", isActive: true });
  await launchApp(saver);
  await openLink("pleinsphares://favourites");
  await screen.findByRole("tab", { name: "Saved" });
  await screen.findByText("Balade du Beaujolais");

  await organiser.runCommand("cancelGathering", { gatheringId: "ride", cancellationReason: "Storm warning." });

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});
