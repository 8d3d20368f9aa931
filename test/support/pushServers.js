// The production channels, connected to mock servers on the loopback interface. Each client is given a plain socket to
// its mock and a generated credential, so it resolves no host name and reaches no other address.
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import http2 from "node:http2";
import https from "node:https";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getMessaging } from "firebase-admin/messaging";
import { LOOPBACK_HOST } from "../../dev/settings";
import { createApnsChannel } from "../../functions/adapters/apnsChannel";
import { createFcmChannel } from "../../functions/adapters/fcmChannel";

async function startMockServer(protocol, successBody) {
  const requests = [];
  let mockResponse = { status: 200, body: successBody };
  const server = protocol.createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: JSON.parse(await text(request)) });
    response.writeHead(mockResponse.status, { "content-type": "application/json" });
    response.end(JSON.stringify(mockResponse.body));
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  const { port } = server.address();
  return {
    server,
    port,
    requests,
    createConnection: () => connect(port, LOOPBACK_HOST),
    setResponse(status, body) {
      mockResponse = { status, body };
    },
  };
}

/** Returns `{ channel, requests, setResponse(status, body), close() }`, as does startFcmMock. */
export async function startApnsMock() {
  const { server, port, createConnection, ...mock } = await startMockServer(http2);
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const channel = createApnsChannel({
    bundleId: "fr.pleinsphares.app",
    token: { key: privateKey.export({ type: "pkcs8", format: "pem" }), keyId: "KEY", teamId: "TEAM" },
    address: LOOPBACK_HOST,
    port,
    createConnection,
  });
  return { ...mock, channel, close: () => channel.close().then(() => server.close()) };
}

export async function startFcmMock() {
  const { server, createConnection, ...mock } = await startMockServer(http, { name: "projects/demo-push/messages/1" });
  const options = {
    projectId: "demo-push",
    credential: { getAccessToken: async () => ({ access_token: "mock-access-token", expires_in: 3600 }) },
    httpAgent: Object.assign(new https.Agent(), { createConnection }),
  };
  const app = initializeApp(options, "fcm-mock");
  const channel = createFcmChannel(getMessaging(app));
  return { ...mock, channel, close: () => deleteApp(app).then(() => server.close()) };
}

export function buildFcmError(errorCode) {
  return { error: { details: [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }] } };
}
