import { usePingLoop } from "@core/crossings/pingHooks";
import { startPingLoop } from "@core/crossings/pingLoop";
import { createDeviceAdapters } from "@core/device/createDeviceServices";
import { ServicesContext } from "@core/lib/services";
import { createSession, SessionContext } from "@core/lib/session";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { createMemoryDatabase } from "../fakes/memoryDatabase";
import { setLocationPermission } from "../support/location";

jest.mock("@core/crossings/pingLoop", () => ({ startPingLoop: jest.fn() }));

const CONSENTS_PATH = "users/camille/private/consents";
const services = createDeviceAdapters();

let session;
let isLoopRunning;

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}

async function renderRunningLoop() {
  startPingLoop.mockImplementation(() => {
    isLoopRunning = true;
    return () => {
      isLoopRunning = false;
    };
  });
  setLocationPermission("granted");
  focusManager.setFocused(true);
  const database = createMemoryDatabase({ [CONSENTS_PATH]: { crossings_enabled: true } });
  session = createSession({ openDatabase: () => database }, "camille");
  renderHook(usePingLoop, { wrapper: Providers });
  await waitFor(() => expect(isLoopRunning).toBe(true));
}

beforeEach(renderRunningLoop);
afterEach(() => session.close());

test("pings stop when the app leaves the foreground", () => {
  act(() => focusManager.setFocused(false));

  expect(isLoopRunning).toBe(false);
});

test("pings stop when consent is withdrawn", async () => {
  session.database.setDocument(CONSENTS_PATH, { crossings_enabled: false });

  await session.queryClient.invalidateQueries();

  await waitFor(() => expect(isLoopRunning).toBe(false));
});

test("pings stop when the location permission is revoked", async () => {
  setLocationPermission("denied");

  await session.queryClient.invalidateQueries();

  await waitFor(() => expect(isLoopRunning).toBe(false));
});
