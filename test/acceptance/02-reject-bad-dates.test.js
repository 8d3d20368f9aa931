import { screen } from "@testing-library/react-native";
import { createAccount, launchApp, readCollection } from "../support/acceptance";
import { pickDateTime, pressButton, typeText } from "../support/interactions";

test("an end before the start blocks saving with a date error", async () => {
  await launchApp(await createAccount("lea"));
  await pressButton("Create");
  await typeText("Title", "Café-bécanes");
  await typeText("Postal code", "69003");
  await typeText("Address", "Place Guichard");

  await pickDateTime("End", "2020-01-01T09:00");
  await pressButton("Publish");

  expect(await screen.findByText("The end must be after the start.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Publish" })).not.toBeBusy();
  expect(await readCollection("gatherings")).toEqual([]);
});
