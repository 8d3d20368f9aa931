import { getShareSettings } from "../../dev/shareSettings.js";
import { getTestUserId } from "../../dev/testLogins.js";
import { expect, openAsCamille, pressButton, pressMenuItem, test } from "../support/browser.js";
import { captureBothSizes } from "../support/screenshots.js";

const SHARE_PATHS = {
  gathering: "gatherings/seed-gathering-1",
  postponed: "gatherings/seed-gathering-5",
  cancelled: "gatherings/seed-gathering-cancelled",
  profile: `users/${getTestUserId("lea.desmo")}`,
  vehicle: "vehicles/seed-vehicle-lea-desmo",
  "not-found": "gatherings/missing",
  privacy: "privacy",
  deletion: "delete-account",
};

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("attendance", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("preview.locationPermission", "granted"));
  await openAsCamille(page, "/gatherings/seed-gathering-1");
  await page.getByRole("checkbox", { name: "J’y vais" }).click();
  await expect(page.getByText(/dont \d+ amis/)).toBeVisible();
  await scrollToText(page, "Stories du rasso");
  await captureBothSizes(page, "gathering-detail.attending");
  await page.getByRole("checkbox", { name: "Tu y vas" }).click();
  await pressButton(page, /dont \d+ amis/);
  await captureBothSizes(page, "attendees.friends");
  await pressButton(page, "Retour");
  await pressButton(page, "Retour");
  await captureBothSizes(page, "home.distances");
});

test("organiser tools", async ({ page }) => {
  async function selectAction(name) {
    await page.getByRole("button", { name: "Plus d’options" }).first().click();
    await pressMenuItem(page, name);
  }
  await openAsCamille(page, "/my-gatherings");
  await expect(page.getByText("Participants").first()).toBeVisible();
  await captureBothSizes(page, "my-gatherings.default");
  await selectAction("Voir les participants");
  await expect(page.getByText("@lea.desmo")).toBeVisible();
  await captureBothSizes(page, "attendees.default");
  await pressButton(page, "Retour");
  await selectAction("Publier une info");
  await captureBothSizes(page, "announcement-form.default");
  await pressButton(page, "Fermer");
  await selectAction("Dupliquer le rasso");
  await page.getByRole("tab", { name: "Mensuel" }).click();
  await scrollToText(page, "6 dates");
  await captureBothSizes(page, "gathering-form.series");
  await pressButton(page, "Fermer");
  await page.getByRole("tab", { name: "Passés" }).click();
  await captureBothSizes(page, "my-gatherings.empty");
});

test("share pages", async ({ openPhone }) => {
  // The pages' Content Security Policy refuses the style that axe-core injects.
  const page = await openPhone({ bypassCSP: true });
  for (const [state, path] of Object.entries(SHARE_PATHS)) {
    await page.goto(getShareSettings().baseUrl + path);
    await captureBothSizes(page, `share-page.${state}`);
  }
});
