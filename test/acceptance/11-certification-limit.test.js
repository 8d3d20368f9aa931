import { screen } from "@testing-library/react-native";
import { createAccount, launchApp } from "../support/acceptance";
import { openLink, pressButton, typeText } from "../support/interactions";

test("a request is refused with 'request already pending' while one sent from another phone is pending", async () => {
  const account = await createAccount("lea");
  await launchApp(account);
  await screen.findByRole("tab", { name: "Discover" });
  await openLink("pleinsphares://certification");
  await typeText("Why certify your profile?", "I run a club");
  await account.runCommand("requestCertification", { requestId: "first", reason: "I organise meets", proofUrl: null });

  await pressButton("Send request");

  expect(await screen.findByText("Certification request already pending")).toBeOnTheScreen();
});
