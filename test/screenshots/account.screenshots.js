import { expect, fillField, openAsCamille, pressButton, pressMenuItem, test } from "../support/browser.js";
import { captureBothSizes, captureScreen } from "../support/screenshots.js";

test("export and deletion", async ({ page }) => {
  await openAsCamille(page, "/settings");
  const download = page.waitForEvent("download");
  await pressButton(page, /^Exporter mes données/);
  await download;
  await pressButton(page, "Supprimer le compte");
  await captureBothSizes(page, "delete-account.default");
  await fillField(page, "Mot de passe", "feux-de-route");
  await pressButton(page, "Supprimer mon compte");
  await captureBothSizes(page, "delete-account.confirmation");
  await page.setViewportSize({ width: 320, height: 568 });
  await pressMenuItem(page, "Supprimer définitivement");
  await expect(page.getByText("Mot de passe incorrect.")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "delete-account.invalid-small");
});
