// Acceptance tests run the whole App, as the phone entry builds it, against the emulators' rules and functions.
import { Agent } from "node:http";
import { saveAccount } from "@core/auth/savedAccounts";
import { signIn } from "@core/auth/service";
import { createDeviceServices } from "@core/device/createDeviceServices";
import * as secureStorage from "@core/device/secureStorage";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, render } from "@testing-library/react-native";
import { deleteApp, getApps } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import NodeXMLHttpRequest from "xhr2";
import { App } from "../../app/App";
import { connectToEmulators } from "../../dev/emulators/connectToEmulators";
import * as restClient from "../../dev/emulators/restClient";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/settings";
import { getTestEmail, TEST_PASSWORD } from "../../dev/testLogins";
import { buildUpcomingGatheringInput } from "./builders";

// Firestore's React Native build uses XMLHttpRequest, which Node lacks.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || null);
  }
};
setLogLevel("silent");

// An emulator can close an idle connection while a long render blocks the thread, which would fail the next request.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (url, options) =>
  fetchWithKeepAlive(url, { ...options, headers: { ...options?.headers, Connection: "close" } });

beforeEach(() =>
  Promise.all([
    restClient.requestJson(`http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/accounts`, {
      method: "DELETE",
    }),
    restClient.clearEmulatorDatabase(LOOPBACK_HOST, PROJECT_ID),
  ]),
);

/** Unmounts the app and drops everything in its memory. The phone's storage is kept. */
export async function quitApp() {
  cleanup();
  await Promise.all(getApps().map(deleteApp));
}

afterEach(quitApp);

/** Starts the app, signed in as `account` when one is given. */
export async function launchApp(account) {
  const deviceServices = createDeviceServices();
  const services = { ...deviceServices, backend: connectToEmulators(deviceServices.backend, LOOPBACK_HOST) };
  if (account) {
    await signIn(services, account);
  }
  render(<App services={services} />);
}

/** Creates a user who acts from another phone, through `runCommand(name, input)` and `runMediaCommand(name, input)`. */
export async function createAccount(handle) {
  const credentials = { email: getTestEmail(handle), password: TEST_PASSWORD };
  const {
    localId: userId,
    idToken,
    refreshToken,
  } = await restClient.callAuthEmulator(LOOPBACK_HOST, "signUp", credentials);

  async function callFunction(functionName, name, input = {}) {
    const request = { method: "POST", token: idToken, body: { data: { name, userId, input } } };
    const { result } = await restClient.requestJson(restClient.getFunctionUrl(LOOPBACK_HOST, functionName), request);
    return result;
  }

  await callFunction("runCommand", "createProfile", {
    display_name: handle,
    handle,
    language: "en",
    hasAcceptedTerms: true,
  });
  return {
    ...credentials,
    userId,
    refreshToken,
    runCommand: (name, input) => callFunction("runCommand", name, input),
    runMediaCommand: (name, input) => callFunction("processMedia", name, input),
  };
}

export function readDocument(path) {
  return restClient.readEmulatorDocument(LOOPBACK_HOST, path);
}

export function readCollection(path) {
  return restClient.readEmulatorCollection(LOOPBACK_HOST, path);
}

/** Resolves to every key and value of the phone's AsyncStorage, as one string. */
export async function readStorageAsText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Puts `account` among the phone's saved accounts, as an earlier sign-in would have. */
export async function saveAccountOnPhone(account) {
  await saveAccount({ secureStorage }, await readDocument(`users/${account.userId}`), account.refreshToken);
}

export function publishGathering(account, gatheringId, overrides) {
  return account.runCommand("createGathering", { gatheringId, gathering: buildUpcomingGatheringInput(overrides) });
}
