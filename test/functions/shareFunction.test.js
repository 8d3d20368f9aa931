// Requests to the emulated `share` function, with the settings of dev/shareSettings.js.
import { getFunctionUrl } from "../../dev/emulators/restClient";
import { LOOPBACK_HOST } from "../../dev/settings";

const COLD_START_TIMEOUT_MS = 90_000;

function requestPath(path, options) {
  return fetch(`${getFunctionUrl(LOOPBACK_HOST, "share")}/${path}`, options);
}

beforeAll(() => requestPath(""), COLD_START_TIMEOUT_MS);

test("serves the association file of iOS", async () => {
  const response = await requestPath(".well-known/apple-app-site-association");

  expect(await response.json()).toEqual({
    applinks: {
      details: [
        {
          appIDs: ["ABCDE12345.fr.pleinsphares.app"],
          components: [{ "/": "/gatherings/*" }, { "/": "/users/*" }, { "/": "/vehicles/*" }],
        },
      ],
    },
  });
});

test("serves the association file of Android", async () => {
  const response = await requestPath(".well-known/assetlinks.json");

  expect(await response.json()).toMatchObject([
    { target: { package_name: "fr.pleinsphares.app", sha256_cert_fingerprints: [expect.stringMatching(/^AB:AB:/)] } },
  ]);
});

test.each(["car-1", "car-2", "moto-1", "moto-2", "mixed-1", "mixed-2"])("serves the default cover %s", async (name) => {
  const response = await requestPath(`assets/${name}.jpg`, { method: "HEAD" });

  expect(response.headers.get("Content-Type")).toBe("image/jpeg");
});

test.each([
  ["Content-Type", "text/html; charset=utf-8"],
  ["X-Robots-Tag", "noindex"],
  ["Content-Security-Policy", "default-src 'none'"],
])("the %s header of a page has %j", async (name, expectedValue) => {
  const response = await requestPath("terms");

  expect(response.headers.get(name)).toContain(expectedValue);
});

test.each([
  ["terms?lang=en", '<html lang="en">'],
  ["terms/?lang=xx", '<html lang="fr">'],
])("%s answers with %s", async (path, expectedText) => {
  const response = await requestPath(path);

  expect(await response.text()).toContain(expectedText);
});

test.each([
  ["GET", "gatherings/missing", 404],
  ["GET", "assets/missing.jpg", 404],
  ["GET", "settings.js", 404],
  ["POST", "terms", 405],
])("%s %s answers %d", async (method, path, expectedStatus) => {
  const response = await requestPath(path, { method });

  expect(response.status).toBe(expectedStatus);
});
