import { expect, openAsCamille, pressButton, setOffline, signUp, test } from "../support/browser.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  setPermission,
} from "../support/screenshots.js";
import { updateDocument } from "../support/seededData.js";

test("crossings", async ({ page }) => {
  page.on("dialog", (permissionPrompt) => permissionPrompt.accept());
  await openAsCamille(page);
  await selectTab(page, "Croisements");
  await expect(page.getByText(/· Lyon 2e/).first()).toBeVisible();
  await captureBothSizes(page, "crossings.permission");
  await pressButton(page, "Autoriser la position");
  await captureBothSizes(page, "crossings.default");
  await pressButton(page, /passionnés croisés/);
  await expect(page.getByText("Charger la suite")).toBeHidden();
  await captureBothSizes(page, "crossings.expanded");
  await pressButton(page, "Zone privée");
  await captureBothSizes(page, "exclusion-zone.empty");
  await pressButton(page, "Placer la zone sur ma position");
  await pressButton(page, "Enregistrer la zone");
  await pressButton(page, "Zone privée");
  await expect(page.getByText("Zone privée enregistrée")).toBeHidden();
  await captureBothSizes(page, "exclusion-zone.default");
});

test("crossings of a new account", async ({ page }) => {
  page.on("dialog", (permissionPrompt) => permissionPrompt.accept());
  await signUp(page, "Alex");
  // Nobody else pings in Aurillac.
  await page.evaluate(() => window.history.replaceState(null, "", "?position=44.926,2.44"));
  await selectTab(page, "Croisements");
  await expect(page.getByText("Ouvre l’appli quand tu es de sortie")).toBeVisible();
  await captureScreen(page, "crossings.off");
  await page.getByRole("switch").click();
  await captureScreen(page, "crossing-consent.default");
  await pressButton(page, "Activer les croisements");
  await expect(page.getByText("Croisements activés")).toBeVisible();
  await captureScreen(page, "crossings.empty");
  await page.getByRole("tab", { name: "Accueil" }).click();
  await pressButton(page, "Mon profil");
  await pressButton(page, "Réglages");
  await pressButton(page, "Croisements");
  await captureScreen(page, "crossing-settings.default");
});

test("crossings without data", async ({ page }) => {
  function interceptList(handleRoute) {
    return page.route("**/runCommand", (route) =>
      route.request().postData()?.includes("listCrossings") ? handleRoute(route) : route.continue(),
    );
  }
  await interceptList((route) => route.abort());
  await openAsCamille(page);
  await selectTab(page, "Croisements");
  await expect(page.getByRole("button", { name: "Réessayer" })).toBeVisible();
  await captureScreen(page, "crossings.error");
  const pendingRoute = new Promise(interceptList);
  await pressButton(page, "Réessayer");
  await captureScreen(page, "crossings.loading");
  await (await pendingRoute).continue();
  await expect(page.getByText(/· Écully/)).toBeVisible();
  await setOffline(page);
  await captureScreen(page, "crossings.offline");
});

test("crossings in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await updateDocument("users/seed-karim_sti", {
    display_name: "Amicale des japonaises de l’Est lyonnais",
    avatar_url: null,
  });
  await setPermission(page, "location", "granted");
  await openAsCamille(page);
  await selectTab(page, "Crossings");
  await expect(page.getByText(/· Écully/)).toBeVisible();
  await captureScreen(page, "crossings.english-long");
  await enlargeText(page);
  await captureBothSizes(page, "crossings.large-text");
});
