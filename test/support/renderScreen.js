// Screen tests run the real navigator, hooks, services and device adapters over an in-memory backend.
import { createDeviceAdapters } from "@core/device/createDeviceServices";
import { sendRequest } from "@core/lib/network";
import { createSession } from "@core/lib/session";
import { onlineManager } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import { Text } from "react-native";
import { AppProviders } from "../../app/AppProviders";
import { Navigator } from "../../app/Navigator";
import { signedInRoutes } from "../../app/routes";
import { SessionProviders } from "../../app/SessionProviders";
import { createMemoryDatabase } from "../fakes/memoryDatabase";
import { buildUser, NOW, PHOTO_URL } from "./builders";

/** The text of the screen under the tested one: it is visible after going back. */
export const PREVIOUS_SCREEN_TEXT = "Previous screen";

const USER_ID = "camille";
const UPLOAD_COMMANDS = {
  createUpload: () => ({ mediaId: "photo1", uploadUrl: "https://media.example/uploads/photo1" }),
  finalizeUpload: () => ({ url: PHOTO_URL }),
};

const sessions = [];

// Date.now runs from NOW in each test; timers stay real.
beforeEach(() => {
  const startedAt = process.uptime();
  Date.now = () => NOW.getTime() + Math.round((process.uptime() - startedAt) * 1000);
});

afterEach(() => sessions.splice(0).forEach((session) => session.close()));

/** Returns the error with which the Functions SDK rejects a command refused for `reason`. */
export function buildCommandError(reason, params = {}) {
  return Object.assign(new Error(`command refused with reason ${reason}`), { details: { reason, params } });
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}

// Like the real backend, every request fails while offline.
function createMemoryBackend(database, runCommand) {
  const requestMethods = ["getDocument", "getPage", "mergeDocument"].map((name) => [
    name,
    (...values) => sendRequest(() => database[name](...values)),
  ]);
  return {
    openDatabase: () => ({ ...database, ...Object.fromEntries(requestMethods) }),
    callFunction: (functionName, { name, input }) => sendRequest(() => runCommand(name, input)),
  };
}

/**
 * Opens the route `name` as the user "camille", at NOW, in English. Open a tab with ("Tabs", { params: { screen } }).
 *
 * `documents` is `{ [path]: fields }`. `commands` maps a name to `(input, database) => result`; other commands
 * resolve to null. `prepareDatabase(database)` runs before the first read. Returns `{ database, runCommand, session }`,
 * where `runCommand(name, input)` and the database's methods are Jest mocks.
 */
export async function renderScreen(name, { params, documents, commands, prepareDatabase } = {}) {
  const database = createMemoryDatabase({ [`users/${USER_ID}`]: buildUser(), ...documents });
  const handlers = { ...UPLOAD_COMMANDS, ...commands };
  const runCommand = jest.fn(async (commandName, input) => (await handlers[commandName]?.(input, database)) ?? null);
  const backend = createMemoryBackend(database, runCommand);
  const session = createSession(backend, USER_ID);
  sessions.push(session);
  session.queryClient.setQueryDefaults([], { retry: false });
  session.queryClient.setQueryData(["users", "document", USER_ID], await database.getDocument(`users/${USER_ID}`));
  prepareDatabase?.(database);

  const onOpen = jest.fn();
  function PreviousScreen({ navigation }) {
    useEffect(() => {
      navigation.navigate(name, params);
      onOpen();
    }, [navigation]);
    return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
  }

  const app = (
    <AppProviders services={{ ...createDeviceAdapters(), backend }}>
      <SessionProviders session={session}>
        <Navigator opensLinks routes={[{ name: "Previous", component: PreviousScreen }, ...signedInRoutes]} />
      </SessionProviders>
    </AppProviders>
  );
  render(app);
  await waitFor(() => expect(onOpen).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText(PREVIOUS_SCREEN_TEXT)).not.toBeOnTheScreen());
  // Rendering again, inside act(), also completes the transition in which a tab mounts.
  screen.rerender(app);
  return { database, runCommand, session };
}
