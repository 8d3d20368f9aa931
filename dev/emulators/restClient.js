// The emulators' REST interfaces, for code that must act without disturbing the app's own Firebase session.
import { FUNCTIONS_REGION } from "../../functions/domain/deployment.js";
import { FIREBASE_OPTIONS, PORTS, PROJECT_ID } from "../settings.js";

// The emulators treat this bearer token as an administrator.
const ADMIN_TOKEN = "owner";

export async function requestJson(url, { method = "GET", token, body } = {}) {
  const headers = { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await fetch(url, { method, headers, body: body && JSON.stringify(body) });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export function callAuthEmulator(host, operation, body, { isAdmin = false } = {}) {
  const url = `http://${host}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:${operation}?key=${FIREBASE_OPTIONS.apiKey}`;
  return requestJson(url, { method: "POST", token: isAdmin && ADMIN_TOKEN, body });
}

export function getFunctionUrl(host, name) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}

function decodeValue({ mapValue, arrayValue, integerValue, ...scalar }) {
  if (mapValue) {
    return Object.fromEntries(Object.entries(mapValue.fields ?? {}).map(([key, value]) => [key, decodeValue(value)]));
  }
  if (arrayValue) {
    return (arrayValue.values ?? []).map(decodeValue);
  }
  return integerValue === undefined ? Object.values(scalar)[0] : Number(integerValue);
}

function decodeDocument(document) {
  return { id: document.name.split("/").at(-1), ...decodeValue({ mapValue: document }) };
}

function getDocumentsUrl(host) {
  return `http://${host}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
}

export function callFirestoreEmulator(host, operation, body) {
  return requestJson(`${getDocumentsUrl(host)}:${operation}`, { method: "POST", token: ADMIN_TOKEN, body });
}

function requestFirestorePath(host, path) {
  return requestJson(`${getDocumentsUrl(host)}/${path}`, { token: ADMIN_TOKEN });
}

export async function readEmulatorDocument(host, path) {
  return decodeDocument(await requestFirestorePath(host, path));
}

export async function readEmulatorCollection(host, path) {
  const { documents = [] } = await requestFirestorePath(host, path);
  return documents.map(decodeDocument);
}

export function clearEmulatorDatabase(host, projectId) {
  const url = `http://${host}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  return requestJson(url, { method: "DELETE" });
}
