import { expect, openAsCamille, pressButton, selectArea, setOffline, test } from "../support/browser.js";
import { LONG_TITLE, setLongGathering } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  setPermission,
  setReadFault,
} from "../support/screenshots.js";

test("home", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByText("Balade du Beaujolais")).toBeVisible();
  await captureBothSizes(page, "home.default");
  await pressButton(page, /^Zone/);
  await captureScreen(page, "home.area-picker");
  await pressButton(page, "Fermer");
  await pressButton(page, "Dates");
  await page.getByRole("radio", { name: "Choisir des dates" }).click();
  await captureBothSizes(page, "home.period-picker");
  await pressButton(page, "Fermer");
  await selectArea(page, "Lozère");
  await captureScreen(page, "home.empty");
  await setReadFault(page, "pending");
  await selectArea(page, "Gironde");
  await captureScreen(page, "home.loading");
  await setReadFault(page, "failing");
  await selectArea(page, "Nord");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "home.error");
  await selectArea(page, "Rhône");
  await setOffline(page);
  await captureScreen(page, "home.offline");
});

test("home with long content", async ({ page }) => {
  await Promise.all(
    ["seed-gathering-0", "seed-gathering-1", "seed-gathering-2", "seed-gathering-3"].map(setLongGathering),
  );
  await setPermission(page, "location", "granted");
  await openAsCamille(page);
  await page
    .getByText(LONG_TITLE)
    .first()
    .evaluate((element) => element.parentElement.scrollIntoView());
  await captureBothSizes(page, "home.long");
});

test("home in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await setPermission(page, "location", "granted");
  await openAsCamille(page);
  await expect(page.getByText("Balade du Beaujolais")).toBeVisible();
  await captureScreen(page, "home.english");
  await enlargeText(page);
  await captureBothSizes(page, "home.large-text");
});
