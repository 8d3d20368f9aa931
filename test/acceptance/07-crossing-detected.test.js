import { screen } from "@testing-library/react-native";
import { requestJson } from "../../dev/emulators/restClient";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/settings";
import { MINUTE_MS } from "../../functions/domain/durations";
import { createAccount, launchApp, quitApp } from "../support/acceptance";
import { pressControl } from "../support/interactions";
import { setLocationPermission } from "../support/location";

// The cell of the mocked phone position.
const LYON_CELL = "u05kmc";

// The emulated functions run on the real clock.
function backdatePing(userId, elapsedMs) {
  const documentsUrl = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  return requestJson(
    `${documentsUrl}/pings/${userId}_${LYON_CELL}?updateMask.fieldPaths=created_at&currentDocument.exists=true`,
    {
      method: "PATCH",
      token: "owner",
      body: { fields: { created_at: { timestampValue: new Date(Date.now() - elapsedMs) } } },
    },
  );
}

test("two accounts that ping one geohash6 5 minutes apart see each other, with the commune only", async () => {
  const [lea, max] = await Promise.all([createAccount("lea"), createAccount("max")]);
  await lea.runCommand("setCrossingsEnabled", { isEnabled: true });
  await max.runCommand("setCrossingsEnabled", { isEnabled: true });
  await max.runCommand("sendPing", { geohash6: LYON_CELL });
  await backdatePing(max.userId, 5 * MINUTE_MS);
  setLocationPermission("granted");

  await launchApp(lea);
  await pressControl("tab", "Crossings");

  expect(await screen.findByText("max")).toBeOnTheScreen();
  expect(screen.getByText(/^Around \d\d:00 · Lyon 2e$/)).toBeOnTheScreen();
  await quitApp();
  await launchApp(max);
  await pressControl("tab", "Crossings");
  expect(await screen.findByText("lea")).toBeOnTheScreen();
  expect(screen.getByText(/^Around \d\d:00 · Lyon 2e$/)).toBeOnTheScreen();
});
