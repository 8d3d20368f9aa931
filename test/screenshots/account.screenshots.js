import { expect, fillField, openAsCamille, pressButton, pressMenuItem, test } from "../support/browser.js";
import { captureScreen } from "../support/screenshots.js";

for (const [suffix, viewport] of [
  ["", { width: 390, height: 844 }],
  ["-small", { width: 320, height: 568 }],
]) {
  test(`export and deletion, ${viewport.width} points wide`, async ({ openPhone }) => {
    const page = await openPhone({ viewport });
    await openAsCamille(page, "/settings");
    const download = page.waitForEvent("download");
    await pressButton(page, /^Exporter mes données/);
    await download;
    await captureScreen(page, `settings.data${suffix}`);
    await pressButton(page, "Supprimer le compte");
    await captureScreen(page, `delete-account.default${suffix}`);
    await fillField(page, "Mot de passe", "feux-de-route");
    await pressButton(page, "Supprimer mon compte");
    await captureScreen(page, `delete-account.confirmation${suffix}`);
    await pressMenuItem(page, "Supprimer définitivement");
    await expect(page.getByText("Mot de passe incorrect.")).toBeVisible();
    await captureScreen(page, `delete-account.invalid${suffix}`);
  });
}
