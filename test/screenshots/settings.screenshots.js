import { expect, fillField, openAsCamille, pressButton, pressMenuItem, test } from "../support/browser.js";
import { captureBothSizes, captureScreen, enlargeText, SMALL_PHONE } from "../support/screenshots.js";

async function captureSubscreen(page, rowLabel, screenshotName) {
  await pressButton(page, rowLabel);
  await captureScreen(page, screenshotName);
  await pressButton(page, /^(Retour|Fermer)$/);
}

test("settings", async ({ page }) => {
  await openAsCamille(page, "/settings");
  await expect(page.getByText("Préférences")).toBeVisible();
  await captureBothSizes(page, "settings.default");
  await captureSubscreen(page, "Changer de compte", "accounts.signed-in");
  await captureSubscreen(page, "Changer de mot de passe", "change-password.default");
  await captureSubscreen(page, "Politique de confidentialité", "privacy-policy.default");
  await captureSubscreen(page, "Crédits", "credits.default");
  await page.getByText(/· version/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings.end");
});

test("export and deletion", async ({ page }) => {
  await openAsCamille(page, "/settings");
  const download = page.waitForEvent("download");
  await pressButton(page, /^Exporter mes données/);
  await download;
  await pressButton(page, "Supprimer le compte");
  await captureBothSizes(page, "delete-account.default");
  await fillField(page, "Mot de passe", "feux-de-route");
  await pressButton(page, "Supprimer mon compte");
  await captureScreen(page, "delete-account.confirmation");
  await page.setViewportSize(SMALL_PHONE.viewport);
  await pressMenuItem(page, "Supprimer définitivement");
  await expect(page.getByText("Mot de passe incorrect.")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "delete-account.invalid-small");
});

test("English with large text", async ({ openPhone }) => {
  const page = await openPhone({ locale: "en-GB", viewport: { width: 360, height: 740 } });
  await openAsCamille(page, "/users/removed");
  await expect(page.getByRole("button", { name: "Go back" })).toBeVisible();
  await captureScreen(page, "profile.removed-english");
  await pressButton(page, "Go back");
  // enlargeText also scales the screens under the visible one, so each screen is captured on the way back.
  await pressButton(page, "My profile");
  await pressButton(page, "Settings");
  await pressButton(page, "Notifications");
  await expect(page.getByText("Reminders")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "notification-settings.large-english");
  await pressButton(page, "Back");
  await captureScreen(page, "settings.large-english");
  await pressButton(page, "Back");
  await captureScreen(page, "profile.large-english");
  await pressButton(page, /^Friends/);
  await expect(page.getByText("@gti.nico")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "friends.large-english");
});
