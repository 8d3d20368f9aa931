import { expect, openAsCamille, pressButton, setOffline, signUp, test } from "../support/browser.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  setReadFault,
} from "../support/screenshots.js";

test("inbox and settings", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByRole("button", { name: /^Notifications/ })).toBeVisible();
  await captureBothSizes(page, "home.notification-badge");
  await pressButton(page, /^Notifications/);
  await expect(page.getByText("Ne rate plus rien")).toBeVisible();
  await captureBothSizes(page, "notifications.prompt");
  await pressButton(page, "Plus tard");
  await captureScreen(page, "notifications.default");
  await pressButton(page, "Réglages des notifications");
  await expect(page.getByText("Rappels")).toBeVisible();
  await captureBothSizes(page, "notification-settings.default");
  // Playwright dismisses the preview's permission dialog.
  await pressButton(page, "Me prévenir");
  await captureScreen(page, "notification-settings.denied");
  await setOffline(page);
  await captureScreen(page, "notification-settings.offline");
  await pressButton(page, "Retour");
  await captureScreen(page, "notifications.offline");
});

test("inbox and settings in English, with large text", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page, "/notifications");
  await pressButton(page, "Not now");
  await pressButton(page, "Notification settings");
  await expect(page.getByText("Reminders")).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "notification-settings.large-text");
  await pressButton(page, "Back");
  await captureScreen(page, "notifications.large-text");
});

test("inbox without data", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByRole("button", { name: /^Notifications, \d+ non lues/ })).toBeVisible();
  await setReadFault(page, "failing");
  await pressButton(page, /^Notifications/);
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "notifications.error");
  await pressButton(page, "Réglages des notifications");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "notification-settings.error");
  await setReadFault(page, "pending");
  await pressButton(page, "Réessayer");
  await captureScreen(page, "notification-settings.loading");
  await pressButton(page, "Retour");
  await expect(page.getByRole("progressbar", { name: /^Chargement/ })).toBeVisible();
  await captureScreen(page, "notifications.loading");
});

test("empty inbox", async ({ page }) => {
  await signUp(page, "Alex");
  await pressButton(page, "Notifications");
  await expect(page.getByText("Rien de neuf pour l’instant")).toBeVisible();
  await captureScreen(page, "notifications.empty");
});
