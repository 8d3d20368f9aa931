import { screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, quitApp } from "../support/acceptance";
import { buildVehicleInput } from "../support/builders";
import { openLink, pressButton, pressControl, typeText } from "../support/interactions";

async function openVehicleAs(account) {
  await quitApp();
  await launchApp(account);
  await screen.findByRole("tab", { name: "Discover" });
  await openLink("pleinsphares://vehicles/ducati");
  await screen.findByText("Deuxième main, carnet complet.");
}

test("a listing at 15,000 € shows its price and Message seller until it is marked sold", async () => {
  const [seller, buyer] = await Promise.all([createAccount("lea"), createAccount("max")]);
  await seller.runCommand("createVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput() });

  await openVehicleAs(seller);
  await pressButton("Put up for sale");
  await typeText("Price", "15 000 €");
  await typeText("Mileage", "18200");
  await pressButton(/^Département, /);
  await pressControl("radio", "Ain");
  await pressButton("Publish");
  await screen.findByText("15,000 €");

  await openVehicleAs(buyer);
  expect(await screen.findByText("15,000 €")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Message seller" })).toBeOnTheScreen();

  await openVehicleAs(seller);
  await pressButton("Manage listing");
  await pressButton("Mark sold");
  await pressButton("Confirm the sale");
  await screen.findByRole("button", { name: "Put up for sale" });

  await openVehicleAs(buyer);
  await waitFor(() => expect(screen.queryByRole("button", { name: "Message seller" })).not.toBeOnTheScreen());
});
