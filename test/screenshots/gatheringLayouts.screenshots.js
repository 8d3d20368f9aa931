import { requestJson } from "../../dev/emulators/restClient.js";
import { PORTS, PROJECT_ID } from "../../dev/settings.js";
import { expect, openAsCamille, pressButton, selectArea, test } from "../support/browser.js";
import { captureScreen, enlargeText } from "../support/screenshots.js";

const COLLECTION_URL = `http://127.0.0.1:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/gatherings`;
const LONG_GATHERING_IDS = ["long-gathering-1", "long-gathering-2"];
const LONG_TITLE = "Grand rassemblement mensuel des anciennes, youngtimers et sportives du lac du Der";
const LONG_FIELDS = {
  title: { stringValue: LONG_TITLE },
  commune: { stringValue: "Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson" },
  postal_code: { stringValue: "51290" },
  dept: { stringValue: "51" },
  cover_url: { nullValue: null },
  like_count: { integerValue: 23_456 },
  save_count: { integerValue: 12_345 },
  attendee_count: { integerValue: 10_234 },
};

function requestGathering(gatheringId, options) {
  return requestJson(`${COLLECTION_URL}/${gatheringId}`, { token: "owner", ...options });
}

test.describe("long content", () => {
  test.beforeAll(async () => {
    const { fields } = await requestGathering("seed-gathering-1");
    const body = { fields: { ...fields, ...LONG_FIELDS } };
    await Promise.all(LONG_GATHERING_IDS.map((id) => requestGathering(id, { method: "PATCH", body })));
  });

  test.afterAll(() => Promise.all(LONG_GATHERING_IDS.map((id) => requestGathering(id, { method: "DELETE" }))));

  test("on a small phone", async ({ openPhone }) => {
    const page = await openPhone({ viewport: { width: 320, height: 568 } });
    await openAsCamille(page);
    await selectArea(page, "Marne");
    const title = page.getByText(LONG_TITLE).first();
    await title.evaluate((element) => element.parentElement.scrollIntoView());
    await captureScreen(page, "home.long-small");
    await title.click();
    await captureScreen(page, "gathering-detail.long-small");
    await pressButton(page, "Retour");
    await page.getByRole("tab", { name: "Carte" }).click();
    await selectArea(page, "Lozère");
    await captureScreen(page, "map.empty-small");
    await pressButton(page, "Dates");
    await page.getByRole("radio", { name: "Choisir des dates" }).click();
    await captureScreen(page, "map.period-picker-small");
  });
});

for (const [screenName, path, visibleText] of [
  ["home", "/", "Cars & Coffee de la Confluence"],
  ["gathering-detail", "/gatherings/seed-gathering-1", "Organise ce rasso"],
]) {
  test(`${screenName} with large text`, async ({ page }) => {
    await openAsCamille(page, path);
    await expect(page.getByText(visibleText)).toBeVisible();
    await enlargeText(page);
    await captureScreen(page, `${screenName}.large-text`);
  });
}

test("in English", async ({ openPhone }) => {
  const page = await openPhone({ locale: "en-GB" });
  await openAsCamille(page, "/gatherings/seed-gathering-1");
  await expect(page.getByText("Organises this meet")).toBeVisible();
  await captureScreen(page, "gathering-detail.english");
  await pressButton(page, "Back");
  await captureScreen(page, "home.english");
  await page.getByRole("tab", { name: "Crossings" }).click();
  await expect(page.getByText(/· Lyon 2e/).first()).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "crossings.english-large-text");
  await page.getByRole("tab", { name: "Home" }).click();
  await pressButton(page, "Create");
  await enlargeText(page);
  await captureScreen(page, "gathering-form.english-large-text");
});
