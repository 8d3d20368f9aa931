// Playwright fixtures for the browser preview, in French, over the seeded data.
import { test as baseTest, expect } from "@playwright/test";
import { getTestEmail, TEST_PASSWORD } from "../../dev/testLogins.js";
import { captureDocuments, restoreDocuments } from "./seededData.js";

const MENU_CLOSE_TIMEOUT_MS = 2000;
const MENU_PRESS_TIMEOUT_MS = 20_000;
const PHONE_INSETS = { top: 47, bottom: 20 };
// Chromium itself logs every refused command and every request made while offline.
const NETWORK_LOG_PATTERN = /^Failed to load resource|ERR_INTERNET_DISCONNECTED/;

export { expect };

/**
 * `openPhone()` returns the page of another phone, with its own storage. A console error on any phone fails the test.
 * Each test starts from the seeded Firestore data: its writes are reverted once its phones are closed.
 */
export const test = baseTest.extend({
  async openPhone({ browser }, provideFixture) {
    const seededDocuments = await captureDocuments();
    const contexts = [];
    const errors = [];
    await provideFixture(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      // Firebase Auth shortens its timeouts to 5 s on a machine without a network.
      await context.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: true }));
      const page = await context.newPage();
      const devTools = await context.newCDPSession(page);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: PHONE_INSETS });
      page.on("pageerror", (error) => errors.push(error.stack));
      page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      contexts.push(context);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await restoreDocuments(seededDocuments);
    expect(errors.filter((error) => !NETWORK_LOG_PATTERN.test(error))).toEqual([]);
  },

  async page({ openPhone }, provideFixture) {
    await provideFixture(await openPhone());
  },
});

export async function setOffline(page, isOffline = true) {
  await page.context().setOffline(isOffline);
  // Chromium fires no event of its own on a machine without a network.
  await page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), isOffline ? "offline" : "online");
}

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Presses an item of the action sheet, which ignores presses until it has finished fading in. */
export async function pressMenuItem(page, name) {
  // The sheet is the only element that fades and slides: a button of the screen under it can have the same name.
  const sheet = page.locator("div[style*='opacity'][style*='translateY']");
  const item = await sheet.getByRole("button", { name, exact: true }).last().elementHandle();
  await expect(async () => {
    if (await item.isVisible()) {
      await item.click();
    }
    await item.waitForElementState("hidden", { timeout: MENU_CLOSE_TIMEOUT_MS });
  }).toPass({ timeout: MENU_PRESS_TIMEOUT_MS });
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).and(page.locator("input:visible, textarea:visible")).fill(text);
}

/** Opens the preview at `path` as the main seeded account. */
export async function openAsCamille(page, path = "/") {
  await page.goto(path);
  await pressButton(page, /^Camille/);
}

/** Opens the preview at `path` and signs in as the seeded user `handle`. */
export async function signInAs(page, handle, path = "/") {
  await page.goto(path);
  await pressButton(page, "Ajouter un compte");
  await fillField(page, "E-mail", getTestEmail(handle));
  await fillField(page, "Mot de passe", TEST_PASSWORD);
  await pressButton(page, "Se connecter");
}

/** Creates an account with a unique handle, which it returns, and stops at the first onboarding step. */
export async function submitSignUp(page, displayName) {
  const handle = `pilote${Date.now()}`;
  await page.goto("/");
  await pressButton(page, "Créer un compte");
  await fillField(page, "E-mail", getTestEmail(handle));
  await fillField(page, "Mot de passe", TEST_PASSWORD);
  await pressButton(page, "Continuer");
  await fillField(page, "Nom affiché", displayName);
  await fillField(page, "Pseudo", handle);
  await page.getByRole("checkbox").click();
  await pressButton(page, "Créer mon compte");
  return handle;
}

export function waitForOnboardingStep(page, stepNumber) {
  return expect(page.getByRole("progressbar", { name: `Étape ${stepNumber} sur 4` })).toBeVisible();
}

export async function skipOnboarding(page) {
  for (const stepNumber of [1, 2, 3, 4]) {
    await waitForOnboardingStep(page, stepNumber);
    await pressButton(page, "Passer");
  }
}

/** Like submitSignUp, but continues to Home. */
export async function signUp(page, displayName) {
  const handle = await submitSignUp(page, displayName);
  await skipOnboarding(page);
  return handle;
}

export async function pickDateTime(page, label, localDateTime) {
  await pressButton(page, new RegExp(`^${label}, `));
  await fillField(page, label, localDateTime);
  await pressButton(page, "Valider");
}

/** Chooses "Choisir dans la galerie" in the open photo menu, and picks the files at `filePaths`. */
export async function pickFromLibrary(page, filePaths) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressMenuItem(page, "Choisir dans la galerie");
  await (await fileChooser).setFiles(filePaths);
}

export async function selectArea(page, name) {
  await pressButton(page, /^Zone/);
  await fillField(page, "Département, numéro ou région", name);
  await page.getByRole("radio").getByText(name, { exact: true }).click();
}
