import { screen } from "@testing-library/react-native";
import { PROJECT_ID } from "../../dev/settings";
import { createAccount, launchApp, quitApp } from "../support/acceptance";
import { openLink, pressButton, typeText } from "../support/interactions";
import { runRoleScript } from "../support/roleScript";

async function openQueueAs(account) {
  await launchApp(account);
  await screen.findByRole("tab", { name: "Discover" });
  await openLink("pleinsphares://moderation");
}

test("the role applies and ends while the app is open", async () => {
  const account = await createAccount("alex");
  await openQueueAs(account);
  await screen.findByText("Moderators only");

  await runRoleScript(PROJECT_ID, account.email, "moderator");
  expect(await screen.findByText("All clear")).toBeOnTheScreen();

  await runRoleScript(PROJECT_ID, account.email, "user");
  expect(await screen.findByText("Moderators only")).toBeOnTheScreen();
});

test("a user suspended from the queue sees the reason and can reach account deletion", async () => {
  const [moderator, author, reporter] = await Promise.all(
    ["alex", "lea", "max"].map((handle) => createAccount(handle)),
  );
  const target = { targetType: "user", targetId: author.userId, ownerId: author.userId };
  await reporter.runCommand("createReport", { ...target, reason: "scam", details: "" });
  await runRoleScript(PROJECT_ID, moderator.email, "moderator");

  await openQueueAs(moderator);
  await pressButton(/^Profile, .*lea/);
  await pressButton("Suspend");
  await typeText("Reason", "Fake listings");
  await pressButton("Suspend account");
  await screen.findByRole("button", { name: "Lift suspension" });
  await quitApp();
  await launchApp(author);

  expect(await screen.findByText("Fake listings")).toBeOnTheScreen();
  await pressButton("Delete my account");
  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});
