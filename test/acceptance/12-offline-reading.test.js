import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, quitApp } from "../support/acceptance";
import { buildVehicleInput } from "../support/builders";
import { pressButton, pressControl } from "../support/interactions";

const fetchOnline = globalThis.fetch;
let lea;

function disconnectNetwork() {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  const [onConnectivityChange] = NetInfo.addEventListener.mock.lastCall;
  act(() => onConnectivityChange({ isConnected: false }));
}

beforeEach(async () => {
  lea = await createAccount("lea");
  await lea.runCommand("createVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput() });
  await launchApp(lea);
  await pressControl("tab", "Garage");
  await screen.findByText("Ducati SuperSport S");
});

afterEach(() => {
  globalThis.fetch = fetchOnline;
});

test("offline, the garage shows its cached vehicles and the add button reports No connection", async () => {
  await pressControl("tab", "Home");
  disconnectNetwork();

  await pressControl("tab", "Garage");
  await pressButton("Add");

  // One is the offline banner, the other the toast.
  await waitFor(() => expect(screen.getAllByText("No connection")).toHaveLength(2));
  expect(screen.getByText("Ducati SuperSport S")).toBeOnTheScreen();
});

test("the garage shows its cached vehicles after a restart offline", async () => {
  await waitFor(async () => expect(await AsyncStorage.getItem(`account:${lea.userId}:queries`)).toContain("power_hp"));
  disconnectNetwork();
  await quitApp();

  await launchApp();
  await pressControl("tab", "Garage");

  expect(await screen.findByText("Ducati SuperSport S")).toBeOnTheScreen();
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});
