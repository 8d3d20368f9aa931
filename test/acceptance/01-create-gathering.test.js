import { screen } from "@testing-library/react-native";
import { createAccount, launchApp } from "../support/acceptance";
import { pressButton, pressControl, selectArea, typeText } from "../support/interactions";

test("a moto gathering created in 69003 appears in the list and on the map of département 69", async () => {
  await launchApp(await createAccount("lea"));

  await pressButton("Create");
  await typeText("Title", "Café-bécanes de la Part-Dieu");
  await pressControl("tab", "Moto");
  await typeText("Postal code", "69003");
  await typeText("Address", "Place Guichard");
  await pressButton("Publish");
  await screen.findByText("Organises this meet");
  await pressButton("Back");
  await selectArea("Rhône");

  expect(await screen.findByText("Café-bécanes de la Part-Dieu")).toBeOnTheScreen();
  await pressControl("tab", "Map");
  expect(await screen.findByTestId("marker")).toHaveAccessibleName("Café-bécanes de la Part-Dieu");
});
