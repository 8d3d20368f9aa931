import { expect, openAsCamille, pressButton, setOffline, signInAs, test } from "../support/browser.js";
import { setLongVehicle } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  setReadFault,
} from "../support/screenshots.js";

function waitForCard(page) {
  return expect(page.getByRole("button", { name: "Passer", exact: true })).toBeEnabled();
}

async function selectCategory(page, name) {
  await pressButton(page, /^Type de véhicule/);
  await page.getByRole("radio").getByText(name, { exact: true }).click();
}

async function captureSwipe(page, name, translationX) {
  await page.mouse.move(195, 350);
  await page.mouse.down();
  await page.mouse.move(195 + translationX, 355, { steps: 8 });
  await captureScreen(page, name);
  await page.mouse.move(195 + 2 * translationX, 355, { steps: 4 });
  await page.mouse.up();
}

test("deck", async ({ page }) => {
  await openAsCamille(page);
  await selectTab(page, "Découvrir");
  await waitForCard(page);
  await captureBothSizes(page, "discover.default");
  await captureSwipe(page, "discover.passing", -80);
  await captureScreen(page, "discover.next-card");
  await captureSwipe(page, "discover.liking", 80);
  await pressButton(page, /^Type de véhicule/);
  await captureScreen(page, "discover.filter");
  await pressButton(page, "Fermer");
  await setReadFault(page, "pending");
  await selectCategory(page, "Auto");
  await captureScreen(page, "discover.loading");
  await setReadFault(page, "failing");
  await selectCategory(page, "Moto");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "discover.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await waitForCard(page);
  await setOffline(page);
  await captureBothSizes(page, "discover.offline");
  await selectCategory(page, "Auto");
  await captureScreen(page, "discover.offline-empty");
});

test("end of the deck", async ({ page }) => {
  await signInAs(page, "amelie.rally");
  await selectTab(page, "Découvrir");
  await selectCategory(page, "Moto");
  const endMessage = page.getByText("Tu as fait le tour");
  const passButton = page.getByRole("button", { name: "Passer", exact: true, disabled: false });
  await expect(passButton.or(endMessage)).toBeVisible();
  while (await endMessage.isHidden()) {
    await passButton.click();
    await expect(passButton.or(endMessage)).toBeVisible();
  }
  await captureBothSizes(page, "discover.end");
});

test("long content", async ({ page }) => {
  await setLongVehicle();
  await openAsCamille(page);
  await selectTab(page, "Découvrir");
  await waitForCard(page);
  await captureBothSizes(page, "discover.long-content");
});

test("large phone, in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page);
  await selectTab(page, "Discover");
  await expect(page.getByRole("button", { name: "Pass", exact: true })).toBeEnabled();
  await captureScreen(page, "discover.english");
  await enlargeText(page);
  await captureScreen(page, "discover.large-text");
});
