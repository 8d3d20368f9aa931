import { screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, quitApp, readCollection } from "../support/acceptance";
import { buildVehicleInput } from "../support/builders";
import { dragCard } from "../support/dragCard";
import { pressControl } from "../support/interactions";

function addVehicle(account, model) {
  return account.runCommand("createVehicle", { vehicleId: model, vehicle: buildVehicleInput({ model }) });
}

test("the deck shows neither own vehicles nor a passed one, even after a restart", async () => {
  const [lea, max] = await Promise.all([createAccount("lea"), createAccount("max")]);
  // The deck starts with the newest vehicle, so the Monster is on top only when the two others are excluded.
  await addVehicle(lea, "Monster");
  await addVehicle(lea, "Panigale");
  await addVehicle(max, "Diavel");
  await launchApp(max);

  await pressControl("tab", "Discover");
  await screen.findByRole("button", { name: "Ducati Panigale" });
  await dragCard("Panigale", -200);
  expect(await screen.findByRole("button", { name: "Ducati Monster" })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readCollection(`users/${max.userId}/private`)).toContainEqual(
      expect.objectContaining({ id: "discover" }),
    ),
  );

  await quitApp();
  await launchApp();
  await pressControl("tab", "Discover");
  expect(await screen.findByRole("button", { name: "Ducati Monster" })).toBeOnTheScreen();
});
