import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { createHttpPlateLookup } from "../../functions/adapters/httpPlateLookup";

let server;
let requests;

/** Looks a plate up on a loopback server that answers with `sendResponse(response)`. */
async function findVehicle(sendResponse, options) {
  requests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, authorization: headers.authorization, body: await readText(request) });
    sendResponse(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}/lookup`;
  return createHttpPlateLookup({ url, apiKey: "test-key", ...options }).findVehicle("AB-123-CD");
}

function respondWith(status, body) {
  return (response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("sends the plate in the body and the key in a header", async () => {
  await findVehicle(respondWith(404));

  expect(requests).toEqual([
    { method: "POST", url: "/lookup", authorization: "Bearer test-key", body: '{"plate":"AB-123-CD"}' },
  ]);
});

test("converts kW to metric horsepower", async () => {
  const body = '{"plate":"AB-123-CD","category":"car","make":"Alpine","model":"A110","year":2018,"power_kw":185}';

  expect(await findVehicle(respondWith(200, body))).toEqual({
    category: "car",
    make: "Alpine",
    model: "A110",
    year: 2018,
    power_hp: 252,
  });
});

test("never uses the fiscal power", async () => {
  expect(await findVehicle(respondWith(200, '{"make":"Alpine","power_cv":15}'))).toMatchObject({ power_hp: null });
});

test("returns null for blank and zero fields", async () => {
  const body = '{"category":"truck","make":"Citroën","model":"","year":null,"power_kw":0}';

  expect(await findVehicle(respondWith(200, body))).toEqual({
    category: null,
    make: "Citroën",
    model: null,
    year: null,
    power_hp: null,
  });
});

test.each([
  [404, "Not found"],
  [204, ""],
  [200, ""],
  [200, "null"],
  [200, "{}"],
  [200, '{"make":" "}'],
])("finds nothing in status %i with body %j", async (status, body) => {
  expect(await findVehicle(respondWith(status, body))).toBeNull();
});

test.each([
  [500, "plate lookup responded with status 500"],
  [200, "plate lookup response body is not JSON"],
])("rejects a text body with status %i without quoting it", async (status, message) => {
  await expect(findVehicle(respondWith(status, "AB-123-CD failed"))).rejects.toMatchObject({ message });
});

test.each([
  ["headers", () => {}],
  ["end of the body", (response) => response.write("{")],
])("times out while waiting for the %s", async (name, sendResponse) => {
  await expect(findVehicle(sendResponse, { timeoutMs: 100 })).rejects.toMatchObject({ name: "TimeoutError" });
});

test.each(["url", "apiKey"])("is unavailable without %s", async (option) => {
  await expect(findVehicle(respondWith(404), { [option]: "" })).rejects.toMatchObject({ code: "unconfigured" });
});
