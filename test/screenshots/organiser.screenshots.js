import { getShareSettings } from "../../dev/shareSettings.js";
import { getTestUserId } from "../../dev/testLogins.js";
import { expect, openAsCamille, pressButton, pressMenuItem, test } from "../support/browser.js";
import { captureScreen } from "../support/screenshots.js";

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

for (const [suffix, viewport] of [
  ["", { width: 390, height: 844 }],
  ["-small", { width: 320, height: 568 }],
]) {
  test(`attendance${suffix}`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    await page.addInitScript(() => localStorage.setItem("preview.locationPermission", "granted"));
    await openAsCamille(page, "/gatherings/seed-gathering-1");
    await page.getByRole("checkbox", { name: "J’y vais" }).click();
    await expect(page.getByText(/dont \d+ amis/)).toBeVisible();
    await scrollToText(page, "Stories du rasso");
    await captureScreen(page, `gathering-detail.attending${suffix}`);
    await page.getByRole("checkbox", { name: "Tu y vas" }).click();
    await pressButton(page, /dont \d+ amis/);
    await captureScreen(page, `attendees.friends${suffix}`);
    await pressButton(page, "Retour");
    await pressButton(page, "Retour");
    await captureScreen(page, `home.distances${suffix}`);
  });

  test(`organiser tools${suffix}`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    async function selectAction(name) {
      await page.getByRole("button", { name: "Plus d’options" }).first().click();
      await pressMenuItem(page, name);
    }
    await openAsCamille(page, "/my-gatherings");
    await expect(page.getByText("Participants").first()).toBeVisible();
    await captureScreen(page, `my-gatherings.default${suffix}`);
    await selectAction("Voir les participants");
    await expect(page.getByText("@lea.desmo")).toBeVisible();
    await captureScreen(page, `attendees.default${suffix}`);
    await pressButton(page, "Retour");
    await selectAction("Publier une info");
    await captureScreen(page, `announcement-form.default${suffix}`);
    await pressButton(page, "Fermer");
    await selectAction("Dupliquer le rasso");
    await page.getByRole("tab", { name: "Mensuel" }).click();
    await scrollToText(page, "6 dates");
    await captureScreen(page, `gathering-form.series${suffix}`);
    await pressButton(page, "Fermer");
    await page.getByRole("tab", { name: "Passés" }).click();
    await captureScreen(page, `my-gatherings.empty${suffix}`);
  });

  test(`share pages${suffix}`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    for (const [state, path] of Object.entries(SHARE_PATHS)) {
      await page.goto(getShareSettings().baseUrl + path);
      await captureScreen(page, `share-page.${state}${suffix}`);
    }
  });
}
