import { waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, publishGathering } from "../support/acceptance";
import { getWidgetSummary } from "../support/widgets";

test("a cancellation replaces the widget's gathering with an unread notification", async () => {
  const [organiser, saver] = await Promise.all([createAccount("lea"), createAccount("camille")]);
  await publishGathering(organiser, "ride");
  await saver.runCommand("setReaction", { type: "gathering_save", targetId: "ride", isActive: true });
  await launchApp(saver);
  await waitFor(() => expect(getWidgetSummary()).toContain("Balade du Beaujolais"));

  await organiser.runCommand("cancelGathering", { gatheringId: "ride", cancellationReason: "Pluie" });

  await waitFor(() => expect(getWidgetSummary()).toMatch(/^No meets planned.*1 unread notification$/));
});
